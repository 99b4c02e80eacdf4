import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../ports/platform';

/** Long enough for the previous page to release the lock during a reload on a busy machine. */
const LOCK_TIMEOUT_MS = 5000;

let hasLock = false;

/** Rejects while another tab has the lock. The browser releases it when this page closes. */
function acquireLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    function holdLock() {
      hasLock = true;
      resolve();
      return new Promise<never>(() => {});
    }
    navigator.locks
      .request('muster.storage', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, holdLock)
      .catch(reject);
  });
}

/** Tabs share their storage, so only one may open it: two would overwrite each other's queue. */
export const storage: KeyValueStorage = {
  async getItem(key) {
    if (!hasLock) await acquireLock();
    return AsyncStorage.getItem(key);
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
