import { z } from 'zod';
import type { FormRow } from '../../domain/entities/FormRow';
import { serializeRecord } from '../../domain/format/codec';
import type { IssuedNumber, NumberSeries } from '../../domain/repositories/FormStore';
import { formNumber } from '../../domain/services/numbering';
import { buildCounterEntries, readCounters } from './counters';
import type { Disk, Entries } from './Disk';
import type { PagedIndex } from './PagedIndex';
import { decodeIfValid } from './quarantine';

const highestNumbersKey = 'highestNumbers';
/** By a number without its last four digits, the highest value of those digits on any stored form. */
const highestNumbersFormat = { schema: z.array(z.tuple([z.string(), z.int()])) };
type HighestNumbers = Map<string, number>;

function splitNumber(number: string): [stem: string, suffix: number] {
  return /\d{4}$/.test(number) ? [number.slice(0, -4), Number(number.slice(-4))] : ['', -1];
}

function addNumbers(highest: HighestNumbers, forms: { number: string }[]): HighestNumbers {
  for (const [stem, suffix] of forms.map(({ number }) => splitNumber(number))) {
    highest.set(stem, Math.max(suffix, highest.get(stem) ?? -1));
  }
  return highest;
}

async function readHighestNumbers(disk: Disk, index: PagedIndex<FormRow>): Promise<HighestNumbers> {
  const entries = decodeIfValid(await disk.read(highestNumbersKey), highestNumbersFormat);
  return entries ? new Map(entries) : addNumbers(new Map(), await index.newest(Infinity));
}

/** The next number that no form has. It reads the whole index only if another series shares its prefix. */
export async function findNextNumber(
  disk: Disk,
  index: PagedIndex<FormRow>,
  { counterKey, prefix, startingNumber }: NumberSeries,
): Promise<IssuedNumber> {
  let sequence = Math.max((await readCounters(disk, index))[counterKey] ?? 1, startingNumber);
  const [stem, suffix] = splitNumber(formNumber(prefix, sequence));
  if (suffix <= ((await readHighestNumbers(disk, index)).get(stem) ?? -1)) {
    const takenNumbers = new Set((await index.newest(Infinity)).map(row => row.number));
    while (takenNumbers.has(formNumber(prefix, sequence))) {
      sequence++;
    }
  }
  return { number: formNumber(prefix, sequence), sequence, series: counterKey };
}

/** The entries that keep `numbers` from being issued again. Each `series` must be a counter key. */
export async function buildNumberEntries(
  disk: Disk,
  index: PagedIndex<FormRow>,
  numbers: IssuedNumber[],
): Promise<Entries> {
  const highest = addNumbers(await readHighestNumbers(disk, index), numbers);
  return {
    [highestNumbersKey]: serializeRecord([...highest]),
    ...buildCounterEntries(
      await readCounters(disk, index),
      numbers.map(({ series, sequence }) => [series, sequence + 1]),
    ),
  };
}
