import { getNumericValue } from '../../../domain/entities/NumericInput';
import type { DimensionKey, Fitting } from './Fitting';
import { roundInches } from './inches';

type NullableKey = 'lengthIn' | 'offsetIn' | 'inletLegIn' | 'outletLegIn' | 'branchLengthIn';

/** A fitting with numeric dimensions and defaults applied. `null` is a length that was not given. */
export type ResolvedFitting = Omit<Fitting, DimensionKey> &
  Record<Exclude<DimensionKey, NullableKey>, number> &
  Record<NullableKey, number | null>;

/** Expects the required fields to be filled. A blank dimension with no default resolves to 0. */
export function resolveFitting(fitting: Fitting): ResolvedFitting {
  const isRound = fitting.shape === 'round';
  const widthIn = getNumericValue(fitting.widthIn) ?? 0;
  const heightIn = isRound ? widthIn : (getNumericValue(fitting.heightIn) ?? 0);
  const outWidthIn = getNumericValue(fitting.outWidthIn) ?? widthIn;
  const lengthIn = getNumericValue(fitting.lengthIn);
  return {
    ...fitting,
    widthIn,
    heightIn,
    outWidthIn,
    outHeightIn: isRound ? outWidthIn : (getNumericValue(fitting.outHeightIn) ?? heightIn),
    lengthIn,
    angleDeg: getNumericValue(fitting.angleDeg) ?? 0,
    radiusIn: getNumericValue(fitting.radiusIn) ?? (isRound ? 1.5 * widthIn : widthIn),
    offsetIn:
      getNumericValue(fitting.offsetIn) ?? (lengthIn === null ? null : roundInches(lengthIn / 2)),
    inletLegIn: getNumericValue(fitting.inletLegIn),
    outletLegIn: getNumericValue(fitting.outletLegIn),
    branchLengthIn: getNumericValue(fitting.branchLengthIn),
  };
}

export type Alignment = Fitting['horizontalAlignment' | 'verticalAlignment'];

/**
 * The distance that each side moves between two end sizes, as [left, right] or [top, bottom].
 * Both are magnitudes, whether the duct narrows or widens.
 */
export function computeSteps(
  inletSize: number,
  outletSize: number,
  alignment: Alignment,
): [number, number] {
  const difference = Math.abs(inletSize - outletSize);
  if (alignment === 'centred') {
    return [difference / 2, difference / 2];
  }
  return alignment === 'left' || alignment === 'top' ? [0, difference] : [difference, 0];
}
