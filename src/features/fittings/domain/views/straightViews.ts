import { msg } from '@lingui/core/macro';
import type { FittingViews } from '../drawing/FittingView';
import { closePolygon, directions, listCorners, type Vector } from '../drawing/geometry';
import { isCapped } from '../Fitting';
import type { SizeLocale } from '../lengths';
import type { ResolvedFitting } from '../resolveFitting';
import { buildFaceView } from './endCapViews';
import { formatLengthLabel, formatSizeLabel } from './labelText';
import { createLengthClamp } from './proportions';

const spiralTurnCount = 6;
/** A cap is drawn as a second line, this fraction of the length from its end. */
const capFraction = 0.07;

function tracePipeSeam({ seam }: ResolvedFitting, length: number, radius: number): Vector[][] {
  if (seam === 'snapLock') {
    return [[0, length].map(x => ({ x, y: -0.6 * radius }))];
  }
  const pitch = length / spiralTurnCount;
  return Array.from({ length: seam === 'spiral' ? spiralTurnCount : 0 }, (_, index) => [
    { x: (index + 0.25) * pitch, y: radius },
    { x: (index + 0.75) * pitch, y: -radius },
  ]);
}

/** Straight duct, round pipe and plenum: the side, with the inlet on the left, and the end. */
export function buildStraightViews(fitting: ResolvedFitting, locale: SizeLocale): FittingViews {
  const { t } = locale;
  const { shape, widthIn, heightIn, lengthIn } = fitting;
  const nominalLength = lengthIn ?? 2 * Math.max(widthIn, heightIn);
  const clampLength = createLengthClamp([widthIn, heightIn, nominalLength]);
  const height = clampLength(heightIn);
  const length = clampLength(nominalLength);
  const [top, bottom] = [-height / 2, height / 2];
  const caps = [
    ...(isCapped(fitting, 'inlet') ? [{ x: 0, outward: -1 }] : []),
    ...(isCapped(fitting, 'outlet') ? [{ x: length, outward: 1 }] : []),
  ];
  const endView = buildFaceView(fitting, clampLength(widthIn), height, locale);

  return {
    main: {
      title: t(msg`SIDE`),
      outline: closePolygon(listCorners({ left: 0, top, right: length, bottom })),
      seams: [
        ...tracePipeSeam(fitting, length, height / 2),
        ...caps.map(({ x, outward }) =>
          [top, bottom].map(y => ({ x: x - outward * capFraction * length, y })),
        ),
      ],
      centrelines: [[0, length].map(x => ({ x, y: 0 }))],
      airflow: { position: { x: length / 2, y: 0 }, direction: directions.right },
      dimensions: [
        {
          start: { x: 0, y: top },
          end: { x: 0, y: bottom },
          side: directions.left,
          text: formatSizeLabel(shape, heightIn, widthIn, locale),
        },
        {
          start: { x: 0, y: bottom },
          end: { x: length, y: bottom },
          side: directions.down,
          text: formatLengthLabel(lengthIn, locale),
        },
      ],
      leaderNotes: caps.map(({ x, outward }) => ({
        target: { x: x - (outward * capFraction * length) / 2, y: top },
        side: directions.up,
        text: t(msg`Capped`),
      })),
    },
    secondary: { view: { ...endView, title: t(msg`END`) }, position: 'right' },
  };
}
