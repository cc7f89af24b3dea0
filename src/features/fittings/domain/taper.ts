import type { Direction, Fitting } from './Fitting';
import { formatShift, lengthTolerance, type SizeLocale } from './lengths';
import type { ResolvedFitting } from './resolveFitting';

export type Axis = 'width' | 'height';

/** How one dimension changes from the inlet to the outlet. */
export interface Taper {
  axis: Axis;
  inletSize: number;
  outletSize: number;
  alignment: Fitting['horizontalAlignment' | 'verticalAlignment'];
  /** How far [left, right] or [top, bottom] move. Positive is to the right, or down. */
  shifts: [number, number];
}

type MeasuredShift = NonNullable<Fitting['horizontalShift' | 'verticalShift']>;

const measuredShifts: Record<MeasuredShift, { isFirstSide: boolean; sign: number }> = {
  leftSideLeft: { isFirstSide: true, sign: -1 },
  leftSideRight: { isFirstSide: true, sign: 1 },
  rightSideLeft: { isFirstSide: false, sign: -1 },
  rightSideRight: { isFirstSide: false, sign: 1 },
  topUp: { isFirstSide: true, sign: -1 },
  topDown: { isFirstSide: true, sign: 1 },
  bottomUp: { isFirstSide: false, sign: -1 },
  bottomDown: { isFirstSide: false, sign: 1 },
};

/** `reduction` is the inlet size less the outlet size. */
function computeMeasuredShifts(
  measuredShift: MeasuredShift,
  distance: number,
  reduction: number,
): Taper['shifts'] {
  const { isFirstSide, sign } = measuredShifts[measuredShift];
  const shift = sign * distance;
  const exactOpposite = isFirstSide ? shift - reduction : shift + reduction;
  const opposite = Math.abs(exactOpposite) < lengthTolerance ? 0 : exactOpposite;
  return isFirstSide ? [shift, opposite] : [opposite, shift];
}

function computeAlignedShifts(alignment: Taper['alignment'], reduction: number): Taper['shifts'] {
  if (alignment === 'left' || alignment === 'top') {
    return [0, -reduction];
  }
  return alignment === 'right' || alignment === 'bottom'
    ? [reduction, 0]
    : [reduction / 2, -reduction / 2];
}

export function computeTaper(fitting: ResolvedFitting, axis: Axis): Taper {
  const [inletSize, outletSize, alignment, measuredShift, distance] =
    axis === 'width'
      ? [
          fitting.widthIn,
          fitting.outWidthIn,
          fitting.horizontalAlignment,
          fitting.horizontalShift,
          fitting.horizontalShiftIn,
        ]
      : [
          fitting.heightIn,
          fitting.outHeightIn,
          fitting.verticalAlignment,
          fitting.verticalShift,
          fitting.verticalShiftIn,
        ];
  const reduction = inletSize - outletSize;
  const shifts =
    alignment === 'measured' && measuredShift
      ? computeMeasuredShifts(measuredShift, distance ?? 0, reduction)
      : computeAlignedShifts(alignment, reduction);
  return { axis, inletSize, outletSize, alignment, shifts };
}

/** How far the outlet's centre is from the inlet's. */
export const getCentreShift = ({ shifts }: Taper): number => (shifts[0] + shifts[1]) / 2;

const axisDirections: Record<Axis, [negative: Direction, positive: Direction]> = {
  width: ['left', 'right'],
  height: ['up', 'down'],
};

/** "4 right", "8 up" or "0". */
export function formatSideShift(shift: number, axis: Axis, locale: SizeLocale): string {
  const direction = shift === 0 ? null : axisDirections[axis][shift < 0 ? 0 : 1];
  return formatShift(Math.abs(shift), direction, locale);
}

export function getOffsetAxis({ offsetDirection, offsetAxis }: ResolvedFitting): Axis {
  if (!offsetDirection) {
    return offsetAxis;
  }
  return axisDirections.width.includes(offsetDirection) ? 'width' : 'height';
}
