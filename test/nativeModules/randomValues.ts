import { randomBytes } from 'node:crypto';

/** react-native-get-random-values, whose one method is synchronous. */
export function createRandomValuesModule() {
  return { getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64') };
}
