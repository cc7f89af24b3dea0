import { getDistance } from '../../../../domain/services/math';
import type { AngularDimension, LeaderNote, LinearDimension, Polyline } from './FittingView';
import {
  fromPolar,
  getDirection,
  getDotProduct,
  getMidpoint,
  getNormal,
  movePoint,
  sampleArc,
  scaleVector,
  toRadians,
  type Vector,
} from './geometry';

/** Text to position beside `anchor`, in the direction of the unit vector `side`. */
export interface LabelRequest {
  text: string;
  anchor: Vector;
  side: Vector;
  /** Set for a label that always has an arrowed leader, of at least this length. */
  leaderLength?: number;
}

export interface Annotation {
  lines: Polyline[];
  label: LabelRequest;
}

const dimensionOffset = 13;
const outerDimensionOffset = 35;
const minAngleRadius = 18;
const minLeaderLength = 16;
const extensionGap = 2.5;
const extensionOvershoot = 2.5;
/** A dimension line shorter than this has no room for two arrowheads, and gets oblique ticks. */
const minArrowSpan = 14;

export function createArrowhead(tip: Vector, direction: Vector): Polyline {
  const base = movePoint(tip, direction, -5.5);
  const normal = getNormal(direction);
  return {
    style: 'arrowhead',
    points: [tip, movePoint(base, normal, 1.7), movePoint(base, normal, -1.7), tip],
  };
}

/** The mark at one end of a dimension line that is `span` long. `direction` points outward. */
function createTerminator(tip: Vector, direction: Vector, span: number): Polyline {
  if (span >= minArrowSpan) {
    return createArrowhead(tip, direction);
  }
  const diagonal = movePoint(direction, getNormal(direction));
  return {
    style: 'dimension',
    points: [movePoint(tip, diagonal, -2), movePoint(tip, diagonal, 2)],
  };
}

const createExtensionLine = (start: Vector, end: Vector, direction: Vector): Polyline => ({
  style: 'dimension',
  points: [
    movePoint(start, direction, extensionGap),
    movePoint(end, direction, extensionOvershoot),
  ],
});

export function renderLinearDimension(dimension: LinearDimension, scale: number): Annotation {
  const { side, text, isOuter, clearance = 0 } = dimension;
  const start = scaleVector(dimension.start, scale);
  const end = scaleVector(dimension.end, scale);
  const lineDistance =
    Math.max(getDotProduct(start, side), getDotProduct(end, side)) +
    clearance * scale +
    (isOuter ? outerDimensionOffset : dimensionOffset);
  const lineStart = movePoint(start, side, lineDistance - getDotProduct(start, side));
  const lineEnd = movePoint(end, side, lineDistance - getDotProduct(end, side));
  const label = { text, side, anchor: getMidpoint(lineStart, lineEnd) };
  const span = getDistance(lineStart, lineEnd);
  // A zero step, on a flat side, has a label and no lines.
  if (span < 0.01) {
    return { label, lines: [] };
  }
  return {
    label,
    lines: [
      createExtensionLine(start, lineStart, side),
      createExtensionLine(end, lineEnd, side),
      { style: 'dimension', points: [lineStart, lineEnd] },
      createTerminator(lineStart, getDirection(lineEnd, lineStart), span),
      createTerminator(lineEnd, getDirection(lineStart, lineEnd), span),
    ],
  };
}

export function renderAngularDimension(dimension: AngularDimension, scale: number): Annotation {
  const { startDeg, sweepDeg, startRadius, endRadius, text } = dimension;
  const radius = Math.max(
    minAngleRadius,
    Math.max(startRadius, endRadius) * scale + dimensionOffset,
  );
  const span = radius * toRadians(sweepDeg);
  const middleDeg = startDeg + sweepDeg / 2;
  const endDeg = startDeg + sweepDeg;
  const arcStart = fromPolar(radius, startDeg);
  const arcEnd = fromPolar(radius, endDeg);
  return {
    label: { text, anchor: fromPolar(radius, middleDeg), side: fromPolar(1, middleDeg) },
    lines: [
      createExtensionLine(
        fromPolar(startRadius * scale, startDeg),
        arcStart,
        fromPolar(1, startDeg),
      ),
      createExtensionLine(fromPolar(endRadius * scale, endDeg), arcEnd, fromPolar(1, endDeg)),
      { style: 'dimension', points: sampleArc(startDeg, sweepDeg, radius) },
      createTerminator(arcStart, fromPolar(1, startDeg - 90), span),
      createTerminator(arcEnd, fromPolar(1, endDeg + 90), span),
    ],
  };
}

/** The leader line is added by `positionLabels`, once the text has a position. */
export function renderLeaderNote(note: LeaderNote, scale: number): Annotation {
  const { target, side, text, clearance = 0 } = note;
  const leaderLength = clearance * scale + minLeaderLength;
  return { label: { text, side, anchor: scaleVector(target, scale), leaderLength }, lines: [] };
}

/** The airflow arrow's polygon, as distances along and across its direction. */
const airflowArrowShape = [
  [-9, -1],
  [1, -1],
  [1, -3.8],
  [9, 0],
  [1, 3.8],
  [1, 1],
  [-9, 1],
] as const;

export const createAirflowArrow = (centre: Vector, direction: Vector): Polyline => ({
  style: 'airflow',
  points: airflowArrowShape.map(([along, across]) =>
    movePoint(movePoint(centre, direction, along), getNormal(direction), across),
  ),
});
