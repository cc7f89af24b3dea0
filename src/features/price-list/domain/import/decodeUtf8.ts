import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { DomainError } from '../../../../domain/errors';
import { fileProblemMessages } from './Sheet';

/** Drops a byte order mark, and throws DomainError on invalid UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new DomainError(fileProblemMessages.notUtf8);
  }
}
