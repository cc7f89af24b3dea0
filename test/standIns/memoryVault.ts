import { ByteVault } from '../../dev/standIns/ByteVault';

/** The browser's vault over a Map. `beforeWrite` may throw to fail a write. */
export function memoryVault(stored = new Map(), beforeWrite = () => {}, now = () => new Date()) {
  return new ByteVault({
    get: async path => stored.get(path),
    has: async path => stored.has(path),
    append: async (path, chunk) => {
      await beforeWrite(`write ${path}`);
      stored.set(path, {
        chunks: [...(stored.get(path)?.chunks ?? []), chunk],
        modifiedAt: now().getTime(),
      });
    },
    delete: async path => {
      await beforeWrite(`delete ${path}`);
      stored.delete(path);
    },
    paths: async () => [...stored.keys()],
    freeBytes: async () => 8e9,
  });
}
