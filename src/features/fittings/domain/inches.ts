import { inchText } from '../../../domain/services/numbers';
import type { Fitting } from './Fitting';

/** Rounds a computed length to the parser's six decimals, which removes floating-point error. */
export const roundInches = (inches: number): number => Number(inches.toFixed(6));

export const formatInches = (inches: number | null): string =>
  inches === null ? '?' : inchText(roundInches(inches));

/** "24 × 12" or "Ø 24". `visibleSide` is the side seen in the view; the two are never sorted. */
export function formatDuctSize(
  shape: Fitting['shape'],
  visibleSide: number | null,
  hiddenSide: number | null,
): string {
  return shape === 'round'
    ? `Ø ${formatInches(visibleSide)}`
    : `${formatInches(visibleSide)} × ${formatInches(hiddenSide)}`;
}
