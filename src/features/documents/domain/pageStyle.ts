import { labelLeading } from '../../../domain/Drawing';
import type { PaperSize } from '../../../domain/entities/Company';
import type { Extent } from '../../../domain/Scene';

/** All lengths in the layout are points. */
export const papers: Record<PaperSize, Extent> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595.28, height: 841.89 },
};

/** Between things that stand side by side. */
export const gutter = 14;

/** Colour only dresses the page, which reads the same from a black-and-white printer. */
export const inks = {
  text: '#0F172A',
  muted: '#475569',
  brand: '#1E3A8A',
  rule: '#94A3B8',
  hairline: '#CBD5E1',
  shade: '#F1F5F9',
} as const;

export interface Face {
  size: number;
  colour: string;
  bold?: boolean;
}

type Faces = Record<'title' | 'lead' | 'section' | 'body' | 'strong' | 'small' | 'caption', Face>;

export interface PageStyle {
  faces: Faces;
  margin: number;
  blockGap: number;
  /** Left and right of a cell's text. */
  cellPadding: number;
  /** Above and below the text of a table row, a ruled box and any other line, respectively. */
  rowPadding: number;
  boxPadding: number;
  linePadding: number;
  maxLogoWidth: number;
  signatureHeight: number;
  responseHeight: number;
  minSketchHeight: number;
  /** Whether a form's last blocks, such as its totals and signature, stand side by side. */
  pairsClosingBlocks: boolean;
}

const minFontSize = 8.5;

const createFaces = (bodySize: number, titleSize: number): Faces => ({
  title: { size: titleSize, colour: inks.brand, bold: true },
  lead: { size: bodySize + 2, colour: inks.text, bold: true },
  section: { size: bodySize + 0.5, colour: inks.brand, bold: true },
  body: { size: bodySize, colour: inks.text },
  strong: { size: bodySize, colour: inks.text, bold: true },
  small: { size: minFontSize, colour: inks.muted },
  caption: { size: minFontSize, colour: inks.muted, bold: true },
});

const getRowPadding = (rowHeight: number, fontSize: number): number =>
  (rowHeight - fontSize * labelLeading) / 2;

export const pageStyles: Record<'regular' | 'compact' | 'tight', PageStyle> = {
  regular: {
    faces: createFaces(10, 19),
    margin: 40,
    blockGap: 12,
    cellPadding: 7,
    rowPadding: getRowPadding(21, 10),
    boxPadding: 6,
    linePadding: 3,
    maxLogoWidth: 240,
    signatureHeight: 56,
    responseHeight: 72,
    minSketchHeight: 330,
    pairsClosingBlocks: false,
  },
  compact: {
    faces: createFaces(9.25, 17),
    margin: 36,
    blockGap: 8,
    cellPadding: 6,
    rowPadding: getRowPadding(17, 9.25),
    boxPadding: 4,
    linePadding: 2,
    maxLogoWidth: 200,
    signatureHeight: 42,
    responseHeight: 60,
    minSketchHeight: 300,
    pairsClosingBlocks: true,
  },
  tight: {
    faces: createFaces(minFontSize, 15),
    margin: 30,
    blockGap: 5,
    cellPadding: 5,
    rowPadding: getRowPadding(14, minFontSize),
    boxPadding: 2.5,
    linePadding: 1,
    maxLogoWidth: 160,
    signatureHeight: 30,
    responseHeight: 48,
    minSketchHeight: 280,
    pairsClosingBlocks: true,
  },
};
