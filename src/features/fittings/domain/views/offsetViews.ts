import { msg } from '@lingui/core/macro';
import { dimensionMessages } from '../dimensionMessages';
import type { FittingViews } from '../drawing/FittingView';
import { closePolygon, directions, getDirection, origin, type Vector } from '../drawing/geometry';
import { mirrorView } from '../drawing/mirrorView';
import { formatShift, type SizeLocale } from '../lengths';
import type { ResolvedFitting } from '../resolveFitting';
import { getOffsetAxis } from '../taper';
import { formatLengthLabel, formatSizeLabel } from './labelText';
import { createLengthClamp } from './proportions';

/** The straight section at each end, as a fraction of the length. */
const straightFraction = 0.16;
/** Limits the drawn slope, so that the two sloping edges stay apart. */
const minLengthToShiftRatio = 0.8;

/** The view in the plane of the shift. Air flows to the right, so left is upward in a plan. */
export function buildOffsetViews(fitting: ResolvedFitting, locale: SizeLocale): FittingViews {
  const { t } = locale;
  const { shape, widthIn, heightIn, lengthIn, offsetIn, offsetDirection } = fitting;
  const isPlan = getOffsetAxis(fitting) === 'width';
  const [visibleSide, hiddenSide] = isPlan ? [widthIn, heightIn] : [heightIn, widthIn];
  const nominalOffset = offsetIn ?? 0;
  const nominalLength = lengthIn ?? visibleSide + nominalOffset;
  const clampLength = createLengthClamp([visibleSide, nominalOffset, nominalLength]);
  const size = clampLength(visibleSide);
  const shift = clampLength(nominalOffset);
  const length = Math.max(clampLength(nominalLength), minLengthToShiftRatio * shift);

  const firstBend = { x: straightFraction * length, y: 0 };
  const secondBend = { x: length - firstBend.x, y: -shift };
  const outletBottom = { x: length, y: -shift };
  const traceEdge = (height: number): Vector[] =>
    [origin, firstBend, secondBend, outletBottom].map(({ x, y }) => ({ x, y: y - height }));
  const sizeText = formatSizeLabel(shape, visibleSide, hiddenSide, locale);
  const risingView = {
    title: isPlan ? t(msg`PLAN`) : t(msg`ELEVATION`),
    outline: closePolygon([...traceEdge(0), ...traceEdge(size).reverse()]),
    centrelines: [traceEdge(size / 2)],
    airflow: {
      position: { x: length / 2, y: -(shift + size) / 2 },
      direction: getDirection(firstBend, secondBend),
    },
    dimensions: [
      { start: origin, end: { x: 0, y: -size }, side: directions.left, text: sizeText },
      {
        start: outletBottom,
        end: { x: length, y: -shift - size },
        side: directions.right,
        text: sizeText,
      },
      {
        start: firstBend,
        end: outletBottom,
        side: directions.right,
        text: `${t(dimensionMessages.offset.label)}\n${formatShift(offsetIn, offsetDirection, locale)}`,
      },
      {
        start: origin,
        end: outletBottom,
        side: directions.down,
        text: formatLengthLabel(lengthIn, locale),
      },
    ],
  };
  const isFalling = offsetDirection === 'right' || offsetDirection === 'down';
  return { main: isFalling ? mirrorView(risingView, 'y') : risingView };
}
