import { strToU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { DomainError } from '../../../../domain/errors';
import { priceLimits } from '../PriceList';
import {
  fileProblemMessages,
  isFilledCell,
  maxSheetRowCount,
  type Sheet,
  type SheetCell,
} from './Sheet';

/** The text of each XML file, by its path in the workbook's zip. */
export type WorkbookXml = Record<string, string>;
/** read-excel-file allocates every cell from A1 to the last filled row and column. */
const maxGridCellCount = 4_000_000;

const rowPattern = /<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)/g;
const cellEndTagPattern = /<\/(?:\w+:)?c>/;
const filledCellPattern = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'](?:[^<>]*[^/<>])?>/g;

/** "A" is 1 and "AA" is 27. */
const parseColumnLetters = (letters: string): number =>
  [...letters].reduce((columnNumber, letter) => columnNumber * 26 + parseInt(letter, 36) - 9, 0);

/** Reads only as far as each row's first filled cell, so that a long sheet is refused at once. */
const countFilledRows = (xml: string): number =>
  // eslint-disable-next-line lingui/no-unlocalized-strings -- The end of a row's closing tag.
  xml.split('row>').filter(rowXml => cellEndTagPattern.test(rowXml)).length;

/** Measures a worksheet from its cell addresses, without parsing it. Other XML measures 0. */
function countGridCells(xml: string): number {
  const columns = new Set<string>();
  let lastFilledRowNumber = 0;
  let lastRowNumber = 0;
  for (const match of xml.matchAll(filledCellPattern)) {
    columns.add(match[1]!);
    lastFilledRowNumber = Math.max(lastFilledRowNumber, Number(match[2]));
  }
  for (const match of xml.matchAll(rowPattern)) {
    lastRowNumber = Math.max(lastRowNumber, Number(match[1]));
  }
  const columnCount = Math.max(0, ...[...columns].map(parseColumnLetters));
  return Math.max(lastRowNumber, lastFilledRowNumber * columnCount);
}

function assertGridLimits(workbook: WorkbookXml): void {
  const xmlTexts = Object.values(workbook);
  if (xmlTexts.some(xml => countFilledRows(xml) > maxSheetRowCount)) {
    throw new DomainError(fileProblemMessages.tooManyRows);
  }
  if (xmlTexts.reduce((total, xml) => total + countGridCells(xml), 0) > maxGridCellCount) {
    throw new DomainError(fileProblemMessages.expandsTooFar);
  }
}

/** A workbook stores a repeated string once, so its cells can hold far more text than its XML. */
function assertTextLimit({ rows }: Sheet): void {
  let textLength = 0;
  rows.forEach(({ cells }) =>
    cells.forEach(cell => (textLength += typeof cell === 'string' ? cell.length : 0)),
  );
  if (textLength > priceLimits.fileBytes) {
    throw new DomainError(fileProblemMessages.expandsTooFar);
  }
}

function convertCell(value: unknown): SheetCell {
  if (value instanceof Date) {
    // The library gives a date cell as UTC. `toJSON` is `null` for one that is out of range.
    return value.toJSON()?.slice(0, 10) ?? '';
  }
  return typeof value === 'number' ? value : String(value ?? '');
}

export async function readXlsxSheets(workbook: WorkbookXml): Promise<Sheet[]> {
  try {
    assertGridLimits(workbook);
    const entries = Object.entries(workbook).map(([path, xml]) => [path, strToU8(xml)]);
    // read-excel-file inflates an entry over 512 kB in a Worker, which React Native lacks.
    const uncompressedZip = zipSync(Object.fromEntries(entries), { level: 0 });
    const sheets = (await readXlsxFile(uncompressedZip.buffer as ArrayBuffer)).map(
      ({ sheet, data }) => ({
        name: sheet,
        rows: data
          .map((values, index) => ({ rowNumber: index + 1, cells: values.map(convertCell) }))
          .filter(({ cells }) => cells.some(isFilledCell)),
      }),
    );
    sheets.forEach(assertTextLimit);
    return sheets;
  } catch (error) {
    throw error instanceof DomainError ? error : new DomainError(fileProblemMessages.notWorkbook);
  }
}
