import type Big from 'big.js';
import type { NumericInput } from '../../../../domain/entities/NumericInput';
import { limits } from '../../../../domain/limits';
import {
  multiplyAmounts,
  sumAmounts,
  toDecimal,
  toExactAmount,
  type ExactAmount,
} from '../../../../domain/services/ExactAmount';
import { sumMoney, toCents } from '../../../../domain/services/money';
import { splitIntoChunks } from '../../../../domain/services/splitIntoChunks';
import type { PricedLine } from './WorkOrderData';

export interface LineSums {
  exact: ExactAmount;
  /** Without the lines that are marked "No tax". */
  taxable: ExactAmount;
  /** Of the amounts as each line prints them. */
  printed: Big;
  hasOversizedLine: boolean;
}

const chunkSize = 16;

export const getLineCount = (line: PricedLine): NumericInput =>
  'hours' in line ? line.hours : line.qty;

export const computeLineAmount = (count: NumericInput, rate: NumericInput): ExactAmount =>
  multiplyAmounts(toExactAmount(count), toExactAmount(rate));

export const roundToCents = (amount: ExactAmount): Big => toCents(toDecimal(amount));

export function sumOneLine(line: PricedLine): LineSums {
  const exact = computeLineAmount(getLineCount(line), line.rate);
  const printed = roundToCents(exact);
  return {
    exact,
    taxable: line.isUntaxed ? toExactAmount(0) : exact,
    printed,
    hasOversizedLine: printed.gt(limits.amount),
  };
}

const combineSums = (parts: LineSums[]): LineSums => ({
  exact: sumAmounts(parts.map(({ exact }) => exact)),
  taxable: sumAmounts(parts.map(({ taxable }) => taxable)),
  printed: sumMoney(parts.map(({ printed }) => printed)),
  hasOversizedLine: parts.some(({ hasOversizedLine }) => hasOversizedLine),
});

/** Caches `computeSums` by its first item, for as long as `isSame` holds for every item. */
function memoizeSums<Item extends object>(
  computeSums: (items: Item[]) => LineSums,
  isSame: (cachedItem: Item, item: Item) => boolean,
): (items: Item[]) => LineSums {
  const cache = new WeakMap<object, { items: Item[]; sums: LineSums }>();
  return items => {
    const key = items[0] ?? items;
    const cached = cache.get(key);
    if (
      cached?.items.length === items.length &&
      cached.items.every((cachedItem, index) => isSame(cachedItem, items[index] as Item))
    ) {
      return cached.sums;
    }
    const sums = computeSums(items);
    cache.set(key, { items, sums });
    return sums;
  };
}

const hasSameAmount = (first: PricedLine, second: PricedLine): boolean =>
  first === second ||
  (getLineCount(first) === getLineCount(second) &&
    first.rate === second.rate &&
    first.isUntaxed === second.isUntaxed);

const sumChunk = memoizeSums(lines => combineSums(lines.map(sumOneLine)), hasSameAmount);
const combineChunks = memoizeSums(combineSums, Object.is);

/** After an edit to an amount, only its chunk is computed again. `lines` must never be mutated. */
export const sumLines = (lines: PricedLine[]): LineSums =>
  combineChunks(splitIntoChunks(chunkSize, lines).map(sumChunk));
