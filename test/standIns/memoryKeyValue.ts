const largestValue = 2 * 1024 * 1024;

/** A key-value store with Android's limits. `beforeWrite` may throw to fail a write. */
export function memoryKeyValue(values = new Map(), beforeWrite = () => {}) {
  return {
    values,
    async getMany(keys) {
      if (keys.length > 500) {
        throw new Error('Too many SQL variables');
      }
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
    },
    async setMany(entries) {
      if (Object.values(entries).some(value => Buffer.byteLength(value) > largestValue)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      await beforeWrite(`set ${Object.keys(entries)}`);
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      await beforeWrite(`remove ${keys}`);
      keys.forEach(key => values.delete(key));
    },
    async getAllKeys() {
      return [...values.keys()];
    },
  };
}
