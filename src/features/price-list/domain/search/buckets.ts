import type { PriceFields } from '../PriceList';
import { decodePosting, encodePosting, type Posting } from './postings';
import { getBucketIndex, listEntryTerms } from './terms';

/** One part of the index: the posting of each term that hashes to it. */
export type Bucket = Record<string, Posting>;

/** By bucket index, then by each term whose posting changes: the changed slots that now have it. */
type IndexChanges = Map<number, Map<string, number[]>>;

/** Lists the slots whose terms differ between two lists of entries, in ascending order. */
export function listReindexedSlots(previous: PriceFields[], next: PriceFields[]): number[] {
  const indexedFields = ['kind', 'code', 'description'] as const;
  return Array.from({ length: Math.max(previous.length, next.length) }, (_, slot) => slot).filter(
    slot => indexedFields.some(name => previous[slot]?.[name] !== next[slot]?.[name]),
  );
}

export function computeIndexChanges(
  previous: PriceFields[],
  next: PriceFields[],
  changedSlots: number[],
  bucketCount: number,
): IndexChanges {
  const slotsByTerm = new Map<string, number[]>();
  const getSlots = (term: string): number[] => {
    let slots = slotsByTerm.get(term);
    if (!slots) {
      slots = [];
      slotsByTerm.set(term, slots);
    }
    return slots;
  };
  const listTerms = (entry?: PriceFields): string[] => (entry ? listEntryTerms(entry) : []);
  for (const slot of changedSlots) {
    listTerms(previous[slot]).forEach(getSlots);
    listTerms(next[slot]).forEach(term => getSlots(term).push(slot));
  }

  const changes: IndexChanges = new Map();
  slotsByTerm.forEach((slots, term) => {
    const bucketIndex = getBucketIndex(term, bucketCount);
    changes.set(bucketIndex, (changes.get(bucketIndex) ?? new Map()).set(term, slots));
  });
  return changes;
}

/** Replaces the `changedSlots` in the posting of each term of `slotsByTerm`. */
export function updateBucket(
  bucket: Bucket,
  slotsByTerm: Map<string, number[]>,
  changedSlots: Set<number>,
): Bucket {
  const postings = new Map(Object.entries(bucket));
  slotsByTerm.forEach((addedSlots, term) => {
    const keptSlots = decodePosting(postings.get(term) ?? '').filter(
      slot => !changedSlots.has(slot),
    );
    const slots =
      keptSlots.length > 0
        ? keptSlots.concat(addedSlots).sort((first, second) => first - second)
        : addedSlots;
    if (slots.length > 0) {
      postings.set(term, encodePosting(slots));
    } else {
      postings.delete(term);
    }
  });
  return Object.fromEntries(postings);
}
