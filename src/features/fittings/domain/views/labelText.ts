import { msg } from '@lingui/core/macro';
import type { Locale, Message } from '../../../../domain/locale';
import type { Fitting } from '../Fitting';
import { formatDuctSize, formatInches } from '../inches';

const maxSingleLineLength = 11;
const lengthSymbol = msg({ message: 'L', context: 'length on a drawing' });

/** A duct size, broken before the "×" when one line would crowd the part. */
export function formatSizeLabel(
  shape: Fitting['shape'],
  visibleSide: number,
  hiddenSide: number,
  locale: Locale,
): string {
  const text = formatDuctSize(shape, visibleSide, hiddenSide, locale);
  return text.length > maxSingleLineLength ? text.replace(' ×', '\n×') : text;
}

/** "L = 18", or "L = ?" for a missing length. */
export const formatLengthLabel = (
  inches: number | null,
  locale: Locale,
  name: Message = lengthSymbol,
): string => `${locale.t(name)} = ${formatInches(inches, locale)}`;

/** `name` over "R 12". */
export function formatRadiusLabel(name: Message, inches: number, locale: Locale): string {
  const radius = formatInches(inches, locale);
  return [name, msg`R ${radius}`].map(locale.t).join('\n');
}
