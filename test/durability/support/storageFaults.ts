import { formatVersion } from '../../../src/domain/formatVersion';

/** Truncates the value under `key`, and returns the damaged text. */
export function damageValue(phone, key) {
  const text = phone.values.get(key).slice(0, -5);
  phone.values.set(key, text);
  return text;
}

/** Rewrites the value under `key` with the next format version, and returns its text. */
export function markValueAsNewer(phone, key) {
  const text = JSON.stringify({ ...JSON.parse(phone.values.get(key)), version: formatVersion + 1 });
  phone.values.set(key, text);
  return text;
}

export function failAllWrites(phone) {
  phone.beforeWrite = () => {
    throw new Error('The storage is full.');
  };
}

export function allowAllWrites(phone) {
  phone.beforeWrite = () => {};
}

/** Rejects every read that includes `key`. Returns a function that ends the fault. */
export function failReadsOfKey(phone, key) {
  const { keyValue } = phone.ports;
  const { getMany } = keyValue;
  keyValue.getMany = keys =>
    keys.includes(key) ? Promise.reject(new Error('disk I/O error')) : getMany(keys);
  return () => {
    keyValue.getMany = getMany;
  };
}
