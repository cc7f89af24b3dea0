import type { Drawing } from '../../../../domain/Drawing';
import { scaleToFit, type Extent } from '../../../../domain/Scene';
import { createFitting, type Fitting, type FittingType } from '../Fitting';
import { validateFitting } from '../fittingValidation';
import type { SizeLocale } from '../lengths';
import { buildFittingViews } from '../views/buildFittingViews';
import type { FittingViews } from './FittingView';
import { getBounds, type Bounds } from './geometry';
import { measureRendering, renderPart, renderViews, type Rendering } from './renderViews';
import { toDrawing, type DrawingColours } from './toDrawing';

const printColours: DrawingColours = {
  foreground: '#0F172A',
  annotation: '#334155',
  airflow: '#1E3A8A',
};

export const standardFrame: Extent = { width: 300, height: 230 };
/** For a short viewport: the part is smaller, so that the text stays legible. */
export const compactFrame: Extent = { width: 360, height: 175 };
const frameMargin = 2;
/** The largest that the outlines of all views together are drawn. */
const maxPartExtent: Extent = { width: 190, height: 160 };
const shrinkFactor = 0.93;
const maxShrinkCount = 14;

const toExtent = ({ left, top, right, bottom }: Bounds): Extent => ({
  width: right - left,
  height: bottom - top,
});

/** The extent of the views' outlines set edge to edge, in model units. */
function measureOutlines({ main, secondary }: FittingViews): Extent {
  const first = toExtent(getBounds(main.outline));
  if (!secondary) {
    return first;
  }
  const second = toExtent(getBounds(secondary.view.outline));
  return secondary.position === 'below'
    ? { width: Math.max(first.width, second.width), height: first.height + second.height }
    : { width: first.width + second.width, height: Math.max(first.height, second.height) };
}

/** Over 1 if `rendering` is larger than the frame's content area. */
const getOverflowRatio = (rendering: Rendering, { width, height }: Extent): number =>
  1 /
  scaleToFit(toExtent(measureRendering(rendering)), {
    width: width - 2 * frameMargin,
    height: height - 2 * frameMargin,
  });

/** Annotations have a fixed size, so the part shrinks stepwise until both fit the frame. */
function renderToFit(views: FittingViews, frame: Extent): Rendering {
  const maxScale = scaleToFit(measureOutlines(views), maxPartExtent);
  let rendering = renderViews(views, maxScale);
  for (let count = 1; count <= maxShrinkCount && getOverflowRatio(rendering, frame) > 1; count++) {
    rendering = renderViews(views, maxScale * shrinkFactor ** count);
  }
  return rendering;
}

/** The dimensioned drawing, or `undefined` if the fitting has a validation error. */
export function drawFitting(
  fitting: Fitting,
  locale: SizeLocale,
  {
    colours = printColours,
    frame = standardFrame,
  }: { colours?: DrawingColours; frame?: Extent } = {},
): Drawing | undefined {
  if (validateFitting(fitting).length > 0) {
    return undefined;
  }
  const rendering = renderToFit(buildFittingViews(fitting, locale), frame);
  // If long labels overflow at the smallest part size, the frame grows and the text appears smaller.
  const growth = Math.max(1, getOverflowRatio(rendering, frame));
  const grownFrame = { width: frame.width * growth, height: frame.height * growth };
  return toDrawing(rendering, grownFrame, colours);
}

const iconFrame: Extent = { width: 56, height: 48 };
const iconPartExtent: Extent = { width: 50, height: 42 };
const iconProportions: Record<FittingType, Partial<Fitting>> = {
  rectangularElbow: { radiusIn: 8 },
  roundElbow: { radiusIn: 16 },
  transition: { outWidthIn: 6, lengthIn: 13, horizontalAlignment: 'right' },
  offset: { offsetIn: 9, lengthIn: 28 },
  reducer: { outWidthIn: 7, lengthIn: 18 },
  endCap: { lengthIn: 4 },
  tee: { lengthIn: 32, branchLengthIn: 11 },
  straightDuct: { lengthIn: 28 },
  roundPipe: { lengthIn: 34, seam: 'spiral' },
  squareToRound: { outWidthIn: 7, lengthIn: 13, collarIn: 3 },
  shoeTap: { lengthIn: 12, leadIn: 6, flangeIn: 2 },
  plenum: { lengthIn: 15, cappedEnd: 'outlet' },
  drainPan: { widthIn: 18, drainSide: 'front', drainOffsetIn: 4 },
};

/** A type's outline at typical proportions, without annotations. */
export function drawTypeIcon(type: FittingType, colour: string, locale: SizeLocale): Drawing {
  const fitting = createFitting(type, { widthIn: 12, heightIn: 12, ...iconProportions[type] });
  const { main, secondary } = buildFittingViews(fitting, locale);
  // An end cap's face is a plain rectangle; the open channel of its edge view identifies it.
  const view = type === 'endCap' && secondary ? { ...secondary.view, seams: [] } : main;
  const lines = renderPart(view, scaleToFit(measureOutlines({ main: view }), iconPartExtent));
  const colours = { foreground: colour, annotation: colour, airflow: colour };
  return toDrawing({ lines, labels: [], titles: [] }, iconFrame, colours);
}
