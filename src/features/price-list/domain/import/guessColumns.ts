import { msg } from '@lingui/core/macro';
import type { Message } from '../../../../domain/locale';
import { isTaxInclusiveHeading, type ColumnRole, type HeadingMatch } from './headings';
import type { PriceTable, TableColumn } from './PriceTable';

/** The index of the column for each role that has one. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

export interface ColumnGuess {
  mapping: ColumnMapping;
  /** Asks the user for the price column, and says why if it was not guessed. */
  priceQuestion: Message;
}

const listCandidates = ({ columns }: PriceTable, role: HeadingMatch['role']): TableColumn[] =>
  columns
    .filter(({ match }) => match?.role === role)
    .sort((first, second) => first.match!.rank - second.match!.rank);

/** The best heading among the columns that are at least half as full as the fullest candidate. */
function guessColumn(table: PriceTable, role: ColumnRole): number | undefined {
  const candidates = listCandidates(table, role);
  const maxFilledCount = Math.max(...candidates.map(column => column.filledCount));
  return candidates.find(column => column.filledCount * 2 >= maxFilledCount)?.index;
}

function guessPriceColumn(table: PriceTable): { index?: number; question?: Message } {
  const hasNumbers = ({ index }: TableColumn): boolean =>
    table.rows.some(({ cells }) => /\p{Nd}/u.test(String(cells[index])));
  const prices = listCandidates(table, 'price').filter(hasNumbers);
  const [price] = prices;
  const cost = listCandidates(table, 'cost').find(hasNumbers);
  if (prices.length > 1) {
    const headings = prices.map(column => column.heading).join(', ');
    return {
      question: msg`More than one column could be the price: ${headings}. Choose your selling price before tax.`,
    };
  }
  if (price && isTaxInclusiveHeading(price.heading)) {
    return {
      question: msg`“${{ heading: price.heading }}” seems to include tax, which a work order adds again. Choose it only if that is what you want.`,
    };
  }
  if (!price && cost) {
    return {
      question: msg`This file has a cost, “${{ heading: cost.heading }}”, but no selling price. Choose it only if it is what you charge.`,
    };
  }
  return { index: price?.index };
}

export function guessColumns(table: PriceTable): ColumnGuess {
  const price = guessPriceColumn(table);
  return {
    mapping: {
      description: guessColumn(table, 'description'),
      price: price.index,
      unit: guessColumn(table, 'unit'),
      code: guessColumn(table, 'code'),
      kind: guessColumn(table, 'kind'),
    },
    priceQuestion: price.question ?? msg`Choose the column with your selling price.`,
  };
}

/** The index of the first table with a price or cost heading, which skips a cover sheet. */
export function guessTableIndex(tables: PriceTable[]): number {
  const hasPrices = ({ columns }: PriceTable): boolean =>
    columns.some(({ match }) => match?.role === 'price' || match?.role === 'cost');
  return Math.max(0, tables.findIndex(hasPrices));
}
