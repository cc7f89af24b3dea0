import type { BatchStore } from '../../../domain/repositories/BatchStore';
import { unpackEntries } from '../domain/packedEntries';
import { emptyPriceList, type PriceList } from '../domain/PriceList';
import {
  getPageKey,
  getStorageLayout,
  listIndexes,
  manifestFormat,
  manifestKey,
  maxPageCount,
  pageFormat,
} from './storageLayout';

export interface StoredPriceList {
  /** If `isDamaged`, the entries that could be read. */
  list: PriceList;
  isDamaged: boolean;
}

export async function readPriceList(store: BatchStore): Promise<StoredPriceList> {
  const [manifest = 'missing'] = await store.readValues([manifestKey], manifestFormat);
  if (manifest === 'missing') {
    return { list: emptyPriceList, isDamaged: false };
  }
  const pageCount =
    manifest === 'damaged' ? maxPageCount : getStorageLayout(manifest.entryCount).pageCount;
  const pages = await store.readValues(listIndexes(pageCount).map(getPageKey), pageFormat);
  const pageEntries = pages.flatMap(page => (typeof page === 'object' ? unpackEntries(page) : []));
  if (manifest !== 'damaged' && pageEntries.length === manifest.entryCount) {
    return { list: { vector: manifest.vector, entries: pageEntries }, isDamaged: false };
  }
  // An obsolete page may repeat an entry of an earlier page, which is the current one.
  const entries = [
    ...new Map(pageEntries.reverse().map(entry => [entry.id, entry])).values(),
  ].reverse();
  // The vector is empty so that a merge does not take the lost entries for deleted ones.
  return { list: { vector: {}, entries }, isDamaged: true };
}

/** Call before overwriting a damaged list. */
export async function quarantinePriceList(store: BatchStore): Promise<void> {
  await store.quarantineValues([manifestKey], manifestFormat);
  await store.quarantineValues(listIndexes(maxPageCount).map(getPageKey), pageFormat);
}
