import type { PagePen } from './PagePen';

/** A full-width slice of the document. Pages break only between strips. */
export interface Strip {
  height: number;
  /** Lets the strip grow into the space left over on its page. */
  maxHeight?: number;
  draw(pen: PagePen, height: number): void;
  /** Space above, omitted at the top of a page. */
  gap?: number;
  /** Stays on a page with the next strip, unless the two can never fit on one. */
  keepWithNext?: boolean;
  /** Drawn first when this strip starts a page, as a table's headings are. */
  repeat?: Strip[];
}

export const sumHeights = (strips: Strip[]): number =>
  strips.reduce((total, { height, gap = 0 }) => total + height + gap, 0);

/** Binds strips to each other and to whatever follows. */
export const bindToNext = (strips: Strip[]): Strip[] =>
  strips.map(strip => ({ ...strip, keepWithNext: true }));

export const setGap = (strips: Strip[], gap: number): Strip[] =>
  strips.map((strip, index) => (index === 0 ? { ...strip, gap } : strip));

/** Draws `strips` from the pen's origin down. */
export function drawStrips(pen: PagePen, strips: Strip[]): void {
  let y = 0;
  for (const { draw, height, gap = 0 } of strips) {
    draw(pen.translateOrigin(0, y + gap), height);
    y += gap + height;
  }
}
