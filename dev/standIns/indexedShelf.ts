import { openDB } from 'idb';
import { refuseIfFailing } from '../switches';
import type { Bytes, Shelf } from './ByteVault';

interface Chunk {
  path: string;
  bytes: Bytes;
}

/** Files in IndexedDB, a record to each chunk, so that appending rewrites nothing. */
export function indexedShelf(): Shelf & { clear(): Promise<void> } {
  const database = openDB<{ chunks: { key: number; value: Chunk; indexes: { path: string } } }>(
    'triplicate-files',
    1,
    {
      upgrade: fresh =>
        fresh.createObjectStore('chunks', { autoIncrement: true }).createIndex('path', 'path'),
    },
  );
  return {
    get: async path => {
      const chunks = await (await database).getAllFromIndex('chunks', 'path', path);
      return chunks.length > 0 ? { chunks: chunks.map(({ bytes }) => bytes) } : undefined;
    },
    has: async path => (await (await database).countFromIndex('chunks', 'path', path)) > 0,
    append: async (path, bytes) => {
      refuseIfFailing();
      await (await database).add('chunks', { path, bytes });
    },
    delete: async path => {
      const { store, done } = (await database).transaction('chunks', 'readwrite');
      await Promise.all([
        ...(await store.index('path').getAllKeys(path)).map(key => store.delete(key)),
        done,
      ]);
    },
    paths: async () => {
      const paths: string[] = [];
      let cursor = await (
        await database
      )
        .transaction('chunks')
        .store.index('path')
        .openKeyCursor(null, 'nextunique');
      for (; cursor; cursor = await cursor.continue()) {
        paths.push(cursor.key);
      }
      return paths;
    },
    freeBytes: async () => {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    clear: async () => (await database).clear('chunks'),
  };
}
