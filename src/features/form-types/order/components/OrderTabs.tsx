import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Pill, PinnedTextScope, useChoices } from '../../../../components';
import type { Message } from '../../../../domain/locale';
import { useLocale } from '../../../../hooks';
import type { OrderTab } from '../hooks/useOrderSection';

const tabLabels: Record<OrderTab, Message> = {
  lines: msg`Quantity/Description`,
  sketch: msg`Grid Line`,
  fittings: msg`HVAC`,
};

interface OrderTabsProps {
  activeTab: OrderTab;
  onSelect(tab: OrderTab): void;
}

/** The chips' padding is reduced so that they fit at 320 pt. With larger text the row scrolls. */
export function OrderTabs({ activeTab, onSelect }: OrderTabsProps): ReactElement {
  const { t } = useLocale();
  const tabs = useChoices(tabLabels);
  return (
    <View className="w-full max-w-3xl self-center">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <View
          role="tablist"
          aria-label={t(msg`Parts of the order`)}
          className="grow flex-row gap-1 px-3 py-2"
        >
          <PinnedTextScope>
            {tabs.map(({ value, label }) => (
              <Pill
                key={value}
                role="tab"
                label={label}
                on={value === activeTab}
                onPress={() => onSelect(value)}
                className="grow !px-1.5"
              />
            ))}
          </PinnedTextScope>
        </View>
      </ScrollView>
    </View>
  );
}
