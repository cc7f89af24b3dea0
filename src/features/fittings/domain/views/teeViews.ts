import { msg } from '@lingui/core/macro';
import { clampNumber } from '../../../../domain/services/math';
import type { FittingViews } from '../drawing/FittingView';
import { closePolygon, directions, sampleArc, type Vector } from '../drawing/geometry';
import { formatLength, type SizeLocale } from '../lengths';
import type { ResolvedFitting } from '../resolveFitting';
import { formatLengthLabel, formatSizeLabel } from './labelText';
import { createLengthClamp } from './proportions';

/** The fraction of the run's free length, beside the branch, that lies upstream of the branch. */
function getUpstreamFraction({ offsetIn, outWidthIn }: ResolvedFitting, runLength: number): number {
  const freeLength = runLength - outWidthIn;
  return offsetIn === null || freeLength === 0
    ? 0.5
    : clampNumber((offsetIn - outWidthIn / 2) / freeLength, 0, 1);
}

/** The joint between two cylinders in plan: a V for equal diameters, otherwise a shallower curve. */
function traceSaddle(branchCentre: number, branchDiameter: number, runDiameter: number): Vector[] {
  const diameterRatio = Math.min(1, branchDiameter / runDiameter);
  return [...sampleArc(0, 90, 1), ...sampleArc(90, 90, 1)].map(({ x, y }) => ({
    x: branchCentre + (x * branchDiameter) / 2,
    y: (runDiameter / 2) * (1 - Math.sqrt(1 - (y * diameterRatio) ** 2)),
  }));
}

/** The plan: end 1 is the inlet on the left, end 2 the outlet, and end 3 the branch, upward. */
export function buildTeeViews(fitting: ResolvedFitting, locale: SizeLocale): FittingViews {
  const { t } = locale;
  const { shape, widthIn, heightIn, outWidthIn, outHeightIn, lengthIn, offsetIn } = fitting;
  const nominalLength = lengthIn ?? Math.max(outWidthIn + widthIn, 2 * (offsetIn ?? 0));
  const nominalBranchLength = fitting.branchLengthIn ?? outWidthIn / 2;
  const clampLength = createLengthClamp([widthIn, outWidthIn, nominalLength, nominalBranchLength]);
  const width = clampLength(widthIn);
  const length = clampLength(nominalLength);
  const branchWidth = clampLength(outWidthIn);
  const branchLeft = (length - branchWidth) * getUpstreamFraction(fitting, nominalLength);
  const branchCentre = branchLeft + branchWidth / 2;
  const branchTop = -clampLength(nominalBranchLength);

  const inletTop = { x: 0, y: 0 };
  const inletBottom = { x: 0, y: width };
  const outletTop = { x: length, y: 0 };
  const outletBottom = { x: length, y: width };
  const baseLeft = { x: branchLeft, y: 0 };
  const baseRight = { x: branchLeft + branchWidth, y: 0 };
  const tipLeft = { x: baseLeft.x, y: branchTop };
  const tipRight = { x: baseRight.x, y: branchTop };
  const centreBottom = { x: branchCentre, y: width };

  const runSize = formatSizeLabel(shape, widthIn, heightIn, locale);
  const branchSize = formatSizeLabel(shape, outWidthIn, outHeightIn, locale);
  const offsetText = offsetIn === null ? 'L/2' : formatLength(offsetIn, locale);
  const lengthText = formatLengthLabel(lengthIn, locale);
  const branchLengthText = formatLengthLabel(fitting.branchLengthIn, locale, msg`Branch L`);
  const { left, right, up, down } = directions;
  return {
    main: {
      title: t(msg`PLAN`),
      outline: closePolygon([
        inletTop,
        baseLeft,
        tipLeft,
        tipRight,
        baseRight,
        outletTop,
        outletBottom,
        inletBottom,
      ]),
      seams: [
        shape === 'round' ? traceSaddle(branchCentre, branchWidth, width) : [baseLeft, baseRight],
      ],
      centrelines: [
        [0, length].map(x => ({ x, y: width / 2 })),
        [{ x: branchCentre, y: branchTop }, centreBottom],
      ],
      airflow: { position: { x: 0.16 * length, y: width / 2 }, direction: right },
      dimensions: [
        { start: inletTop, end: inletBottom, side: left, text: `${t(msg`End 1`)}\n${runSize}` },
        { start: outletTop, end: outletBottom, side: right, text: `${t(msg`End 2`)}\n${runSize}` },
        { start: tipLeft, end: tipRight, side: up, text: `${t(msg`End 3`)}\n${branchSize}` },
        { start: baseRight, end: tipRight, side: right, text: branchLengthText },
        { start: inletBottom, end: outletBottom, side: down, text: lengthText, isOuter: true },
        { start: inletBottom, end: centreBottom, side: down, text: offsetText },
      ],
    },
  };
}
