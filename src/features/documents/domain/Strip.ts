import type { PagePen } from './PagePen';

/** A full-width slice of the document. Pages break only between strips. */
export interface Strip {
  height: number;
  draw(pen: PagePen): void;
  /** Space above, which the top of a page swallows. */
  gap?: number;
  /** Stays on a page with the next strip, unless the two can never fit on one. */
  keepWithNext?: boolean;
  /** Drawn first when this strip starts a page, as a table's headings are. */
  repeat?: Strip[];
}

export const heightOf = (strips: Strip[]): number =>
  strips.reduce((total, { height, gap = 0 }) => total + height + gap, 0);

/** Binds strips to each other and to whatever follows. */
export const leadingInto = (strips: Strip[]): Strip[] =>
  strips.map(strip => ({ ...strip, keepWithNext: true }));

export const spaced = (strips: Strip[], gap: number): Strip[] =>
  strips.map((strip, index) => (index === 0 ? { ...strip, gap } : strip));
