import type { BatchStore } from '../../../domain/repositories/BatchStore';
import { splitIntoChunks } from '../../../domain/services/splitIntoChunks';
import { packEntries } from '../domain/packedEntries';
import type { PriceEntry, PriceList } from '../domain/PriceList';
import { computeIndexChanges, listReindexedSlots, updateBucket } from '../domain/search/buckets';
import {
  getBucketKey,
  getPageKey,
  getStorageLayout,
  listIndexes,
  manifestKey,
  readBuckets,
} from './storageLayout';

type KeyedValue = [key: string, value: object];

/** Orders `next` so that as many entries as possible keep their slots in `previous`. */
function assignSlots(previous: PriceEntry[], next: PriceEntry[]): PriceEntry[] {
  const nextById = new Map(next.map(entry => [entry.id, entry]));
  const keptEntries = previous.slice(0, next.length).map(({ id }) => nextById.get(id));
  const keptIds = new Set(keptEntries.map(entry => entry?.id));
  const unassigned = next.filter(({ id }) => !keptIds.has(id)).reverse();
  return next.map((_, slot) => keptEntries[slot] ?? unassigned.pop()!);
}

function buildChangedPages(previous: PriceEntry[], next: PriceEntry[]): KeyedValue[] {
  const splitIntoPages = (entries: PriceEntry[]): PriceEntry[][] =>
    splitIntoChunks(getStorageLayout(entries.length).pageSize, entries);
  const previousPages = splitIntoPages(previous);
  return splitIntoPages(next).flatMap((page, pageIndex): KeyedValue[] => {
    const previousPage = previousPages[pageIndex];
    const isUnchanged =
      previousPage?.length === page.length &&
      page.every((entry, index) => entry === previousPage[index]);
    return isUnchanged ? [] : [[getPageKey(pageIndex), packEntries(page)]];
  });
}

function buildAllBuckets(entries: PriceEntry[]): KeyedValue[] {
  const { bucketCount } = getStorageLayout(entries.length);
  const changes = computeIndexChanges([], entries, listIndexes(entries.length), bucketCount);
  return listIndexes(bucketCount).map(bucketIndex => [
    getBucketKey(bucketIndex),
    updateBucket({}, changes.get(bucketIndex) ?? new Map(), new Set()),
  ]);
}

async function buildChangedBuckets(
  store: BatchStore,
  previous: PriceEntry[],
  next: PriceEntry[],
): Promise<KeyedValue[]> {
  const { bucketCount } = getStorageLayout(next.length);
  if (previous.length === 0 || getStorageLayout(previous.length).bucketCount !== bucketCount) {
    return buildAllBuckets(next);
  }
  const slots = listReindexedSlots(previous, next);
  const changes = computeIndexChanges(previous, next, slots, bucketCount);
  const buckets = await readBuckets(store, [...changes.keys()]);
  if (!buckets) {
    return buildAllBuckets(next);
  }
  const changedSlots = new Set(slots);
  return [...changes].map(([bucketIndex, slotsByTerm]) => [
    getBucketKey(bucketIndex),
    updateBucket(buckets.get(bucketIndex)!, slotsByTerm, changedSlots),
  ]);
}

/**
 * Writes the manifest and the changed pages and buckets in one transaction. `previous` are the
 * stored entries in slot order, or `[]` to rewrite everything. Returns `list` in slot order.
 */
export async function writePriceList(
  store: BatchStore,
  previous: PriceEntry[],
  list: PriceList,
): Promise<PriceList> {
  const { vector } = list;
  const entries = assignSlots(previous, list.entries);
  await store.writeValues(
    new Map([
      [manifestKey, { entryCount: entries.length, vector }],
      ...buildChangedPages(previous, entries),
      ...(await buildChangedBuckets(store, previous, entries)),
    ]),
  );

  const previousLayout = getStorageLayout(previous.length);
  const { pageCount, bucketCount } = getStorageLayout(entries.length);
  await store.discardValues([
    ...listIndexes(previousLayout.pageCount).slice(pageCount).map(getPageKey),
    ...listIndexes(previousLayout.bucketCount).slice(bucketCount).map(getBucketKey),
  ]);
  return { vector, entries };
}
