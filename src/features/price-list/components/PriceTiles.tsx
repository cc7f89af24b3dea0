import { msg } from '@lingui/core/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  BlankSlate,
  GroupHeading,
  Pill,
  PillGroup,
  PressableCard,
  PushButton,
  SearchBox,
  TileList,
  useChoices,
} from '../../../components';
import { joinParts } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { formatListedPrice, formatPriceCount } from '../domain/priceText';
import type { PriceListModel } from '../hooks/usePriceListScreen';
import { PriceSummary } from './PriceSummary';

const filterLabels = {
  all: msg({ message: 'All', context: 'prices' }),
  item: msg`Items`,
  labour: msg`Labour`,
};

/** The search box, the filter and the prices that match them. */
export function PriceTiles({
  model,
  currency,
}: {
  model: PriceListModel;
  currency: string;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const filters = useChoices(filterLabels);
  const { visibleEntries } = model;
  return (
    <TileList
      items={visibleEntries}
      keyOf={entry => entry.id}
      header={
        <View className="gap-3 pt-4">
          <SearchBox
            label={t(msg`Search prices`)}
            placeholder={t(msg`Search`)}
            value={model.query}
            onChangeText={model.setQuery}
          />
          <PillGroup role="radiogroup" name={t(msg`Item or labour`)}>
            {filters.map(({ value, label }) => (
              <Pill
                key={value}
                role="radio"
                label={label}
                on={value === model.kindFilter}
                onPress={() => model.setKindFilter(value)}
              />
            ))}
          </PillGroup>
          {visibleEntries.length > 0 && (
            <GroupHeading
              title={formatPriceCount(visibleEntries.length, locale)}
              className="pt-1"
            />
          )}
        </View>
      }
      render={entry => (
        <PressableCard
          testID="price-row"
          aria-label={joinParts(
            [entry.description, entry.code, formatListedPrice(entry, currency, locale)],
            ', ',
          )}
          onPress={() => model.openEditor(entry.id)}
        >
          <PriceSummary price={entry} currency={currency} />
        </PressableCard>
      )}
      empty={
        <BlankSlate icon={SearchX} text={t(msg`No prices match.`)}>
          <PushButton label={t(msg`Show all prices`)} look="outline" onPress={model.clearFilters} />
        </BlankSlate>
      }
    />
  );
}
