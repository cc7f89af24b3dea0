import { DomainError } from '../../../../domain/errors';
import { priceLimits } from '../PriceList';
import { matchHeading, maxColumnCount, scoreHeaderRow, type HeadingMatch } from './headings';
import { isPriceCell } from './priceCells';
import {
  fileProblemMessages,
  getCellText,
  headerSearchRowCount,
  isFilledCell,
  type Sheet,
  type SheetRow,
} from './Sheet';

export interface TableColumn {
  index: number;
  /** Blank if the column has none. */
  heading: string;
  match?: HeadingMatch;
  /** Its first filled cell. */
  example: string;
  filledCount: number;
}

/** A sheet, split at its header. */
export interface PriceTable {
  sheetName: string;
  headerRow?: SheetRow;
  /** Without the empty columns. */
  columns: TableColumn[];
  /** The rows under the header. */
  rows: SheetRow[];
}

/** Returns -1 if `rows` have no header. */
function findHeaderIndex(rows: SheetRow[]): number {
  const candidates = rows.slice(0, headerSearchRowCount).map(row => {
    const filledCells = row.cells.slice(0, maxColumnCount).filter(isFilledCell);
    const hasNumber = filledCells.some(cell => isPriceCell(cell));
    const score = scoreHeaderRow(row);
    // "Service, Flat rate, 95" has two known headings, and is data.
    return {
      hasNumber,
      hasSeveralCells: filledCells.length > 1,
      score: hasNumber && score < 3 ? 0 : score,
    };
  });
  const bestScore = Math.max(0, ...candidates.map(({ score }) => score));
  if (bestScore > 0) {
    return candidates.findIndex(({ score }) => score === bestScore);
  }
  // With no known headings, the header is the row of text directly above the first row of data.
  const index = candidates.findIndex(row => row.hasNumber && row.hasSeveralCells) - 1;
  return candidates[index]?.hasSeveralCells ? index : -1;
}

function listColumns(headerRow: SheetRow | undefined, rows: SheetRow[]): TableColumn[] {
  const columnsByIndex = new Map<number, TableColumn>();
  for (const { cells } of rows) {
    cells.slice(0, maxColumnCount).forEach((cell, index) => {
      if (!isFilledCell(cell)) {
        return;
      }
      const column = columnsByIndex.get(index);
      if (column) {
        column.filledCount++;
      } else {
        const heading = getCellText(headerRow?.cells[index]);
        columnsByIndex.set(index, {
          index,
          heading,
          match: matchHeading(heading),
          example: getCellText(cell),
          filledCount: 1,
        });
      }
    });
  }
  return [...columnsByIndex.values()].sort((first, second) => first.index - second.index);
}

function buildPriceTable(sheet: Sheet): PriceTable {
  const headerIndex = findHeaderIndex(sheet.rows);
  const headerRow = sheet.rows[headerIndex];
  const rows = sheet.rows.slice(headerIndex + 1);
  if (rows.length > priceLimits.entryCount) {
    throw new DomainError(fileProblemMessages.tooManyRows);
  }
  return { sheetName: sheet.name, headerRow, columns: listColumns(headerRow, rows), rows };
}

/** One table for each of `sheets` that has data. Throws DomainError if none has. */
export function buildPriceTables(sheets: Sheet[]): PriceTable[] {
  const tables = sheets.map(buildPriceTable).filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) {
    throw new DomainError(fileProblemMessages.empty);
  }
  return tables;
}
