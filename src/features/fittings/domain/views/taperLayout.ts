import type { ResolvedFitting } from '../resolveFitting';
import { computeTaper, type Taper } from '../taper';
import { createLengthClamp } from './proportions';

/** The smaller end is drawn at most this fraction of the larger, so that a small step is visible. */
const maxEndRatio = 0.86;
/** The least distance between two edges of a measured taper, as a fraction of its drawn span. */
const minGapFraction = 0.12;

/** One projection in model units. The inlet runs from y = 0 to `inletSize`. */
export interface TaperLayout {
  length: number;
  inletSize: number;
  outletTop: number;
  outletSize: number;
}

/** The positions of the inlet's two edges, and then of the outlet's. */
const listEdges = ({ inletSize, shifts }: Taper): [number, number, number, number] => [
  0,
  inletSize,
  shifts[0],
  inletSize + shifts[1],
];

const measureSpan = (taper: Taper): number =>
  Math.max(...listEdges(taper)) - Math.min(...listEdges(taper));

type EndLayout = Omit<TaperLayout, 'length'>;

/** Keeps the order of the four edges, so that each side is drawn moving the way that it does. */
function layOutMeasuredEnds(taper: Taper, clampLength: (length: number) => number): EndLayout {
  const edges = listEdges(taper);
  const sortedEdges = [...new Set(edges)].sort((a, b) => a - b);
  const minGap = minGapFraction * clampLength(measureSpan(taper));
  const gaps = sortedEdges
    .slice(1)
    .map((edge, index) => Math.max(minGap, clampLength(edge - (sortedEdges[index] ?? 0))));
  const getPosition = (edge: number): number =>
    gaps.slice(0, sortedEdges.indexOf(edge)).reduce((sum, gap) => sum + gap, 0);
  const [inletTop, inletBottom, outletTop, outletBottom] = edges;

  return {
    inletSize: getPosition(inletBottom) - getPosition(inletTop),
    outletTop: getPosition(outletTop) - getPosition(inletTop),
    outletSize: getPosition(outletBottom) - getPosition(outletTop),
  };
}

function layOutAlignedEnds(taper: Taper, clampLength: (length: number) => number): EndLayout {
  const getEndSize = (size: number, oppositeSize: number): number =>
    size < oppositeSize
      ? Math.min(clampLength(size), maxEndRatio * clampLength(oppositeSize))
      : clampLength(size);
  const inletSize = getEndSize(taper.inletSize, taper.outletSize);
  const outletSize = getEndSize(taper.outletSize, taper.inletSize);
  const upperStepFraction =
    taper.shifts[0] && taper.shifts[0] / (taper.inletSize - taper.outletSize);
  return { inletSize, outletSize, outletTop: upperStepFraction * (inletSize - outletSize) };
}

/** All projections of one fitting get the same `length`. */
export function layOutTaper(fitting: ResolvedFitting, taper: Taper): TaperLayout {
  const { widthIn, heightIn, outWidthIn, outHeightIn, lengthIn } = fitting;
  const spans = [computeTaper(fitting, 'width'), computeTaper(fitting, 'height')].map(measureSpan);
  const nominalLength = lengthIn ?? Math.max(...spans);
  const clampLength = createLengthClamp([
    widthIn,
    heightIn,
    outWidthIn,
    outHeightIn,
    ...spans,
    nominalLength,
  ]);
  const layOutEnds = taper.alignment === 'measured' ? layOutMeasuredEnds : layOutAlignedEnds;
  return { length: clampLength(nominalLength), ...layOutEnds(taper, clampLength) };
}
