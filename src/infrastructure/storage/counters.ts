import { z } from 'zod';
import type { FormRow } from '../../domain/entities/FormRow';
import type { Counters } from '../../domain/repositories/FormStore';
import { decodeRecord, serializeRecord } from '../../domain/format/codec';
import { getFormCounterKey } from '../../domain/services/numberSeries';
import type { Disk, Entries } from './Disk';
import type { PagedIndex } from './PagedIndex';
import { isDamagedValue } from './quarantine';

const countersSchema = z.record(z.string(), z.int().positive());
const countersFormat = { schema: countersSchema };

/** Nothing else records the numbers of deleted forms, so the counters are stored twice. */
const counterKeys = ['counters', 'counters/replica'];

type CounterMinimum = [counterKey: string, nextSequence: number];

function applyMinimums(counters: Counters, minimums: CounterMinimum[]): Counters {
  const result = { ...counters };
  for (const [counterKey, nextSequence] of minimums) {
    result[counterKey] = Math.max(result[counterKey] ?? 1, nextSequence);
  }
  return result;
}

/** Reads either copy of the counters. If neither is readable, derives them from `index`. */
export async function readCounters(disk: Disk, index: PagedIndex<FormRow>): Promise<Counters> {
  const copies: Counters[] = [];
  await disk.forEachValue(counterKeys, (_key, text) => {
    if (!isDamagedValue(text, countersFormat)) {
      copies.push(decodeRecord(text, countersFormat));
    }
  });
  if (copies.length > 0) {
    return applyMinimums(
      {},
      copies.flatMap(copy => Object.entries(copy)),
    );
  }
  const numberedRows = (await index.newest(Infinity)).filter(row => row.sequence > 0);
  return applyMinimums(
    {},
    numberedRows.map(row => [getFormCounterKey(row), row.sequence + 1]),
  );
}

/** Returns the entries that store `counters`, each raised to at least its value in `minimums`. */
export function buildCounterEntries(counters: Counters, minimums: CounterMinimum[]): Entries {
  const text = serializeRecord(countersSchema.parse(applyMinimums(counters, minimums)));
  return Object.fromEntries(counterKeys.map(key => [key, text]));
}
