import simplify from 'simplify-js';
import type { Extent } from '../../../domain/Scene';
import {
  areRectanglesNear,
  getPolylineBounds,
  getSegmentBounds,
  isPointNearRectangle,
  listSegments,
  measureDistanceToSegment,
  sampleSegment,
  type InkPoint,
  type Rectangle,
  type Segment,
} from './geometry';
import {
  createPenMark,
  getInkMetrics,
  parsePenPoints,
  type InkMark,
  type PenMark,
} from './InkMark';
import { layOutLabel } from './labelLayout';

/** The area within `radius` of the eraser's trail. */
interface ErasedArea {
  parts: { segment: Segment; bounds: Rectangle }[];
  bounds: Rectangle;
  radius: number;
}

const samplesPerRadius = 12;

/** Marks are immutable, so a stroke far from the eraser is parsed only once. */
const boundsCache = new WeakMap<PenMark, Rectangle>();

function getPenBounds(mark: PenMark): Rectangle {
  const bounds = boundsCache.get(mark) ?? getPolylineBounds(parsePenPoints(mark));
  boundsCache.set(mark, bounds);
  return bounds;
}

/** Returns the pieces of a polyline outside `area`, or `undefined` if `area` does not touch it. */
function splitPolyline(
  points: InkPoint[],
  { parts, radius }: ErasedArea,
): InkPoint[][] | undefined {
  const pieces: InkPoint[][] = [];
  let piece: InkPoint[] = [];
  for (const segment of listSegments(points)) {
    const bounds = getSegmentBounds(segment);
    const nearbyParts = parts.filter(part => areRectanglesNear(part.bounds, bounds, radius));
    const samples =
      nearbyParts.length > 0 ? sampleSegment(segment, radius / samplesPerRadius) : segment;
    for (const sample of samples) {
      if (nearbyParts.some(part => measureDistanceToSegment(sample, part.segment) <= radius)) {
        pieces.push(piece);
        piece = [];
      } else {
        piece.push(sample);
      }
    }
  }
  return pieces.length === 0 ? undefined : [...pieces, piece].filter(({ length }) => length > 1);
}

const touchesRectangle = ({ parts, radius }: ErasedArea, bounds: Rectangle): boolean =>
  parts.some(({ segment }) =>
    sampleSegment(segment, radius).some(sample => isPointNearRectangle(sample, bounds, radius / 2)),
  );

function eraseFromMark(mark: InkMark, area: ErasedArea, sheet: Extent): InkMark[] {
  if (mark.kind === 'label') {
    return touchesRectangle(area, layOutLabel(mark, sheet).bounds) ? [] : [mark];
  }
  if (mark.kind === 'pen' && !areRectanglesNear(area.bounds, getPenBounds(mark), area.radius)) {
    return [mark];
  }
  const points = mark.kind === 'pen' ? parsePenPoints(mark) : [mark.start, mark.end];
  const pieces = splitPolyline(points, area);
  if (!pieces) {
    return [mark];
  }
  return mark.kind === 'arrow' ? [] : pieces.map(piece => createPenMark(piece, mark.colour, sheet));
}

/**
 * Cuts the area under `trail` out of strokes and lines, and removes each arrow or label that it
 * touches. It paints nothing, so the grid or photo beneath is unaffected.
 */
export function eraseMarks(marks: InkMark[], trail: InkPoint[], sheet: Extent): InkMark[] {
  const { eraserRadius, simplifyTolerance } = getInkMetrics(sheet);
  const parts = listSegments(simplify(trail, simplifyTolerance, true)).map(segment => ({
    segment,
    bounds: getSegmentBounds(segment),
  }));
  const area = { parts, bounds: getPolylineBounds(trail), radius: eraserRadius };
  return marks.flatMap(mark => eraseFromMark(mark, area, sheet));
}
