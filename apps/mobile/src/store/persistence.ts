import type { Reducer, Store } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { KeyValueStorage } from '../ports/platform';
import { createGuardedStorage } from './guarded-storage';
import type { Retention, SliceDefinition } from './slice-definition';

export interface UserPersistence {
  reducers: Record<string, Reducer>;
  /** Rejects, having written nothing, if a durable slice cannot be read. */
  loadState(store: Store): Promise<void>;
  /** Resolves to whether every durable slice is on disk. */
  flushState(): Promise<boolean>;
  /** Bars further writes, then removes the slices with the given retentions. */
  close(removedRetentions: Retention[]): Promise<void>;
}

/** Stores each slice under its own key, which includes `userId`. */
export function createUserPersistence(
  deviceStorage: KeyValueStorage,
  userId: string,
  slices: readonly SliceDefinition[],
): UserPersistence {
  const storage = createGuardedStorage(deviceStorage);
  const keyPrefix = `user.${userId}.`;
  const loadedKeys = new Set<string>();
  let persistor: Persistor | undefined;

  function listKeys(retention: Retention): string[] {
    return slices
      .filter((slice) => slice.persistence?.retention === retention)
      .map((slice) => keyPrefix + slice.name);
  }

  function createReducer({ name, reducer, persistence }: SliceDefinition): Reducer {
    if (!persistence) return reducer;
    const { schema, version = 1, migrations = {} } = persistence;
    return persistReducer(
      {
        key: name,
        keyPrefix,
        storage,
        version,
        whitelist: Object.keys(schema.shape),
        // The default timeout treats a slow read as an empty one.
        timeout: 0,
        async migrate(storedState) {
          const migrated = await createMigrate(migrations)(storedState, version);
          const state = migrated && { ...schema.parse(migrated), _persist: migrated._persist };
          loadedKeys.add(keyPrefix + name);
          return state;
        },
      },
      reducer,
    );
  }

  async function listFailedDurableKeys(): Promise<string[]> {
    const failedKeys = await storage.listFailedKeys();
    return listKeys('durable').filter((key) => failedKeys.includes(key));
  }

  async function retryDurableWrites(): Promise<boolean> {
    for (const key of await listFailedDurableKeys()) await storage.retryWrite(key);
    return (await listFailedDurableKeys()).length === 0;
  }

  return {
    reducers: Object.fromEntries(slices.map((slice) => [slice.name, createReducer(slice)])),

    async loadState(store) {
      await new Promise<void>((resolve) => {
        persistor = persistStore(store, null, resolve);
      });
      if (!listKeys('durable').every((key) => loadedKeys.has(key))) {
        throw new Error('A durable slice could not be read, migrated or parsed.');
      }
      storage.setWritable(true);
    },

    async flushState() {
      await persistor?.flush();
      if (await retryDurableWrites()) return true;
      for (const key of listKeys('cache')) await storage.removeItem(key);
      return retryDurableWrites();
    },

    async close(removedRetentions) {
      storage.setWritable(false);
      await storage.listFailedKeys();
      await Promise.all(
        removedRetentions.flatMap(listKeys).map((key) => deviceStorage.removeItem(key)),
      );
    },
  };
}
