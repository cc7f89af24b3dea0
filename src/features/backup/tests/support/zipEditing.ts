import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

export const findEntryPath = (zip, prefix) =>
  Object.keys(unzipSync(zip)).find(path => path.startsWith(prefix));

/** Replaces the first entry under `prefix` with `transform(bytes)`, or removes it on `null`. */
export function replaceEntry(zip, prefix, transform) {
  const path = findEntryPath(zip, prefix);
  const { [path]: bytes, ...otherEntries } = unzipSync(zip);
  const replacement = transform(bytes);
  return zipSync(replacement ? { ...otherEntries, [path]: replacement } : otherEntries);
}

export const patchJsonEntry = (zip, prefix, valuePatch, envelopePatch = {}) =>
  replaceEntry(zip, prefix, bytes => {
    const { version, value } = JSON.parse(strFromU8(bytes));
    return strToU8(
      JSON.stringify({ version, value: { ...value, ...valuePatch }, ...envelopePatch }),
    );
  });

export const mapEntries = (zip, transform) =>
  Object.fromEntries(Object.entries(unzipSync(zip)).map(([path, bytes]) => transform(path, bytes)));
