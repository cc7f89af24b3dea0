import { msg } from '@lingui/core/macro';
import type { Locale } from '../../../../domain/locale';
import { dimensionMessages } from '../dimensionMessages';
import type { FittingViews } from '../drawing/FittingView';
import { closePolygon, directions, getDirection, origin, type Vector } from '../drawing/geometry';
import { formatInches } from '../inches';
import type { ResolvedFitting } from '../resolveFitting';
import { formatLengthLabel, formatSizeLabel } from './labelText';
import { createLengthClamp } from './proportions';

/** The straight section at each end, as a fraction of the length. */
const straightFraction = 0.16;
/** Limits the drawn slope, so that the two sloping edges stay apart. */
const minLengthToShiftRatio = 0.8;

/** The view in the plane of the shift. Air flows to the right from the origin, the inlet's bottom. */
export function buildOffsetViews(fitting: ResolvedFitting, locale: Locale): FittingViews {
  const { t } = locale;
  const { shape, widthIn, heightIn, lengthIn, offsetIn } = fitting;
  const isPlan = fitting.offsetAxis === 'width';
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
  return {
    main: {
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
          text: `${t(dimensionMessages.offset.label)}\n${formatInches(offsetIn, locale)}`,
        },
        {
          start: origin,
          end: outletBottom,
          side: directions.down,
          text: formatLengthLabel(lengthIn, locale),
        },
      ],
    },
  };
}
