import { msg } from '@lingui/core/macro';
import Papa from 'papaparse';
import { DomainError } from '../../../../domain/errors';
import { scoreHeaderRow } from './headings';
import {
  fileProblemMessages,
  headerSearchRowCount,
  isFilledCell,
  maxSheetRowCount,
  type Sheet,
  type SheetRow,
} from './Sheet';

/** The comma is last, and so loses a tie, because it is also a decimal mark. */
const delimiters = ['\t', ';', '|', ','];

interface ParsedRows {
  rows: SheetRow[];
  /** The first row with an unmatched quotation mark, which may have absorbed the rows after it. */
  malformedRowNumber?: number;
}

function parseRows(text: string, delimiter: string, maxRowCount: number): ParsedRows {
  const parsed: ParsedRows = { rows: [] };
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits all of `text` before the first row, even if only a few rows are needed.
    fastMode: false,
    step: ({ data: cells, errors }, parser) => {
      rowNumber++;
      if (errors.length > 0) {
        parsed.malformedRowNumber ??= rowNumber;
      }
      if (cells.some(isFilledCell) && parsed.rows.push({ rowNumber, cells }) >= maxRowCount) {
        parser.abort();
      }
    },
  });
  return parsed;
}

/**
 * Selects the delimiter that yields the most known headings, and then the most rows of several
 * cells. Papa Parse's own guess is misled by a title above the header and by decimal commas.
 */
function selectDelimiter(text: string): string {
  const candidates = delimiters.map(delimiter => {
    const rows = parseRows(text, delimiter, headerSearchRowCount).rows.filter(
      ({ cells }) => cells.length > 1,
    );
    return {
      delimiter,
      headerScore: Math.max(0, ...rows.map(scoreHeaderRow)),
      rowCount: rows.length,
    };
  });
  candidates.sort(
    (first, second) => second.headerScore - first.headerScore || second.rowCount - first.rowCount,
  );
  return candidates[0]!.delimiter;
}

export function readCsvSheet(fileText: string): Sheet {
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(text);
  // Papa Parse recognizes an opening quotation mark only directly after the delimiter.
  const unpaddedText = text.replace(new RegExp(`([${delimiter}]) +"(?!")`, 'g'), '$1"');
  const { rows, malformedRowNumber } = parseRows(unpaddedText, delimiter, maxSheetRowCount + 1);
  if (malformedRowNumber !== undefined) {
    throw new DomainError(
      msg`Row ${{ rowNumber: malformedRowNumber }} has an unmatched quotation mark. Correct it, or save the file as .xlsx, and try again.`,
    );
  }
  if (rows.length > maxSheetRowCount) {
    throw new DomainError(fileProblemMessages.tooManyRows);
  }
  return { name: '', rows };
}
