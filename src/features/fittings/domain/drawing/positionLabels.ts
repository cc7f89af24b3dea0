import { labelLeading } from '../../../../domain/Drawing';
import { textWidth } from '../../../../domain/services/textWidth';
import { createArrowhead, type LabelRequest } from './annotations';
import type { Polyline } from './FittingView';
import {
  clampNumber,
  crossesBounds,
  getDirection,
  getDistance,
  getNormal,
  listSegments,
  movePoint,
  overlapsBounds,
  type Bounds,
  type Segment,
} from './geometry';

export const labelFontSize = 11;

export interface PositionedLabel {
  /** May hold several lines. */
  text: string;
  bounds: Bounds;
}

interface Candidate {
  bounds: Bounds;
  /** From the anchor to the label. Absent when the two are adjacent. */
  leader?: Segment;
}

const horizontalPadding = 1.5;
const anchorGap = 3;
const leaderLength = 16;
/** A label further than this from its anchor is joined to it by a leader. */
const maxGapWithoutLeader = 11;

const searchStep = 4;
const searchStepCount = 30;
/** Displacements from a label's preferred position, nearest first. */
const searchOffsets = Array.from({ length: searchStepCount + 1 }, (_row, outwardIndex) =>
  Array.from({ length: searchStepCount + 1 }, (_column, lateralIndex) => ({
    outward: outwardIndex * searchStep,
    lateral: (lateralIndex - searchStepCount / 2) * searchStep,
  })),
)
  .flat()
  .sort((a, b) => Math.hypot(a.outward, a.lateral) - Math.hypot(b.outward, b.lateral));

/** Returns the nearest candidate that `isFree` accepts, or the preferred one if there is none. */
function findCandidate(
  { text, anchor, side, hasLeaderArrow }: LabelRequest,
  isFree: (candidate: Candidate) => boolean,
): Candidate {
  const textLines = text.split('\n');
  const halfWidth =
    Math.max(...textLines.map(line => textWidth(line, labelFontSize))) / 2 + horizontalPadding;
  const halfHeight = (textLines.length * labelFontSize * labelLeading) / 2;
  const centreToEdge = Math.min(halfWidth / Math.abs(side.x), halfHeight / Math.abs(side.y));
  const preferred = movePoint(
    anchor,
    side,
    centreToEdge + (hasLeaderArrow ? leaderLength : anchorGap),
  );

  const createCandidate = (outward: number, lateral: number): Candidate => {
    const { x, y } = movePoint(movePoint(preferred, side, outward), getNormal(side), lateral);
    const bounds = {
      left: x - halfWidth,
      top: y - halfHeight,
      right: x + halfWidth,
      bottom: y + halfHeight,
    };
    const nearest = {
      x: clampNumber(anchor.x, bounds.left, bounds.right),
      y: clampNumber(anchor.y, bounds.top, bounds.bottom),
    };
    if (hasLeaderArrow) {
      return { bounds, leader: [anchor, movePoint({ x, y }, side, -centreToEdge)] };
    }
    return getDistance(anchor, nearest) > maxGapWithoutLeader
      ? { bounds, leader: [anchor, nearest] }
      : { bounds };
  };
  const offset = searchOffsets.find(({ outward, lateral }) =>
    isFree(createCandidate(outward, lateral)),
  );
  return createCandidate(offset?.outward ?? 0, offset?.lateral ?? 0);
}

/** Greedily positions each label clear of `lines`, and of the labels and leaders before it. */
export function positionLabels(
  requests: LabelRequest[],
  lines: Polyline[],
): { labels: PositionedLabel[]; leaders: Polyline[] } {
  const obstacles = lines.flatMap(({ points }) => listSegments(points));
  const labels: PositionedLabel[] = [];
  const leaders: Polyline[] = [];
  const isFree = ({ bounds, leader }: Candidate): boolean =>
    !labels.some(label => overlapsBounds(label.bounds, bounds)) &&
    !labels.some(label => leader && crossesBounds(leader, label.bounds)) &&
    !obstacles.some(segment => crossesBounds(segment, bounds));

  for (const request of requests) {
    const { bounds, leader } = findCandidate(request, isFree);
    labels.push({ text: request.text, bounds });
    if (leader) {
      obstacles.push(leader);
      leaders.push({ style: 'dimension', points: leader });
    }
    if (leader && request.hasLeaderArrow) {
      leaders.push(createArrowhead(request.anchor, getDirection(leader[1], request.anchor)));
    }
  }
  return { labels, leaders };
}
