import { z } from 'zod';
import type { BatchStore } from '../../../domain/repositories/BatchStore';
import { priceFieldsSchema, type PriceFields, type PriceKind } from '../domain/PriceList';
import { intersectPostings } from '../domain/search/postings';
import { getBucketIndex, listQueryTermGroups } from '../domain/search/terms';
import {
  getPageKey,
  getStorageLayout,
  manifestFormat,
  manifestKey,
  readBuckets,
} from './storageLayout';

/** Validating a whole page would cost more than the rest of a lookup, so only matches are validated. */
const unvalidatedPageFormat = { schema: z.object({ rows: z.custom<unknown[]>(Array.isArray) }) };

const removeDuplicates = (numbers: number[]): number[] => [...new Set(numbers)];

/**
 * Finds the best `maxCount` matches through the stored index. It reads the manifest, one bucket for
 * each word of `query` and one for all of it, and the pages of the matches.
 */
export async function lookUpPrices(
  store: BatchStore,
  kind: PriceKind,
  query: string,
  maxCount: number,
): Promise<PriceFields[] | 'damagedIndex'> {
  const [manifest] = await store.readValues([manifestKey], manifestFormat);
  if (typeof manifest !== 'object') {
    return [];
  }
  const { pageSize, bucketCount } = getStorageLayout(manifest.entryCount);

  const termGroups = listQueryTermGroups(kind, query);
  const buckets = await readBuckets(
    store,
    removeDuplicates(termGroups.flat().map(term => getBucketIndex(term, bucketCount))),
  );
  if (!buckets) {
    return 'damagedIndex';
  }
  const getPosting = (term: string): string =>
    buckets.get(getBucketIndex(term, bucketCount))?.[term] ?? '';
  let slots: number[] = [];
  for (const terms of termGroups) {
    if (slots.length < maxCount) {
      slots = removeDuplicates([
        ...slots,
        ...intersectPostings(terms.map(getPosting), maxCount),
      ]).slice(0, maxCount);
    }
  }

  const getPageIndex = (slot: number): number => Math.floor(slot / pageSize);
  const pageIndexes = removeDuplicates(slots.map(getPageIndex));
  const pages = await store.readValues(pageIndexes.map(getPageKey), unvalidatedPageFormat);
  return slots.flatMap(slot => {
    const page = pages[pageIndexes.indexOf(getPageIndex(slot))];
    const row = typeof page === 'object' ? page.rows[slot % pageSize] : undefined;
    return priceFieldsSchema.safeParse(row).data ?? [];
  });
}
