import { v5 as createNameBasedUuid } from 'uuid';

const digestNamespace = '6f1d2c0e-7b54-4a39-9c86-3e5a8d41b7f2';

/**
 * Serializes `value` with sorted keys and without its blank members and rows, which do not print.
 * A field that a migration adds with a blank value therefore changes nothing. Blank gives `''`.
 */
export function serializeCanonically(value: unknown): string {
  if (Array.isArray(value)) {
    const items = value.map(serializeCanonically).filter(Boolean);
    return items.length > 0 ? `[${items.join()}]` : '';
  }
  if (typeof value === 'object' && value !== null) {
    const members = Object.entries(value).flatMap(([key, member]) => {
      const text = serializeCanonically(member);
      return text ? [`${key}:${text}`] : [];
    });
    return members.length > 0 ? `{${members.sort().join()}}` : '';
  }
  const isBlank = typeof value === 'string' ? !value.trim() : !value && value !== 0;
  return isBlank ? '' : JSON.stringify(value);
}

/** A hash of `value` that is safe as an id or a file name. Blank gives `''`. */
export function computeDigest(value: unknown): string {
  const text = serializeCanonically(value);
  return text && createNameBasedUuid(text, digestNamespace);
}
