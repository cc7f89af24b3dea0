import { msg, plural } from '@lingui/core/macro';
import { formatInteger, formatMoney, type Locale } from '../../../domain/locale';
import { joinParts } from '../../../domain/services/text';
import type { PriceFields } from './PriceList';

export const priceKindLabels = {
  item: msg({ message: 'Item', context: 'prices' }),
  labour: msg`Labour`,
};

/** "1 price", "1,200 prices". */
export function formatPriceCount(count: number, locale: Locale): string {
  const formattedCount = formatInteger(count, locale);
  return locale.t(
    msg`${plural(count, { one: `${formattedCount} price`, other: `${formattedCount} prices` })}`,
  );
}

/** "$12.50 / ea" or "$95.00 / hr". */
export function formatListedPrice(
  { kind, rate, unit }: PriceFields,
  currency: string,
  locale: Locale,
): string {
  const unitName = kind === 'labour' ? locale.t(msg({ message: 'hr', context: 'unit' })) : unit;
  return joinParts([formatMoney(rate, currency, locale), unitName], ' / ');
}
