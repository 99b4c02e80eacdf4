import type { KeyValueStorage } from '../ports/platform';

/** Android accepts a row of over 2 MiB, and then cannot read it back. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

function isTooLarge(value: string): boolean {
  if (value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES) return false;
  return new TextEncoder().encode(value).length > MAX_VALUE_BYTES;
}

export interface GuardedStorage extends KeyValueStorage {
  setWritable(isWritable: boolean): void;
  /** Waits for the writes in progress, then returns the keys whose last write failed. */
  listFailedKeys(): Promise<string[]>;
  retryWrite(key: string): Promise<void>;
}

/**
 * Closes two gaps in redux-persist: it overwrites a key that it failed to read, and its `flush`
 * resolves after a failed write. This wrapper ignores writes until it is made writable, applies
 * them in order, and remembers which ones failed.
 */
export function createGuardedStorage(storage: KeyValueStorage): GuardedStorage {
  const storedValues = new Map<string, string | null>();
  const failedValues = new Map<string, string | null>();
  let isWritable = false;
  let pendingWrites = Promise.resolve();

  async function tryWrite(key: string, value: string | null): Promise<boolean> {
    if (storedValues.get(key) === value) return true;
    if (!isWritable || isTooLarge(value ?? '')) return false;
    try {
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
      storedValues.set(key, value);
      return true;
    } catch {
      return false;
    }
  }

  async function writeValue(key: string, value: string | null | undefined) {
    if (value === undefined) return;
    if (await tryWrite(key, value)) failedValues.delete(key);
    else failedValues.set(key, value);
  }

  function enqueueWrite(write: () => Promise<void>) {
    pendingWrites = pendingWrites.then(write);
    return pendingWrites;
  }

  return {
    async getItem(key) {
      const value = await storage.getItem(key);
      storedValues.set(key, value);
      return value;
    },
    setItem: (key, value) => enqueueWrite(() => writeValue(key, value)),
    removeItem: (key) => enqueueWrite(() => writeValue(key, null)),
    retryWrite: (key) => enqueueWrite(() => writeValue(key, failedValues.get(key))),
    setWritable(value) {
      isWritable = value;
    },
    async listFailedKeys() {
      await pendingWrites;
      return [...failedValues.keys()];
    },
  };
}
