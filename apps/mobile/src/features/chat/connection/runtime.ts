import type { ClientEvent, EventResult } from '@muster/core/chat/events';
import type { AppThunk, Services } from '../../../store/types';
import type { ChatConnection } from './connection';

/** The chat state of a session that cannot be kept in the store. */
interface ChatRuntime {
  connection: ChatConnection;
  lastUpdate: Promise<unknown>;
}

const runtimes = new WeakMap<Services, ChatRuntime>();

export function registerConnection(services: Services, connection: ChatConnection): void {
  runtimes.set(services, { connection, lastUpdate: Promise.resolve() });
}

function getRuntime(services: Services): ChatRuntime {
  const runtime = runtimes.get(services);
  if (!runtime) throw new Error('chatFeature has not been started for these services.');
  return runtime;
}

export function sendEvent(event: ClientEvent): AppThunk<Promise<EventResult>> {
  return (_dispatch, _getState, services) => getRuntime(services).connection.request(event);
}

export function reconnectNow(): AppThunk {
  return (_dispatch, _getState, services) => getRuntime(services).connection.sendHeartbeat();
}

/**
 * Runs fetches and socket events one at a time. An event that arrives during a fetch is applied
 * after it, so a reply never overwrites a newer event. `update` must not await another update.
 */
export function enqueueUpdate(update: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
  return (dispatch, _getState, services) => {
    const runtime = getRuntime(services);
    const result = runtime.lastUpdate.then(() => dispatch(update));
    runtime.lastUpdate = Promise.allSettled([result]);
    return result;
  };
}
