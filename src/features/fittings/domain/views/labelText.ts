import { msg } from '@lingui/core/macro';
import type { Message } from '../../../../domain/locale';
import type { Fitting } from '../Fitting';
import { formatDuctSize, formatLength, type SizeLocale } from '../lengths';

const maxSingleLineLength = 11;
const lengthSymbol = msg({ message: 'L', context: 'length on a drawing' });

/** A duct size, broken before the "×" when one line would crowd the part. */
export function formatSizeLabel(
  shape: Fitting['shape'],
  visibleSide: number,
  hiddenSide: number,
  locale: SizeLocale,
): string {
  const text = formatDuctSize(shape, visibleSide, hiddenSide, locale);
  return text.length > maxSingleLineLength ? text.replace(' ×', '\n×') : text;
}

/** "L = 18", or "L = ?" for a missing length. */
export const formatLengthLabel = (
  inches: number | null,
  locale: SizeLocale,
  name: Message = lengthSymbol,
): string => `${locale.t(name)} = ${formatLength(inches, locale)}`;

/** `name` over "R 12". */
export function formatRadiusLabel(name: Message, inches: number, locale: SizeLocale): string {
  const radius = formatLength(inches, locale);
  return [name, msg`R ${radius}`].map(locale.t).join('\n');
}
