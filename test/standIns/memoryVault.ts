import { ByteVault } from '../../dev/standIns/ByteVault';

/**
 * The browser's vault over a Map. `beforeWrite` may throw to fail a write. If the error has
 * `leavesPartialFile`, the first half of the data is written, as after a power cut.
 */
export function memoryVault(stored = new Map(), beforeWrite = () => {}) {
  const appendChunk = (path, chunk) =>
    stored.set(path, {
      chunks: [...(stored.get(path)?.chunks ?? []), chunk],
    });

  const vault = new ByteVault({
    get: async path => stored.get(path),
    has: async path => stored.has(path),
    append: async (path, chunk) => {
      try {
        await beforeWrite(`write ${path}`);
      } catch (error) {
        if (error.leavesPartialFile) {
          appendChunk(path, chunk.slice(0, chunk.length / 2));
        }
        throw error;
      }
      appendChunk(path, chunk);
    },
    delete: async path => {
      await beforeWrite(`delete ${path}`);
      stored.delete(path);
    },
    paths: async () => [...stored.keys()],
    freeBytes: async () => 8e9,
  });

  // On both phones a move is an atomic rename.
  vault.move = async (from, to) => {
    if (!stored.has(from)) {
      throw new Error(`ENOENT: no such file, ${from}`);
    }
    if (stored.has(to)) {
      throw new Error(`EEXIST: ${to} already exists`);
    }
    await beforeWrite(`write ${to}`);
    stored.set(to, stored.get(from));
    stored.delete(from);
  };
  return vault;
}
