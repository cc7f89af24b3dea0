import { msg } from '@lingui/core/macro';
import { clampNumber } from '../../../../domain/services/math';
import type { FittingViews } from '../drawing/FittingView';
import { directions, fromPolar } from '../drawing/geometry';
import { formatLength, type SizeLocale } from '../lengths';
import type { ResolvedFitting } from '../resolveFitting';
import { formatLengthLabel, formatSizeLabel } from './labelText';
import { createLengthClamp } from './proportions';

/** The side. The main duct runs to the right under y = 0, and the lead-in faces upstream. */
export function buildShoeTapViews(fitting: ResolvedFitting, locale: SizeLocale): FittingViews {
  const { t } = locale;
  const { shape, widthIn, heightIn, lengthIn, leadIn, flangeIn } = fitting;
  const nominalHeight = lengthIn ?? leadIn + widthIn / 2;
  const clampLength = createLengthClamp([widthIn, leadIn, nominalHeight]);
  const width = clampLength(widthIn);
  const lead = clampLength(leadIn);
  const height = clampLength(nominalHeight);
  const extent = Math.max(lead + width, height);
  const flange = flangeIn === null ? 0 : clampNumber(flangeIn, 0.08 * extent, 0.25 * extent);
  const mainAxisY = 0.2 * extent;

  const toe = { x: -lead, y: 0 };
  const heel = { x: width, y: 0 };
  const topLeft = { x: 0, y: -height };
  const topRight = { x: width, y: -height };
  const flangeNote = {
    target: { x: -lead - flange / 2, y: 0 },
    side: fromPolar(1, 115),
    clearance: mainAxisY / 2,
    text: formatLengthLabel(flangeIn, locale, msg`Flange`),
  };

  return {
    main: {
      title: t(msg`SIDE`),
      outline: [
        { x: -lead - flange, y: 0 },
        toe,
        { x: 0, y: -Math.min(lead, height) },
        topLeft,
        topRight,
        heel,
        { x: width + flange, y: 0 },
      ],
      seams: [[toe, heel]],
      centrelines: [
        [-lead, width + flange].map(x => ({ x, y: mainAxisY })),
        [mainAxisY, -height].map(y => ({ x: width / 2, y })),
      ],
      airflow: { position: { x: 0, y: mainAxisY }, direction: directions.right },
      dimensions: [
        {
          start: topLeft,
          end: topRight,
          side: directions.up,
          text: formatSizeLabel(shape, widthIn, heightIn, locale),
        },
        {
          start: toe,
          end: topLeft,
          side: directions.up,
          text: `${t(msg`Lead-in`)}\n${formatLength(leadIn, locale)}`,
        },
        {
          start: { x: width + flange, y: 0 },
          end: topRight,
          side: directions.right,
          text: formatLengthLabel(lengthIn, locale, msg`Height`),
        },
      ],
      leaderNotes: flangeIn === null ? [] : [flangeNote],
    },
  };
}
