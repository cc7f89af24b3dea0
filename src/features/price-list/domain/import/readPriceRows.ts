import { msg } from '@lingui/core/macro';
import type { Message } from '../../../../domain/locale';
import { numberProblemMessages } from '../../../../domain/services/numbers';
import { foldText, shorten } from '../../../../domain/services/text';
import { maxFieldLengths, type PriceFields, type PriceKind } from '../PriceList';
import type { ColumnMapping } from './guessColumns';
import type { ColumnRole } from './headings';
import { inferDecimalMark, parsePriceCell, type DecimalMark } from './priceCells';
import type { PriceTable } from './PriceTable';
import { getCellText, isFilledCell, type SheetCell, type SheetRow } from './Sheet';

export interface ImportOptions {
  mapping: ColumnMapping;
  /** The user's answer to an AmbiguousPrice. */
  decimalMark?: DecimalMark;
  /** The kind of every row. If absent, each row's type and unit decide. */
  kind?: PriceKind;
}

export interface ImportedRow extends Omit<PriceFields, 'kind'> {
  rowNumber: number;
  /** Absent if the file does not say. */
  kind?: PriceKind;
}

export interface SkippedRow {
  rowNumber: number;
  /** Its description, or else its first filled cell. */
  text: string;
  reason: Message;
}

/** A price, such as "1,250", whose value depends on a decimal mark that the file does not prove. */
export interface AmbiguousPrice {
  rowNumber: number;
  text: string;
}

export interface PriceRows {
  /** Both are empty while an `ambiguousPrice` has no answer. */
  rows: ImportedRow[];
  skippedRows: SkippedRow[];
  ambiguousPrice?: AmbiguousPrice;
}

const hourPattern = /^(\/|per |por |par )?(h|hrs?|hours?|hourly|horas?|heures?)\.?$/;
const labourPattern = /\blabou?r\b|mano de obra|main.d.oeuvre/;
const totalPattern = /^(sub|grand|sous)?[ -]?totals?( general)? ?:?$/;

const lengthMessages = {
  description: msg`The description is too long`,
  code: msg`The code is too long`,
  unit: msg`The unit is too long`,
};
const textFieldNames = ['description', 'code', 'unit'] as const;

/** A service may have a flat price, so it is labour only if its description says so. */
function inferKind(type: string, unit: string, description: string): PriceKind | undefined {
  const foldedType = foldText(type);
  const typeText = foldedType.startsWith('servic') ? foldText(description) : foldedType;
  const isLabour = unit ? hourPattern.test(foldText(unit)) : labourPattern.test(typeText);
  return isLabour ? 'labour' : undefined;
}

const getCell = ({ cells }: SheetRow, columnIndex = -1): SheetCell => cells[columnIndex] ?? '';

function readPriceRow(
  row: SheetRow,
  { mapping, decimalMark = '.', kind }: ImportOptions,
  currency: string,
): ImportedRow | { reason: Message } {
  const getText = (role: ColumnRole): string => getCellText(getCell(row, mapping[role]));
  const texts = {
    description: getText('description'),
    code: getText('code'),
    unit: getText('unit'),
  };
  const rate = parsePriceCell(getCell(row, mapping.price), decimalMark, currency);
  const overlongField = textFieldNames.find(name => texts[name].length > maxFieldLengths[name]);

  if (rate === null) {
    return { reason: msg`No price` };
  }
  if (typeof rate === 'string') {
    const price = shorten(getText('price'), 30);
    return {
      reason: ({ t }) => msg`Price “${price}”: ${{ problem: t(numberProblemMessages[rate]) }}`,
    };
  }
  if (totalPattern.test(foldText(texts.code + texts.description))) {
    return { reason: msg`A total, not a price` };
  }
  if (!texts.description) {
    return { reason: msg`No description` };
  }
  if (overlongField) {
    return { reason: lengthMessages[overlongField] };
  }

  return {
    ...texts,
    rate,
    rowNumber: row.rowNumber,
    kind: kind ?? inferKind(getText('kind'), texts.unit, texts.description),
  };
}

/** An unquoted separator in a CSV value, as in `Filter,12,50`, shifts the cells after it. */
function createShiftedRowCheck(
  { headerRow, rows }: PriceTable,
  priceIndex = 0,
): (row: SheetRow) => boolean {
  const minCellCount = rows.reduce(
    (count, { cells }) => (cells.length > priceIndex ? Math.min(count, cells.length) : count),
    Infinity,
  );
  const columnCount = headerRow?.cells.length ?? minCellCount;
  // Blank extra cells are harmless only if every row has them, as trailing separators.
  return ({ cells }) =>
    cells.length > columnCount &&
    (cells.length > minCellCount || cells.slice(columnCount).some(isFilledCell));
}

/** Each row of `table` is in either `rows` or `skippedRows`. `currency` is the company's symbol. */
export function readPriceRows(
  table: PriceTable,
  options: ImportOptions,
  currency: string,
): PriceRows {
  const { mapping } = options;
  const result: PriceRows = { rows: [], skippedRows: [] };
  const inference = inferDecimalMark(
    table.rows.map(row => getCell(row, mapping.price)),
    currency,
  );
  if ('ambiguousIndex' in inference) {
    const row = table.rows[inference.ambiguousIndex]!;
    result.ambiguousPrice = {
      rowNumber: row.rowNumber,
      text: getCellText(getCell(row, mapping.price)),
    };
    if (!options.decimalMark) {
      return result;
    }
  }

  const resolvedOptions = { ...options, ...inference };
  const isShiftedRow = createShiftedRowCheck(table, mapping.price);
  for (const row of table.rows) {
    const reading = isShiftedRow(row)
      ? {
          reason: msg`It has too many cells. A value with a separator in it needs quotation marks.`,
        }
      : readPriceRow(row, resolvedOptions, currency);
    if ('reason' in reading) {
      const text =
        getCellText(getCell(row, mapping.description)) || getCellText(row.cells.find(isFilledCell));
      result.skippedRows.push({ rowNumber: row.rowNumber, text, reason: reading.reason });
    } else {
      result.rows.push(reading);
    }
  }
  return result;
}
