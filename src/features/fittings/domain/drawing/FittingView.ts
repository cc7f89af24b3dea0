import type { Vector } from './geometry';

export interface LinearDimension {
  start: Vector;
  end: Vector;
  /** The unit vector along the extension lines. The distance is measured perpendicular to it. */
  side: Vector;
  /** How far the outline extends past `start` and `end` toward `side`. */
  clearance?: number;
  /** Moves the dimension line outward, past another dimension on the same side. */
  isOuter?: boolean;
  text: string;
}

export interface AngularDimension {
  startDeg: number;
  sweepDeg: number;
  /** The distances from the vertex, which is the origin, at which the extension lines begin. */
  startRadius: number;
  endRadius: number;
  text: string;
}

/** Text with a leader line whose arrowhead touches `target`. */
export interface LeaderNote {
  target: Vector;
  /** The unit vector from `target` toward the text. */
  side: Vector;
  /** How far the outline extends past `target` toward `side`. */
  clearance?: number;
  text: string;
}

/** One orthographic view in model units. `renderView` scales it and adds fixed-size annotations. */
export interface FittingView {
  title: string;
  outline: Vector[];
  seams?: Vector[][];
  centrelines: Vector[][];
  /** The centre and direction of the airflow arrow. */
  airflow?: { position: Vector; direction: Vector };
  /** Labels are positioned in this order, so the first ones get their preferred positions. */
  dimensions: LinearDimension[];
  angle?: AngularDimension;
  leaderNotes?: LeaderNote[];
}

/** The views of one fitting, at one scale. A secondary view is projected from the main one. */
export interface FittingViews {
  main: FittingView;
  secondary?: { view: FittingView; position: 'below' | 'right' };
}

export type LineStyle = 'outline' | 'seam' | 'centreline' | 'dimension' | 'arrowhead' | 'airflow';

/** In drawing units. */
export interface Polyline {
  style: LineStyle;
  points: Vector[];
}
