import { z } from 'zod';
import { DamagedDataError, NewerDataError, type RecordType } from '../errors';
import { formatVersion } from '../formatVersion';
import type { ValueKind } from './Migration';
import { migrations, wrapFormat1File } from './migrations';

/** How to read one kind of stored value. */
export interface ValueFormat<Value> {
  /** Selects the message of a DamagedDataError. */
  recordType?: RecordType;
  /** Selects its migrations. A value whose shape has never changed has none. */
  kind?: ValueKind;
  schema: z.ZodType<Value>;
  /** Replaces `defaultMaxBytes`. */
  maxBytes?: number;
}

/** The largest record, indented as it is in a file. */
export const defaultMaxBytes = 5_000_000;

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });

/** Every stored value says which format it is in. */
export const serializeRecord = (value: unknown, indent?: number): string =>
  JSON.stringify({ version: formatVersion, value }, null, indent);

function migrateValue(text: string, kind: ValueKind | undefined): unknown {
  const json: object = JSON.parse(text);
  const { version, value } = envelopeSchema.parse('value' in json ? json : wrapFormat1File(json));
  if (version > formatVersion) {
    throw new NewerDataError();
  }
  return migrations.slice(version - 1).reduce((current, migration) => {
    const migrate = kind && migration[kind];
    return migrate ? migrate(current as never) : current;
  }, value);
}

/**
 * The one decoder of stored values, backup entries and History versions: size, envelope, each
 * migration in turn, then today's schema. Throws DamagedDataError or NewerDataError.
 */
export function decodeRecord<Value>(
  text: string,
  { recordType, kind, schema, maxBytes = defaultMaxBytes }: ValueFormat<Value>,
): Value {
  if (text.length > maxBytes) {
    throw new DamagedDataError(recordType);
  }
  let value: unknown;
  try {
    value = migrateValue(text, kind);
  } catch (error) {
    throw error instanceof NewerDataError ? error : new DamagedDataError(recordType);
  }
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new DamagedDataError(recordType, result.error.issues[0]?.path.join('.'));
  }
  return result.data;
}
