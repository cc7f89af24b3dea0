import { labelLeading } from '../../../../domain/Drawing';
import { clampNumber, getDistance } from '../../../../domain/services/math';
import { textWidth } from '../../../../domain/services/textWidth';
import { createArrowhead, type LabelRequest } from './annotations';
import type { Polyline } from './FittingView';
import {
  crossesBounds,
  getDirection,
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

/** A displacement from a label's preferred position, along and across its `side` vector. */
interface SearchOffset {
  outward: number;
  lateral: number;
}

const horizontalPadding = 1.5;
const anchorGap = 3;
/** A label further than this from its anchor is joined to it by a leader. */
const maxGapWithoutLeader = 11;

const searchStep = 4;
const searchStepCount = 30;
const outermostOffset: SearchOffset = { outward: searchStep * searchStepCount, lateral: 0 };
/** Nearest first. */
const searchOffsets: SearchOffset[] = Array.from(
  { length: searchStepCount + 1 },
  (_row, outwardIndex) =>
    Array.from({ length: searchStepCount + 1 }, (_column, lateralIndex) => ({
      outward: outwardIndex * searchStep,
      lateral: (lateralIndex - searchStepCount / 2) * searchStep,
    })),
)
  .flat()
  .sort((a, b) => Math.hypot(a.outward, a.lateral) - Math.hypot(b.outward, b.lateral));

/** Returns a function from a search offset to the label's position at that offset. */
function createCandidateFactory({
  text,
  anchor,
  side,
  leaderLength,
}: LabelRequest): (offset: SearchOffset) => Candidate {
  const textLines = text.split('\n');
  const halfWidth =
    Math.max(...textLines.map(line => textWidth(line, labelFontSize))) / 2 + horizontalPadding;
  const halfHeight = (textLines.length * labelFontSize * labelLeading) / 2;
  const centreToEdge = Math.min(halfWidth / Math.abs(side.x), halfHeight / Math.abs(side.y));
  const preferred = movePoint(anchor, side, centreToEdge + (leaderLength ?? anchorGap));

  return ({ outward, lateral }) => {
    const { x, y } = movePoint(movePoint(preferred, side, outward), getNormal(side), lateral);
    const bounds = {
      left: x - halfWidth,
      top: y - halfHeight,
      right: x + halfWidth,
      bottom: y + halfHeight,
    };
    if (leaderLength) {
      return { bounds, leader: [anchor, movePoint({ x, y }, side, -centreToEdge)] };
    }
    const nearest = {
      x: clampNumber(anchor.x, bounds.left, bounds.right),
      y: clampNumber(anchor.y, bounds.top, bounds.bottom),
    };
    return getDistance(anchor, nearest) > maxGapWithoutLeader
      ? { bounds, leader: [anchor, nearest] }
      : { bounds };
  };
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
    const createCandidate = createCandidateFactory(request);
    const freeOffset = searchOffsets.find(offset => isFree(createCandidate(offset)));
    const { bounds, leader } = createCandidate(freeOffset ?? outermostOffset);
    labels.push({ text: request.text, bounds });
    if (leader) {
      obstacles.push(leader);
      leaders.push({ style: 'dimension', points: leader });
    }
    if (leader && request.leaderLength) {
      leaders.push(createArrowhead(request.anchor, getDirection(leader[1], request.anchor)));
    }
  }
  return { labels, leaders };
}
