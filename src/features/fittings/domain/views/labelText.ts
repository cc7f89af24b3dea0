import type { Fitting } from '../Fitting';
import { formatDuctSize, formatInches } from '../inches';

const maxSingleLineLength = 11;

/** A duct size, broken before the "×" when one line would crowd the part. */
export function formatSizeLabel(
  shape: Fitting['shape'],
  visibleSide: number,
  hiddenSide: number,
): string {
  const text = formatDuctSize(shape, visibleSide, hiddenSide);
  return text.length > maxSingleLineLength ? text.replace(' ×', '\n×') : text;
}

/** "L = 18", or "L = ?" for a missing length. */
export const formatLengthLabel = (inches: number | null, name = 'L'): string =>
  `${name} = ${formatInches(inches)}`;
