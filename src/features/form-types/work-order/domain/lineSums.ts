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

/** By a chunk's first line. Lines are immutable, so equal references have equal sums. */
const chunkCache = new WeakMap<PricedLine, { lines: PricedLine[]; sums: LineSums }>();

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

function sumChunk(lines: PricedLine[]): LineSums {
  const firstLine = lines[0] as PricedLine;
  const cached = chunkCache.get(firstLine);
  if (
    cached?.lines.length === lines.length &&
    cached.lines.every((line, index) => line === lines[index])
  ) {
    return cached.sums;
  }
  const sums = combineSums(lines.map(sumOneLine));
  chunkCache.set(firstLine, { lines, sums });
  return sums;
}

/** After an edit to one line, only its chunk is computed again. `lines` must never be mutated. */
export const sumLines = (lines: PricedLine[]): LineSums =>
  combineSums(splitIntoChunks(chunkSize, lines).map(sumChunk));
