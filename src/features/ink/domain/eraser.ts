import simplify from 'simplify-js';
import type { Extent } from '../../../domain/Scene';
import {
  areRectanglesNear,
  getSegmentBounds,
  isPointNearRectangle,
  listSegments,
  measureDistanceToSegment,
  sampleSegment,
  type InkPoint,
  type Rectangle,
  type Segment,
} from './geometry';
import { createPenMark, getInkMetrics, parsePenPoints, type InkMark } from './InkMark';
import { layOutLabel } from './labelLayout';

/** The area within `radius` of the eraser's trail. */
interface ErasedArea {
  parts: { segment: Segment; bounds: Rectangle }[];
  radius: number;
}

const samplesPerRadius = 12;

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
  return marks.flatMap(mark => eraseFromMark(mark, { parts, radius: eraserRadius }, sheet));
}
