import type { AppDispatch, Services } from '../store/types';
import { calculateBackoffMs } from './backoff';
import { pullChanges } from './pull';
import { RequestError } from './request-error';
import { sendQueue } from './sender';
import { syncFinished, type SyncFailure } from './status-slice';

/**
 * Returns `synchronize`. Passes never overlap, and each sends before it pulls, so an old reply can
 * never overwrite a newer one. A failed pass is retried with backoff, without limit.
 */
export function createSyncEngine(dispatch: AppDispatch, { ports, signal }: Services) {
  const failureCounts = new Map<string, number>();
  let failedPassCount = 0;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let lastPass = Promise.resolve(true);
  let isPassWaiting = false;

  async function exchangeChanges(): Promise<SyncFailure | null> {
    try {
      const skippedCount = await dispatch(sendQueue(failureCounts));
      await dispatch(pullChanges());
      return skippedCount > 0 ? 'server' : null;
    } catch (error) {
      if (error instanceof RequestError) return error.code === null ? 'unreachable' : 'server';
      ports.crashReporter.recordError(error);
      return 'server';
    }
  }

  async function runPass(): Promise<boolean> {
    isPassWaiting = false;
    clearTimeout(retryTimeoutId);
    const failure = await exchangeChanges();
    if (signal.aborted) return false;

    dispatch(syncFinished(failure));
    failedPassCount = failure ? failedPassCount + 1 : 0;
    if (failure)
      retryTimeoutId = setTimeout(() => void synchronize(), calculateBackoffMs(failedPassCount));
    return failure === null;
  }

  /** Callers share the next pass that has not started yet. */
  function synchronize(): Promise<boolean> {
    if (!isPassWaiting) {
      isPassWaiting = true;
      lastPass = lastPass.then(runPass);
    }
    return lastPass;
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimeoutId));
  return synchronize;
}
