import type { FieldChanges } from '../../domain/commands/editCommands';
import type { FieldForm } from '../../domain/entities/FieldForm';
import { RecordSizeError } from '../../domain/errors';
import { byteLength, limits } from '../../domain/limits';

/** Covers the envelope, the save's stamp and one History entry. */
const reservedBytes = 100_000;

/** The largest form that a command may produce. */
export const maxCommandBytes = limits.storedFormBytes - reservedBytes;

const measureBytes = (value: unknown): number => byteLength(JSON.stringify(value));

/** Refuses a change that would make one form too large, before it is applied. */
export class RecordSizeGuard {
  /** The size when last measured plus every edit since, so a keystroke need not serialize the form. */
  private upperBound = Infinity;

  /** An edit that shrinks an oversized form passes. */
  assertEditFits(before: FieldForm, after: FieldForm, changes: FieldChanges): void {
    this.upperBound += measureBytes(changes);
    if (this.upperBound <= limits.recordBytes) {
      return;
    }
    const [previousBytes, nextBytes] = [measureBytes(before), measureBytes(after)];
    this.upperBound = Math.max(previousBytes, nextBytes);
    if (nextBytes > limits.recordBytes && nextBytes > previousBytes) {
      throw new RecordSizeError('form');
    }
  }

  /** The limit is higher than for edits, so that a full form can still be signed and sent. */
  assertCommandFits(after: FieldForm): void {
    this.upperBound = Infinity;
    if (measureBytes(after) > maxCommandBytes) {
      throw new RecordSizeError('form');
    }
  }
}
