import { z } from 'zod';

/**
 * By writer id, the number of its saves that a record includes. A writer id lives only in memory,
 * so a cloned or restored phone can never continue another's count.
 */
export const versionVectorSchema = z.record(z.string(), z.int().positive());
export type VersionVector = z.infer<typeof versionVectorSchema>;

/** The fields of a record that is merged between phones. */
export const changeHistoryShape = {
  /** Empty if the record's history is unknown, as in format 1. */
  versionVector: versionVectorSchema.default({}),
  /** By the path of a part, the save that last changed or removed it, as `<writerId>:<count>`. */
  changeStamps: z.record(z.string(), z.string()).default({}),
};
export type ChangeHistory = z.infer<z.ZodObject<typeof changeHistoryShape>>;

export function mergeVectors(first: VersionVector, second: VersionVector): VersionVector {
  const merged = { ...first };
  for (const [writerId, count] of Object.entries(second)) {
    merged[writerId] = Math.max(count, first[writerId] ?? 0);
  }
  return merged;
}

export const isEmptyVector = (vector: VersionVector): boolean => Object.keys(vector).length === 0;

/** Whether `vector` includes every save in `other`. An empty `other` has an unknown history. */
export const descendsFrom = (vector: VersionVector, other: VersionVector): boolean =>
  !isEmptyVector(other) &&
  Object.entries(other).every(([writerId, count]) => (vector[writerId] ?? 0) >= count);

export const getStampWriter = (stamp: string): string => stamp.slice(0, stamp.lastIndexOf(':'));

/** A part with no `stamp` is unchanged since the record was created, which every copy includes. */
export const includesStamp = (vector: VersionVector, stamp: string | undefined): boolean =>
  stamp === undefined ||
  (vector[getStampWriter(stamp)] ?? 0) >= Number(stamp.slice(stamp.lastIndexOf(':') + 1));
