import { z } from 'zod';

/**
 * By writer id, the number of its saves that a record includes. A writer id lives only in memory,
 * so a cloned or restored phone can never continue another's count.
 */
export const versionVectorSchema = z.record(z.string(), z.int().positive());
export type VersionVector = z.infer<typeof versionVectorSchema>;

export const incrementVector = (vector: VersionVector, writerId: string): VersionVector => ({
  ...vector,
  [writerId]: (vector[writerId] ?? 0) + 1,
});

export function mergeVectors(first: VersionVector, second: VersionVector): VersionVector {
  const merged = { ...first };
  for (const [writerId, count] of Object.entries(second)) {
    merged[writerId] = Math.max(count, first[writerId] ?? 0);
  }
  return merged;
}

/** Whether `vector` includes every save in `other`. An empty `other` has an unknown history. */
export function descendsFrom(vector: VersionVector, other: VersionVector): boolean {
  const entries = Object.entries(other);
  return (
    entries.length > 0 && entries.every(([writerId, count]) => (vector[writerId] ?? 0) >= count)
  );
}
