import type { Drawing } from './Drawing';

export interface Fact {
  label: string;
  value: string;
}

export interface TableColumn {
  heading: string;
  /** This column's share of the table's width, unless another's text needs it. */
  weight: number;
  align?: 'left' | 'right';
  /** Omits the column when its cell is empty in every row. */
  optional?: boolean;
}

export type TableCell = string | { text: string; bold: true };

/** A photo, a drawing, or a drawing stretched over a photo. */
export interface PrintedFigure {
  image?: { path: string; width: number; height: number };
  drawing?: Drawing;
  heading: string;
  caption: string;
}

export interface SignatureBox {
  role: string;
  name: string;
  detail: string;
  /** Leaves an unsigned box blank, to be signed on paper. */
  isEmpty?: boolean;
  /** `null` prints "Not signed". `languageNote` is blank if the signer read the PDF's language. */
  signed: { imagePath: string; time: string; languageNote: string } | null;
}

/**
 * What a form type asks to have printed. The layout leaves out a fact with no value and a block
 * with nothing in it, title included, so a type need not check for them.
 */
export type PdfBlock =
  /** A boxed statement. */
  | { kind: 'notice'; text: string }
  | { kind: 'facts'; title?: string; facts: Fact[] }
  | { kind: 'text'; title: string; text: string }
  /** With `isShortList`, rows print two abreast if their text is short enough. */
  | {
      kind: 'table';
      title: string;
      columns: TableColumn[];
      rows: TableCell[][];
      isShortList?: boolean;
    }
  /** The last row is the total. */
  | { kind: 'totals'; rows: Fact[] }
  | { kind: 'checklist'; title: string; items: { label: string; ticked: boolean }[] }
  /**
   * Sized so that four fit a page with captions of `captionLineCount` lines. A longer caption
   * flows on. `note` is repeated above the figures on each page.
   */
  | {
      kind: 'figures';
      title: string;
      note?: string;
      captionLineCount: number;
      figures: PrintedFigure[];
    }
  /** One drawing, as large as the space left on its page. */
  | { kind: 'sketch'; title: string; drawing: Drawing | null }
  /** An empty box to write in, over a row of small boxes with these `labels`. */
  | { kind: 'responseBox'; title: string; labels: string[] }
  /**
   * `statement` stays on a page with the first signatures. `keyDetails` say what was signed, over
   * signatures that start a page.
   */
  | {
      kind: 'signatures';
      title: string;
      statement?: string;
      keyDetails?: Fact[];
      boxes: SignatureBox[];
    };
