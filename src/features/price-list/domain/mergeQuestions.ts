import { msg } from '@lingui/core/macro';
import { mergeVectors, type VersionVector } from '../../../domain/entities/VersionVector';
import type { Locale } from '../../../domain/locale';
import type { FieldConflict } from '../../../domain/merge/FieldConflict';
import { joinParts, shorten } from '../../../domain/services/text';
import type { PriceListMerge } from './mergePriceLists';
import { buildFieldVersions, type PriceEntry, type PriceList } from './PriceList';
import { formatListedPrice, formatPriceCount, priceKindLabels } from './priceText';

/** More conflicts than this, as after two different imports, become one question. */
const maxSeparateConflictCount = 10;
/** More deletions than this are asked about, so that one phone cannot empty another's list. */
const maxAutomaticDeletionCount = 10;

/** A choice between two sets of entries. */
export interface MergeQuestion {
  id: string;
  subject: 'conflict' | 'deletedLocally' | 'deletedRemotely';
  /** In a conflict, both have the same ids in the same order. */
  local: PriceEntry[];
  incoming: PriceEntry[];
}

export const countAutomaticDeletions = ({ deletedRemotely }: PriceListMerge): number =>
  deletedRemotely.length <= maxAutomaticDeletionCount ? deletedRemotely.length : 0;

export function listMergeQuestions(merge: PriceListMerge): MergeQuestion[] {
  const { conflicts, deletedLocally, deletedRemotely } = merge;
  const groups =
    conflicts.length > maxSeparateConflictCount
      ? [conflicts]
      : conflicts.map(conflict => [conflict]);
  const questions = groups.map((group): MergeQuestion => ({
    id: `prices/conflict/${group[0]!.local.id}`,
    subject: 'conflict',
    local: group.map(({ local }) => local),
    incoming: group.map(({ incoming }) => incoming),
  }));
  if (deletedRemotely.length > countAutomaticDeletions(merge)) {
    questions.push({
      id: 'prices/deletedRemotely',
      subject: 'deletedRemotely',
      local: deletedRemotely,
      incoming: [],
    });
  }
  if (deletedLocally.length > 0) {
    questions.push({
      id: 'prices/deletedLocally',
      subject: 'deletedLocally',
      local: [],
      incoming: deletedLocally,
    });
  }
  return questions;
}

/** Each answer is a new change to the fields that it decides, so the other phone accepts it. */
export function resolveMerge(
  merge: PriceListMerge,
  incomingQuestionIds: ReadonlySet<string>,
  changeVersion: VersionVector,
): PriceList {
  const chosenEntries = listMergeQuestions(merge).flatMap(({ id, local, incoming }) => {
    const [chosen, rejected] = incomingQuestionIds.has(id) ? [incoming, local] : [local, incoming];
    return chosen.map((entry, index) => ({
      ...entry,
      versions: buildFieldVersions(name =>
        entry[name] === rejected[index]?.[name]
          ? entry.versions[name]
          : mergeVectors(entry.versions[name], changeVersion),
      ),
    }));
  });
  if (chosenEntries.length === 0) {
    return merge.list;
  }
  const entriesById = new Map(
    [...merge.list.entries, ...chosenEntries].map(entry => [entry.id, entry]),
  );
  return {
    vector: mergeVectors(merge.list.vector, changeVersion),
    entries: [...entriesById.values()],
  };
}

export function describeMergeQuestion(
  { id, subject, local, incoming }: MergeQuestion,
  currency: string,
  locale: Locale,
): FieldConflict {
  const { t } = locale;
  const entries = local.length > 0 ? local : incoming;
  const prices =
    entries.length > 1
      ? formatPriceCount(entries.length, locale)
      : shorten(entries[0]!.description, 60);
  const describeEntry = (entry: PriceEntry): string =>
    joinParts([
      shorten(entry.description, 60),
      entry.code,
      entry.kind === 'labour' && t(priceKindLabels.labour),
      formatListedPrice(entry, currency, locale),
    ]);
  const describeSide = ([first, ...others]: PriceEntry[]): string => {
    if (!first) {
      return subject === 'deletedLocally' ? t(msg`Leave deleted`) : t(msg`Delete`);
    }
    const example = describeEntry(first);
    return others.length > 0 ? t(msg`Such as ${example}`) : example;
  };
  return {
    id,
    label: joinParts([t(msg`Price list`), prices]),
    localText: describeSide(local),
    incomingText: describeSide(incoming),
  };
}
