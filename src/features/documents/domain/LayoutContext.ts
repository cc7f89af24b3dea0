import type { Locale } from '../../../domain/locale';
import type { PdfBlock } from '../../../domain/PdfBlock';
import { gutter, type PageStyle } from './pageStyle';

export type BlockOf<Kind extends PdfBlock['kind']> = Extract<PdfBlock, { kind: Kind }>;

export interface LayoutContext {
  /** The width available to a block. */
  width: number;
  /** The height between the running header and the footer. */
  bodyHeight: number;
  style: PageStyle;
  locale: Locale;
}

/** The width of each of `columnCount` equal columns with gutters between them. */
export const getColumnWidth = (width: number, columnCount: number): number =>
  (width - gutter * (columnCount - 1)) / columnCount;
