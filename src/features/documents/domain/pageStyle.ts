import type { PaperSize } from '../../../domain/entities/Company';
import type { Extent } from '../../../domain/Scene';

/** All lengths in the layout are points. */
export const papers: Record<PaperSize, Extent> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595.28, height: 841.89 },
};

export const margin = 40;
export const blockGap = 16;
export const cellPadding = 7;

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

export const faces = {
  title: { size: 19, colour: inks.brand, bold: true },
  lead: { size: 12, colour: inks.text, bold: true },
  section: { size: 10.5, colour: inks.brand, bold: true },
  body: { size: 10, colour: inks.text },
  strong: { size: 10, colour: inks.text, bold: true },
  small: { size: 8.5, colour: inks.muted },
  caption: { size: 8.5, colour: inks.muted, bold: true },
} as const satisfies Record<string, Face>;
