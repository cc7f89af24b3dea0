import type { FakeDevice } from './fakeDevice';
import { createNativeError, defineAsyncMethods } from './nativeCalls';

/** SQLite's limit on bound variables before 3.32, which Android 11 and earlier have. */
const maxKeyCount = 999;
const cursorWindowBytes = 2 * 1024 * 1024;

/** @react-native-async-storage/async-storage: RNStorage.swift and RNStorage.kt, over SQLite. */
export function createAsyncStorageModule(device: FakeDevice) {
  const { getDatabase, isIos } = device;

  function assertKeyCount(count: number) {
    if (!isIos && count > maxKeyCount) {
      throw createNativeError('AsyncStorageError', `too many SQL variables: ${count}`);
    }
  }

  function readEntry(databaseName: string, key: string) {
    const value = getDatabase(databaseName).get(key) ?? null;
    if (!isIos && Buffer.byteLength(value ?? '') > cursorWindowBytes) {
      throw createNativeError('AsyncStorageError', `Row too big to fit into CursorWindow: ${key}`);
    }
    return { key, value };
  }

  return defineAsyncMethods(device, {
    getValues(databaseName, keys) {
      assertKeyCount(keys.length);
      return keys.map(key => readEntry(databaseName, key));
    },
    setValues(databaseName, entries) {
      assertKeyCount(entries.length);
      entries.forEach(({ key, value }) => getDatabase(databaseName).set(key, value));
      return entries;
    },
    removeValues(databaseName, keys) {
      assertKeyCount(keys.length);
      keys.forEach(key => getDatabase(databaseName).delete(key));
    },
    getKeys: databaseName => [...getDatabase(databaseName).keys()],
    clearStorage: databaseName => getDatabase(databaseName).clear(),
  });
}
