import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Locale, Message } from '../../../domain/locale';
import { formatNumericInput } from '../../../domain/services/formatNumericInput';
import type { LengthUnit } from '../../../domain/services/lengthUnits';
import type { Direction, DuctShape } from './Fitting';

/** A locale, with the unit in which one order's sizes are shown. */
export interface SizeLocale extends Locale {
  lengthUnit: LengthUnit;
}

/** A `Message` that may name a size. */
export type SizeMessage = MessageDescriptor | ((locale: SizeLocale) => MessageDescriptor);

export const bindLengthUnit = (message: SizeMessage, lengthUnit: LengthUnit): Message =>
  typeof message === 'function' ? locale => message({ ...locale, lengthUnit }) : message;

/** In inches. Lengths closer than this differ only by the rounding of a conversion. */
export const lengthTolerance = 0.00015;

/** Rounds a computed length to the parser's six decimals, which removes floating-point error. */
export const roundInches = (inches: number): number => Number(inches.toFixed(6));

export const formatLength = (inches: number | null, locale: SizeLocale): string =>
  inches === null ? '?' : formatNumericInput(roundInches(inches), locale, locale.lengthUnit);

/** "24 × 12" or "Ø 24". `visibleSide` is the side seen in the view; the two are never sorted. */
export function formatDuctSize(
  shape: DuctShape,
  visibleSide: number | null,
  hiddenSide: number | null,
  locale: SizeLocale,
): string {
  return shape === 'round'
    ? `Ø ${formatLength(visibleSide, locale)}`
    : `${formatLength(visibleSide, locale)} × ${formatLength(hiddenSide, locale)}`;
}

const shiftMessages: Record<Direction, (distance: string) => Message> = {
  left: distance => msg`${distance} left`,
  right: distance => msg`${distance} right`,
  up: distance => msg`${distance} up`,
  down: distance => msg`${distance} down`,
};

/** "6 down", or "6" if `direction` is not stated. */
export function formatShift(
  inches: number | null,
  direction: Direction | null,
  locale: SizeLocale,
): string {
  const distance = formatLength(inches, locale);
  return direction ? locale.t(shiftMessages[direction](distance)) : distance;
}
