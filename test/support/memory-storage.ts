const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;
const MAX_TOTAL_BYTES = 6 * 1024 * 1024;

/** Key-value storage with Android's limits: an oversized row can be written but not read back. */
export function createMemoryStorage() {
  const values = new Map<string, string>();

  const storage = {
    values,
    capacityBytes: MAX_TOTAL_BYTES,
    async getItem(key: string) {
      const value = values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > MAX_READABLE_ROW_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    async setItem(key: string, value: string) {
      const updatedValues = [...new Map(values).set(key, value).values()];
      const totalBytes = updatedValues.reduce((sum, stored) => sum + Buffer.byteLength(stored), 0);
      if (totalBytes > storage.capacityBytes) throw new Error('Database or disk is full');
      values.set(key, value);
    },
    async removeItem(key: string) {
      values.delete(key);
    },
  };
  return storage;
}
