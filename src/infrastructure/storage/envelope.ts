import { z } from 'zod';
import { DamagedDataError, NewerDataError } from '../../domain/errors';
import { formatVersion } from '../../domain/formatVersion';

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown().optional() });

/** Every stored value says which format it is in. */
export const seal = (value: unknown): string => JSON.stringify({ version: formatVersion, value });

export function unseal<Value>(text: string, schema: z.ZodType<Value>, noun: string): Value {
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(text));
    if (version > formatVersion) {
      throw new NewerDataError();
    }
    return schema.parse(value);
  } catch (error) {
    throw error instanceof NewerDataError ? error : new DamagedDataError(noun);
  }
}
