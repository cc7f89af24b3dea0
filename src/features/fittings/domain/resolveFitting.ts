import { getNumericValue } from '../../../domain/entities/NumericInput';
import { getOutletShape, inchKeys, type DimensionKey, type Fitting } from './Fitting';
import { roundInches } from './lengths';

type DefaultedKey =
  | 'widthIn'
  | 'heightIn'
  | 'outWidthIn'
  | 'outHeightIn'
  | 'angleDeg'
  | 'radiusIn'
  | 'leadIn'
  | 'drainOffsetIn';

/** A fitting with numeric dimensions and defaults applied. `null` is a length that was not given. */
export type ResolvedFitting = Omit<Fitting, DimensionKey> &
  Record<DefaultedKey, number> &
  Record<Exclude<DimensionKey, DefaultedKey>, number | null>;

export const minDefaultLeadIn = 4;

/** The length of the pan's side that holds the drain. */
export const getDrainSideLength = ({
  drainSide,
  widthIn,
  heightIn,
}: Pick<ResolvedFitting, 'drainSide' | 'widthIn' | 'heightIn'>): number =>
  drainSide === 'left' || drainSide === 'right' ? heightIn : widthIn;

/** Expects the required fields to be filled. A blank dimension with no default resolves to 0. */
export function resolveFitting(fitting: Fitting): ResolvedFitting {
  const entered = Object.fromEntries(
    inchKeys.map(key => [key, getNumericValue(fitting[key])]),
  ) as Record<(typeof inchKeys)[number], number | null>;
  const isRound = fitting.shape === 'round';
  const widthIn = entered.widthIn ?? 0;
  const heightIn = isRound ? widthIn : (entered.heightIn ?? 0);
  const outWidthIn = entered.outWidthIn ?? widthIn;
  const { lengthIn } = entered;
  const { drainSide } = fitting;

  return {
    ...fitting,
    ...entered,
    widthIn,
    heightIn,
    outWidthIn,
    outHeightIn:
      getOutletShape(fitting) === 'round' ? outWidthIn : (entered.outHeightIn ?? heightIn),
    angleDeg: getNumericValue(fitting.angleDeg) ?? 0,
    radiusIn: entered.radiusIn ?? (isRound ? 1.5 * widthIn : widthIn),
    offsetIn: entered.offsetIn ?? (lengthIn === null ? null : roundInches(lengthIn / 2)),
    leadIn: entered.leadIn ?? Math.max(minDefaultLeadIn, widthIn / 4),
    drainOffsetIn:
      entered.drainOffsetIn ?? getDrainSideLength({ drainSide, widthIn, heightIn }) / 2,
  };
}
