import { msg } from '@lingui/core/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Callout, PushButton, TintTag, TitledGroup, Txt, type Tint } from '../../../components';
import { formatFact, formatInteger, type Message } from '../../../domain/locale';
import { joinParts, shorten } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import type { PlannedPrice } from '../domain/import/planPriceImport';
import type { ImportPreview } from '../domain/import/previewImport';
import type { SkippedRow } from '../domain/import/readPriceRows';
import { entryLimitMessage } from '../domain/PriceList';
import { PriceSummary } from './PriceSummary';

const previewRowCount = 3;
const skippedRowPageSize = 25;

/** How many rows an import adds, updates, leaves unchanged and skips. */
export function ImportCounts({ preview }: { preview: ImportPreview }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  if (preview.exceedsLimit) {
    return <Callout icon={TriangleAlert} tint="alarm" text={t(entryLimitMessage)} />;
  }
  const countPrices = (outcome: PlannedPrice['outcome']): number =>
    preview.prices.filter(price => price.outcome === outcome).length;
  const counts: { label: Message; count: number; tint: Tint }[] = [
    {
      label: msg({ message: 'New', context: 'prices' }),
      count: countPrices('added'),
      tint: 'success',
    },
    {
      label: msg({ message: 'Updated', context: 'prices' }),
      count: countPrices('updated'),
      tint: 'info',
    },
    {
      label: msg({ message: 'Unchanged', context: 'prices' }),
      count: countPrices('unchanged'),
      tint: 'info',
    },
    {
      label: msg({ message: 'Skipped', context: 'prices' }),
      count: preview.skippedRows.length,
      tint: 'caution',
    },
  ];
  const tags = counts
    .filter(({ count }) => count > 0)
    .map(({ label, count, tint }) => (
      <TintTag
        key={t(label)}
        tint={tint}
        label={formatFact({ label: t(label), value: formatInteger(count, locale) }, locale)}
      />
    ));
  return tags.length > 0 && <View className="flex-row flex-wrap gap-2">{tags}</View>;
}

export function FirstPrices({
  prices,
  currency,
}: {
  prices: PlannedPrice[];
  currency: string;
}): ReactElement {
  const { t } = useLocale();
  return (
    <TitledGroup title={t(msg`First rows`)}>
      {prices.slice(0, previewRowCount).map(({ rowNumber, fields }) => (
        <PriceSummary key={rowNumber} price={fields} currency={currency} />
      ))}
    </TitledGroup>
  );
}

export function SkippedRows({ rows }: { rows: SkippedRow[] }): ReactElement {
  const { t } = useLocale();
  const [visibleCount, setVisibleCount] = useState(skippedRowPageSize);
  return (
    <TitledGroup title={t(msg`Skipped rows`)}>
      {rows.slice(0, visibleCount).map(({ rowNumber, text, reason }) => (
        <View key={rowNumber}>
          <Txt variant="label">{joinParts([t(msg`Row ${rowNumber}`), shorten(text, 60)])}</Txt>
          <Txt variant="small" tone="muted">
            {t(reason)}
          </Txt>
        </View>
      ))}
      {rows.length > visibleCount && (
        <PushButton
          label={t(msg`Show more`)}
          look="outline"
          onPress={() => setVisibleCount(visibleCount + skippedRowPageSize)}
        />
      )}
    </TitledGroup>
  );
}
