import { z } from 'zod';
import { versionVectorSchema } from '../../../domain/entities/VersionVector';
import { priceFieldsSchema, type FieldVersions, type PriceEntry } from './PriceList';

/** Entries as stored. Those of one import have equal `versions`, which are written once. */
export const packedEntriesSchema = z
  .object({
    versions: z.array(z.record(priceFieldsSchema.keyof(), versionVectorSchema)),
    rows: z.array(priceFieldsSchema.extend({ id: z.string(), versionIndex: z.int().min(0) })),
  })
  .refine(({ versions, rows }) => rows.every(row => row.versionIndex < versions.length));
export type PackedEntries = z.infer<typeof packedEntriesSchema>;

export function packEntries(entries: PriceEntry[]): PackedEntries {
  const distinctVersions: FieldVersions[] = [];
  const indexByJson = new Map<string, number>();
  const rows = entries.map(({ versions, ...row }) => {
    const json = JSON.stringify(versions);
    const versionIndex = indexByJson.get(json) ?? distinctVersions.push(versions) - 1;
    indexByJson.set(json, versionIndex);
    return { ...row, versionIndex };
  });
  return { versions: distinctVersions, rows };
}

export const unpackEntries = ({ versions, rows }: PackedEntries): PriceEntry[] =>
  rows.map(({ versionIndex, ...row }) => ({ ...row, versions: versions[versionIndex]! }));
