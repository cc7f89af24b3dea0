import type { Locale } from '../../../domain/locale';
import { formatNumericInput } from '../../../domain/services/formatNumericInput';
import type { Fitting } from './Fitting';

/** Rounds a computed length to the parser's six decimals, which removes floating-point error. */
export const roundInches = (inches: number): number => Number(inches.toFixed(6));

export const formatInches = (inches: number | null, locale: Locale): string =>
  inches === null ? '?' : formatNumericInput(roundInches(inches), locale, 'inches');

/** "24 × 12" or "Ø 24". `visibleSide` is the side seen in the view; the two are never sorted. */
export function formatDuctSize(
  shape: Fitting['shape'],
  visibleSide: number | null,
  hiddenSide: number | null,
  locale: Locale,
): string {
  return shape === 'round'
    ? `Ø ${formatInches(visibleSide, locale)}`
    : `${formatInches(visibleSide, locale)} × ${formatInches(hiddenSide, locale)}`;
}
