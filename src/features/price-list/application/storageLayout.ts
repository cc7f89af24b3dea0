import { z } from 'zod';
import { versionVectorSchema } from '../../../domain/entities/VersionVector';
import type { BatchStore } from '../../../domain/repositories/BatchStore';
import { packedEntriesSchema } from '../domain/packedEntries';
import type { Bucket } from '../domain/search/buckets';

/** With the manifest, they stay within the 500 keys of one transaction. */
export const maxPageCount = 240;
const maxBucketCount = 256;

const minPageSize = 100;
const entriesPerBucket = 100;

export const manifestKey = 'prices/manifest';
export const getPageKey = (pageIndex: number): string => `prices/page/${pageIndex}`;
export const getBucketKey = (bucketIndex: number): string => `prices/index/${bucketIndex}`;

export const manifestFormat = {
  schema: z.object({ entryCount: z.int().min(0), vector: versionVectorSchema }),
};
export const pageFormat = { schema: packedEntriesSchema };
const bucketFormat = { schema: z.record(z.string(), z.string()) };

/** An entry's slot is its position in the stored list. Pages hold consecutive slots. */
export interface StorageLayout {
  pageSize: number;
  pageCount: number;
  bucketCount: number;
}

/** A longer list has more pages and buckets, not larger ones, so a lookup's cost stays flat. */
export function getStorageLayout(entryCount: number): StorageLayout {
  // Only a merge can exceed `minPageSize * maxPageCount` entries, since it never drops one.
  const pageSize = minPageSize * Math.max(1, Math.ceil(entryCount / (minPageSize * maxPageCount)));
  const powerOfTwo = 2 ** Math.ceil(Math.log2(Math.max(1, entryCount / entriesPerBucket)));
  return {
    pageSize,
    pageCount: Math.ceil(entryCount / pageSize),
    bucketCount: Math.min(powerOfTwo, maxBucketCount),
  };
}

export const listIndexes = (count: number): number[] =>
  Array.from({ length: count }, (_, index) => index);

/** By bucket index. Resolves `undefined` if one is missing or damaged. */
export async function readBuckets(
  store: BatchStore,
  bucketIndexes: number[],
): Promise<Map<number, Bucket> | undefined> {
  const results = await store.readValues(bucketIndexes.map(getBucketKey), bucketFormat);
  return results.every(result => typeof result === 'object')
    ? new Map(results.map((bucket, index) => [bucketIndexes[index]!, bucket]))
    : undefined;
}
