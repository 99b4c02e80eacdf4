import { randomUUID } from 'node:crypto';
import type { Ports } from '@muster/mobile/ports/index';
import type { LifecycleEvent } from '@muster/mobile/ports/platform';
import { createSessionManager } from '@muster/mobile/session/session-manager';
import type { Feature } from '@muster/mobile/store/types';
import type { Athlete } from './athlete';
import { createMemoryStorage } from './memory-storage';

interface PhoneOptions {
  features?: Feature[];
  ports?: Partial<Ports>;
}

/** The app's real session, store and sync engine, without screens, on in-memory ports. */
export function createPhone(
  server: { url: string },
  { features = [], ...options }: PhoneOptions = {},
) {
  const listeners = new Set<(event: LifecycleEvent) => void>();
  const recordedErrors: unknown[] = [];
  let isOnline = true;

  const ports = {
    apiUrl: server.url,
    fetch: (url, init) => (isOnline ? fetch(url, init) : Promise.reject(new TypeError('Offline'))),
    storage: createMemoryStorage(),
    tokenStorage: createMemoryStorage(),
    lifecycle: {
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    crashReporter: { recordError: (error) => recordedErrors.push(error) },
    getCurrentTime: () => new Date(),
    createUuid: randomUUID,
    createHealthSources: () => [],
    ...options.ports,
  };

  const phone = {
    ports,
    recordedErrors,
    manager: createSessionManager(ports, features),
    get session() {
      const state = phone.manager.getState();
      if (state.status !== 'signedIn') throw new Error(`Session status is "${state.status}".`);
      return state.session;
    },
    dispatch: (action) => phone.session.store.dispatch(action),
    select: (selector) => selector(phone.session.store.getState()),
    synchronize: () => phone.session.services.synchronize(),
    emit(event: LifecycleEvent) {
      if (event === 'online' || event === 'offline') isOnline = event === 'online';
      for (const listener of listeners) listener(event);
    },
    async signIn(athlete: Athlete) {
      await phone.manager.restore();
      await phone.manager.signIn(await athlete.startSession());
      await phone.synchronize();
    },
    /** Ends the process without flushing state. */
    async kill() {
      if (phone.manager.getState().status === 'signedIn') await phone.session.close([]);
    },
    async relaunch() {
      await phone.kill();
      phone.manager = createSessionManager(ports, features);
      await phone.manager.restore();
    },
  };
  return phone;
}
