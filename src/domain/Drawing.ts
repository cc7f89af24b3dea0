/** An SVG path in the drawing's own units. */
export interface DrawnPath {
  d: string;
  /** Colours are `#rrggbb`. An absent one is not painted. */
  stroke?: string;
  fill?: string;
  width?: number;
  dash?: number[];
  /** Round caps and joins, as a pen leaves. */
  round?: boolean;
  /** An SVG transform. */
  transform?: string;
  /** Identifies the path between renders, in a drawing whose paths can change their indexes. */
  id?: string;
}

/** One upright line of text. `x` is its left edge and `y` the top of its line box. */
export interface DrawnLabel {
  text: string;
  x: number;
  y: number;
  size: number;
  colour: string;
  bold?: boolean;
}

/** A label's line box, as a multiple of its size. */
export const labelLeading = 1.35;

/** Plain geometry, drawn by one component on screen and on the page. Labels lie over paths. */
export interface Drawing {
  width: number;
  height: number;
  paths: DrawnPath[];
  labels: DrawnLabel[];
}
