import { createContext, use, useSyncExternalStore } from 'react';
import type { Ports } from '../ports';
import type { Services } from '../store/types';
import type { SessionManager, SessionState } from './session-manager';

export const AppContext = createContext<{ ports: Ports; sessionManager: SessionManager } | null>(
  null,
);
export const ServicesContext = createContext<Services | null>(null);

function useAppContext() {
  const context = use(AppContext);
  if (!context) throw new Error('AppContext has no provider.');
  return context;
}

export function usePorts(): Ports {
  return useAppContext().ports;
}

export function useSessionManager(): SessionManager {
  return useAppContext().sessionManager;
}

export function useSessionState(): SessionState {
  const { subscribe, getState } = useSessionManager();
  return useSyncExternalStore(subscribe, getState);
}

/** Available on every route inside `(session)`. */
export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('ServicesContext has no provider.');
  return services;
}
