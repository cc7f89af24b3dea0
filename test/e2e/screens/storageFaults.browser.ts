// Runs in the page.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Overwrites every record whose key starts with `keyPrefix` with invalid JSON. */
export async function damageRecords(keyPrefix) {
  const storage = createAsyncStorage('triplicate');
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  await storage.setMany(Object.fromEntries(keys.map(key => [key, '{'])));
}
