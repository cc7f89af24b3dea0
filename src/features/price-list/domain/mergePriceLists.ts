import equal from 'fast-deep-equal';
import { descendsFrom, mergeVectors } from '../../../domain/entities/VersionVector';
import {
  hasSameFields,
  priceFieldNames,
  type PriceEntry,
  type PriceFieldName,
  type PriceList,
} from './PriceList';

/** An entry with a field that both sides changed. The two differ only in such fields. */
export interface PriceConflict {
  local: PriceEntry;
  incoming: PriceEntry;
}

export interface PriceListMerge {
  /** Has the local side of each conflict, and neither kind of deleted entry. */
  list: PriceList;
  addedCount: number;
  updatedCount: number;
  conflicts: PriceConflict[];
  /** Incoming entries that the local list deleted after seeing all of their changes. */
  deletedLocally: PriceEntry[];
  /** Local entries that the incoming list deleted after seeing all of their changes. */
  deletedRemotely: PriceEntry[];
}

type Sides<Value> = Record<'local' | 'incoming', Value>;

const hasSeenEntry = ({ vector }: PriceList, { versions }: PriceEntry): boolean =>
  priceFieldNames.every(name => descendsFrom(vector, versions[name]));

/** For a field whose two values differ. */
function selectSide(
  name: PriceFieldName,
  { local, incoming }: Sides<PriceEntry>,
  lists: Sides<PriceList>,
): 'local' | 'incoming' | 'conflict' {
  const isLocalSuperseded = descendsFrom(lists.incoming.vector, local.versions[name]);
  const isIncomingSuperseded = descendsFrom(lists.local.vector, incoming.versions[name]);
  if (isLocalSuperseded !== isIncomingSuperseded) {
    return isLocalSuperseded ? 'incoming' : 'local';
  }
  if (local[name] === '') {
    return 'incoming';
  }
  return incoming[name] === '' ? 'local' : 'conflict';
}

const copyField = (name: PriceFieldName, source: PriceEntry, target: PriceEntry): PriceEntry => ({
  ...target,
  [name]: source[name],
  versions: { ...target.versions, [name]: source.versions[name] },
});

function mergeEntry(
  entries: Sides<PriceEntry>,
  lists: Sides<PriceList>,
): { merged: PriceEntry; conflict?: PriceConflict } {
  const { local, incoming } = entries;
  if (equal(local, incoming)) {
    return { merged: local };
  }
  let merged = local;
  const conflictingNames: PriceFieldName[] = [];
  for (const name of priceFieldNames) {
    const side = local[name] === incoming[name] ? 'both' : selectSide(name, entries, lists);
    if (side === 'both') {
      const version = mergeVectors(local.versions[name], incoming.versions[name]);
      merged = { ...merged, versions: { ...merged.versions, [name]: version } };
    } else if (side === 'incoming') {
      merged = copyField(name, incoming, merged);
    } else if (side === 'conflict') {
      conflictingNames.push(name);
    }
  }
  const alternative = conflictingNames.reduce(
    (entry, name) => copyField(name, incoming, entry),
    merged,
  );
  return alternative === merged
    ? { merged }
    : { merged, conflict: { local: merged, incoming: alternative } };
}

/** Unites the entries by id, field by field. An entry with a change that its deletion never saw stays. */
export function mergePriceLists(local: PriceList, incoming: PriceList): PriceListMerge {
  const entries: PriceEntry[] = [];
  const merge: PriceListMerge = {
    list: { vector: mergeVectors(local.vector, incoming.vector), entries },
    addedCount: 0,
    updatedCount: 0,
    conflicts: [],
    deletedLocally: [],
    deletedRemotely: [],
  };
  const unmatchedById = new Map(incoming.entries.map(entry => [entry.id, entry]));

  for (const entry of local.entries) {
    const incomingEntry = unmatchedById.get(entry.id);
    unmatchedById.delete(entry.id);
    if (incomingEntry) {
      const { merged, conflict } = mergeEntry(
        { local: entry, incoming: incomingEntry },
        { local, incoming },
      );
      entries.push(merged);
      merge.updatedCount += hasSameFields(entry, merged) ? 0 : 1;
      if (conflict) {
        merge.conflicts.push(conflict);
      }
    } else if (hasSeenEntry(incoming, entry)) {
      merge.deletedRemotely.push(entry);
    } else {
      entries.push(entry);
    }
  }

  for (const entry of unmatchedById.values()) {
    if (hasSeenEntry(local, entry)) {
      merge.deletedLocally.push(entry);
    } else {
      entries.push(entry);
      merge.addedCount++;
    }
  }
  return merge;
}
