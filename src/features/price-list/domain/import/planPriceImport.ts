import { msg } from '@lingui/core/macro';
import type { Message } from '../../../../domain/locale';
import {
  getDescriptionKey,
  getMatchKey,
  hasSameFields,
  priceLimits,
  type PriceEdit,
  type PriceEntry,
  type PriceFields,
} from '../PriceList';
import type { ImportedRow, SkippedRow } from './readPriceRows';

export interface PlannedPrice extends PriceEdit {
  rowNumber: number;
  outcome: 'added' | 'updated' | 'unchanged';
}

export interface PriceImportPlan {
  prices: PlannedPrice[];
  skippedRows: SkippedRow[];
  exceedsLimit: boolean;
}

function groupEntries(
  entries: PriceEntry[],
  getKey: (entry: PriceEntry) => string,
): Map<string, PriceEntry[]> {
  const groups = new Map<string, PriceEntry[]>();
  for (const entry of entries) {
    const key = getKey(entry);
    const group = groups.get(key) ?? [];
    group.push(entry);
    groups.set(key, group);
  }
  return groups;
}

/** What the file leaves blank keeps its value in `entry`. */
function planPrice(
  { rowNumber, kind, code, description, unit, rate }: ImportedRow,
  entry?: PriceEntry,
): PlannedPrice {
  if (!entry) {
    return {
      rowNumber,
      outcome: 'added',
      fields: { kind: kind ?? 'item', code, description, unit, rate },
    };
  }
  const fields: PriceFields = {
    kind: kind ?? entry.kind,
    code: code || entry.code,
    description,
    unit: unit || entry.unit,
    rate,
  };
  return {
    rowNumber,
    id: entry.id,
    fields,
    outcome: hasSameFields(entry, fields) ? 'unchanged' : 'updated',
  };
}

const describeDuplicate = ({ code }: ImportedRow, rowNumber: number): Message =>
  code ? msg`Same code as row ${rowNumber}` : msg`Same description as row ${rowNumber}`;

/** Matches `rows` to `entries` by code, or else by description. Two different codes never match. */
export function planPriceImport(entries: PriceEntry[], rows: ImportedRow[]): PriceImportPlan {
  const rowKeys = rows.map(getMatchKey);
  const importedKeys = new Set(rowKeys);
  const entriesByKey = groupEntries(entries, getMatchKey);
  const unmatchedByDescription = groupEntries(
    entries.filter(entry => !importedKeys.has(getMatchKey(entry))),
    entry => getDescriptionKey(entry.description),
  );

  /** The entries that `row` may update. A match by description is given to one row only. */
  const takeMatches = (row: ImportedRow, key: string): PriceEntry[] => {
    const sameKeyEntries = entriesByKey.get(key);
    if (sameKeyEntries) {
      return sameKeyEntries;
    }
    const descriptionKey = getDescriptionKey(row.description);
    const candidates = unmatchedByDescription.get(descriptionKey);
    const hasUncodedCandidate =
      entriesByKey.has(descriptionKey) && !importedKeys.has(descriptionKey);
    if (!candidates || (row.code && !hasUncodedCandidate)) {
      return [];
    }
    unmatchedByDescription.delete(descriptionKey);
    return candidates.filter(entry => !row.code || !entry.code);
  };

  const prices: PlannedPrice[] = [];
  const skippedRows: SkippedRow[] = [];
  const firstRowNumberByKey = new Map<string, number>();
  rows.forEach((row, index) => {
    const { rowNumber, description: text } = row;
    const key = rowKeys[index]!;
    const firstRowNumber = firstRowNumberByKey.get(key);
    if (firstRowNumber !== undefined) {
      skippedRows.push({ rowNumber, text, reason: describeDuplicate(row, firstRowNumber) });
      return;
    }
    firstRowNumberByKey.set(key, rowNumber);
    const matches = takeMatches(row, key);
    if (matches.length > 1) {
      skippedRows.push({
        rowNumber,
        text,
        reason: msg`It matches more than one price in your list`,
      });
    } else {
      prices.push(planPrice(row, matches[0]));
    }
  });

  const addedCount = prices.filter(({ outcome }) => outcome === 'added').length;
  return {
    prices,
    skippedRows,
    exceedsLimit: addedCount > 0 && entries.length + addedCount > priceLimits.entryCount,
  };
}
