import type { SessionManager } from './session-manager';

/** Uses the open session if there is one, so that the queue never has two owners. */
export async function runBackgroundSync(sessionManager: SessionManager): Promise<boolean> {
  await sessionManager.restore();
  const state = sessionManager.getState();
  if (state.status !== 'signedIn') return state.status === 'signedOut';

  const { synchronize, persistState } = state.session.services;
  const isSynchronized = await synchronize();
  await persistState();
  return isSynchronized;
}
