import { msg } from '@lingui/core/macro';
import { clampNumber } from '../../../../domain/services/math';
import type { FittingView, FittingViews, LinearDimension } from '../drawing/FittingView';
import { closePolygon, directions, listCorners, sampleArc } from '../drawing/geometry';
import { formatDuctSize, formatLength, type SizeLocale } from '../lengths';
import type { ResolvedFitting } from '../resolveFitting';
import { formatLengthLabel } from './labelText';
import { createLengthClamp } from './proportions';

/** The limits of the drawn lip, as fractions of the face's longer side. */
const minLipFraction = 0.1;
const maxLipFraction = 1;

/** Centred on the origin. */
export function buildFaceView(
  { shape, widthIn, heightIn }: ResolvedFitting,
  width: number,
  height: number,
  locale: SizeLocale,
): FittingView {
  const [left, right, top, bottom] = [-width / 2, width / 2, -height / 2, height / 2];
  const isRound = shape === 'round';
  const widthY = isRound ? 0 : bottom;
  const widthDimension: LinearDimension = {
    start: { x: left, y: widthY },
    end: { x: right, y: widthY },
    side: directions.down,
    clearance: bottom - widthY,
    text: isRound
      ? formatDuctSize(shape, widthIn, heightIn, locale)
      : formatLength(widthIn, locale),
  };
  const heightDimension: LinearDimension = {
    start: { x: left, y: top },
    end: { x: left, y: bottom },
    side: directions.left,
    text: formatLength(heightIn, locale),
  };
  return {
    title: locale.t(msg`FACE`),
    outline: isRound
      ? sampleArc(0, 360, width / 2)
      : closePolygon(listCorners({ left, top, right, bottom })),
    centrelines: [[left, right].map(x => ({ x, y: 0 })), [top, bottom].map(y => ({ x: 0, y }))],
    dimensions: isRound ? [widthDimension] : [widthDimension, heightDimension],
  };
}

export function buildEndCapViews(fitting: ResolvedFitting, locale: SizeLocale): FittingViews {
  const { widthIn, heightIn, lengthIn } = fitting;
  const clampLength = createLengthClamp([widthIn, heightIn]);
  const width = clampLength(widthIn);
  const height = clampLength(heightIn);
  const longerSide = Math.max(width, height);
  const lip = clampNumber(lengthIn ?? 0, minLipFraction * longerSide, maxLipFraction * longerSide);

  const openTop = { x: 0, y: -height / 2 };
  const openBottom = { x: 0, y: height / 2 };
  const closedBottom = { x: lip, y: height / 2 };
  const edgeView: FittingView = {
    title: locale.t(msg`EDGE`),
    outline: [openTop, { x: lip, y: -height / 2 }, closedBottom, openBottom],
    seams: [[openTop, openBottom]],
    centrelines: [],
    airflow: { position: { x: -0.12 * longerSide, y: 0 }, direction: directions.right },
    dimensions: [
      {
        start: openBottom,
        end: closedBottom,
        side: directions.down,
        text: formatLengthLabel(lengthIn, locale, msg`Lip`),
      },
    ],
  };
  return {
    main: buildFaceView(fitting, width, height, locale),
    secondary: { view: edgeView, position: 'right' },
  };
}
