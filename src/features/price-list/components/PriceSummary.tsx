import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '../../../components';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import type { PriceFields } from '../domain/PriceList';
import { formatListedPrice, priceKindLabels } from '../domain/priceText';

/** A price's description, over its kind, code and rate. */
export function PriceSummary({
  price,
  currency,
}: {
  price: PriceFields;
  currency: string;
}): ReactElement {
  const locale = useLocale();
  return (
    <View className="gap-0.5">
      <Txt variant="strong">{price.description}</Txt>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Txt variant="small" tone="muted" className="max-w-full">
          {joinParts([locale.t(priceKindLabels[price.kind]), price.code])}
        </Txt>
        <Txt variant="strong" className="max-w-full">
          {formatListedPrice(price, currency, locale)}
        </Txt>
      </View>
    </View>
  );
}
