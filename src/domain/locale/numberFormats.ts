import Big from 'big.js';
import type { Locale } from './Locale';
import { noBreakSpace } from './RegionFormat';

export interface DecimalFormatOptions {
  minimumFractionDigits?: number;
  useGrouping?: boolean;
}

/** Formats `value` with all of its decimals. It never rounds. */
export function formatDecimal(
  value: Big | number,
  { region }: Locale,
  { minimumFractionDigits = 0, useGrouping = true }: DecimalFormatOptions = {},
): string {
  const [integerDigits = '', fractionDigits = ''] = new Big(value).toFixed().split('.');
  const integerPart = useGrouping
    ? integerDigits.replace(/\B(?=(\d{3})+$)/g, region.groupingSeparator)
    : integerDigits;
  const fractionPart = fractionDigits.padEnd(minimumFractionDigits, '0');
  return fractionPart ? integerPart + region.decimalSeparator + fractionPart : integerPart;
}

/** Rounds `value` half up to an integer, and groups its digits. */
export function formatInteger(value: Big | number, locale: Locale): string {
  return formatDecimal(new Big(value).round(0, Big.roundHalfUp), locale);
}

/** `percentage` is out of 100: "13%" or "9,975 %". */
export function formatPercentage(percentage: Big | number, locale: Locale): string {
  const space = locale.region.currencyPosition === 'suffix' ? noBreakSpace : '';
  return `${formatDecimal(percentage, locale)}${space}%`;
}

/** "$1,250.00", "1 250,00 $" or "-CHF 0.01". A rate keeps any decimals past the cents. */
export function formatMoney(amount: Big | number, currencySymbol: string, locale: Locale): string {
  const value = new Big(amount);
  const sign = value.lt(0) ? '-' : '';
  const digits = formatDecimal(value.abs(), locale, { minimumFractionDigits: 2 });
  if (!currencySymbol) {
    return sign + digits;
  }
  if (locale.region.currencyPosition === 'suffix') {
    return sign + digits + noBreakSpace + currencySymbol;
  }
  const space = /\p{Sc}$/u.test(currencySymbol) ? '' : noBreakSpace;
  return sign + currencySymbol + space + digits;
}
