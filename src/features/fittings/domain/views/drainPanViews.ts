import { msg } from '@lingui/core/macro';
import { clampNumber } from '../../../../domain/services/math';
import type { FittingView, FittingViews } from '../drawing/FittingView';
import {
  closePolygon,
  directions,
  getDirection,
  listCorners,
  movePoint,
  type Vector,
} from '../drawing/geometry';
import { formatDuctSize, formatLength, type SizeLocale } from '../lengths';
import { getDrainSideLength, type ResolvedFitting } from '../resolveFitting';
import { formatLengthLabel } from './labelText';
import { createLengthClamp } from './proportions';

const { left, right, up, down } = directions;

/** The drain and the hem are symbols of this size, as a fraction of the pan's longer side. */
const symbolFraction = 0.06;

type DrainDetail = Pick<FittingView, 'seams' | 'dimensions' | 'leaderNotes'>;

function buildDrainDetail(
  fitting: ResolvedFitting,
  width: number,
  length: number,
  locale: SizeLocale,
): DrainDetail {
  const { drainSide, drainSizeIn, drainOffsetIn } = fitting;
  if (!drainSide) {
    return { dimensions: [] };
  }
  const { corner, along, outward, span } = {
    front: { corner: { x: 0, y: length }, along: right, outward: down, span: width },
    back: { corner: { x: 0, y: 0 }, along: right, outward: up, span: width },
    left: { corner: { x: 0, y: length }, along: up, outward: left, span: length },
    right: { corner: { x: width, y: length }, along: up, outward: right, span: length },
  }[drainSide];
  const size = symbolFraction * Math.max(width, length);
  const distance = clampNumber(
    (span * drainOffsetIn) / getDrainSideLength(fitting),
    size,
    span - size,
  );
  const centre = movePoint(corner, along, distance);
  const getStubPoint = (across: number, out: number): Vector =>
    movePoint(movePoint(centre, along, across * size), outward, out * size);

  return {
    seams: [
      [getStubPoint(-0.5, 0), getStubPoint(-0.5, 1), getStubPoint(0.5, 1), getStubPoint(0.5, 0)],
    ],
    dimensions: [
      {
        start: corner,
        end: getStubPoint(0, 1),
        side: outward,
        text: formatLength(drainOffsetIn, locale),
      },
    ],
    leaderNotes: [
      {
        target: getStubPoint(0.5, 1),
        side: getDirection(centre, getStubPoint(1, 0.6)),
        text: `${locale.t(msg`Drain`)} ${formatDuctSize('round', drainSizeIn, null, locale)}`,
      },
    ],
  };
}

/** The front is the lower edge. Each overall dimension is on a side without the drain. */
function buildPlan(
  fitting: ResolvedFitting,
  width: number,
  length: number,
  locale: SizeLocale,
): FittingView {
  const drain = buildDrainDetail(fitting, width, length, locale);
  const [y, widthSide] = fitting.drainSide === 'back' ? [length, down] : [0, up];
  const [x, lengthSide] = fitting.drainSide === 'left' ? [width, right] : [0, left];

  return {
    ...drain,
    title: locale.t(msg`PLAN`),
    outline: closePolygon(listCorners({ left: 0, top: 0, right: width, bottom: length })),
    centrelines: [],
    dimensions: [
      {
        start: { x: 0, y },
        end: { x: width, y },
        side: widthSide,
        text: formatLength(fitting.widthIn, locale),
      },
      {
        start: { x, y: 0 },
        end: { x, y: length },
        side: lengthSide,
        text: formatLength(fitting.heightIn, locale),
      },
      ...drain.dimensions,
    ],
  };
}

export function buildDrainPanViews(fitting: ResolvedFitting, locale: SizeLocale): FittingViews {
  const { widthIn, heightIn, lengthIn: depthIn, hemIn } = fitting;
  const clampLength = createLengthClamp([widthIn, heightIn]);
  const width = clampLength(widthIn);
  const length = clampLength(heightIn);
  const longerSide = Math.max(width, length);
  const depth = clampNumber(depthIn ?? 0, 0.1 * longerSide, 0.3 * longerSide);
  const hem = symbolFraction * longerSide;
  const traceHem = (x: number, outward: number): Vector[] => [
    { x, y: 0 },
    { x: x + (outward * hem) / 2, y: 0 },
    { x: x + (outward * hem) / 2, y: hem },
  ];
  const hemNote = {
    target: { x: -hem / 2, y: hem / 2 },
    side: left,
    text: formatLengthLabel(hemIn, locale, msg`Hem`),
  };
  const rightTop = { x: width, y: 0 };
  const rightBottom = { x: width, y: depth };

  const edgeView: FittingView = {
    title: locale.t(msg`FRONT EDGE`),
    outline: [{ x: 0, y: 0 }, { x: 0, y: depth }, rightBottom, rightTop],
    seams: [
      [{ x: 0, y: 0 }, rightTop],
      ...(hemIn === null ? [] : [traceHem(0, -1), traceHem(width, 1)]),
    ],
    centrelines: [],
    dimensions: [
      {
        start: rightTop,
        end: rightBottom,
        side: right,
        text: formatLengthLabel(depthIn, locale, msg`Depth`),
      },
    ],
    leaderNotes: hemIn === null ? [] : [hemNote],
  };
  return {
    main: buildPlan(fitting, width, length, locale),
    secondary: { view: edgeView, position: 'below' },
  };
}
