import { msg } from '@lingui/core/macro';
import { formatInteger, type Message } from '../../../../domain/locale';
import { oneLine } from '../../../../domain/services/text';
import { priceLimits } from '../PriceList';

/** A number only if the file stores it as one, which a CSV file never does. */
export type SheetCell = string | number;

export interface SheetRow {
  /** As a spreadsheet shows it, from 1. */
  rowNumber: number;
  cells: SheetCell[];
}

export interface Sheet {
  name: string;
  /** Without the empty rows. */
  rows: SheetRow[];
}

/** The header is searched for in this many rows that are not empty. */
export const headerSearchRowCount = 50;

/** A reader stops here, before the header is known. */
export const maxSheetRowCount = priceLimits.entryCount + headerSearchRowCount;

export const fileProblemMessages = {
  empty: msg`This file has no prices in it.`,
  tooLarge: msg`This file is over the limit of 10 MB. Remove the columns and sheets that you do not need, and try again.`,
  expandsTooFar: msg`This workbook is too large once it is opened. Copy just the prices to a new workbook, and try again.`,
  tooManyRows: locale =>
    msg`This file is over the limit of ${{ limit: formatInteger(priceLimits.entryCount, locale) }} rows. Remove the rows that you do not need, and try again.`,
  notUtf8: msg`This file is not an .xlsx workbook or UTF-8 text. Save it as .xlsx or “CSV UTF-8”, and try again.`,
  notWorkbook: msg`This file is damaged, or is not an .xlsx workbook. Save it as .xlsx or “CSV UTF-8”, and try again.`,
} satisfies Record<string, Message>;

export const getCellText = (cell: SheetCell = ''): string => oneLine(String(cell)).normalize('NFC');

export const isFilledCell = (cell: SheetCell = ''): boolean =>
  typeof cell === 'number' || cell.trim() !== '';
