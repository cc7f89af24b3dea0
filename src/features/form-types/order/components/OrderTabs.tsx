import { msg, plural } from '@lingui/core/macro';
import { useRef, type ReactElement } from 'react';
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

const countMessages: Record<OrderTab, (count: number) => Message> = {
  lines: count => msg`${plural(count, { one: '# item', other: '# items' })}`,
  sketch: () => msg`1 sketch`,
  fittings: count => msg`${plural(count, { one: '# fitting', other: '# fittings' })}`,
};

interface OrderTabsProps {
  activeTab: OrderTab;
  counts: Record<OrderTab, number>;
  onSelect(tab: OrderTab): void;
}

/** The chips' padding is reduced so that they fit at 320 pt. With larger text the row scrolls. */
export function OrderTabs({ activeTab, counts, onSelect }: OrderTabsProps): ReactElement {
  const { t } = useLocale();
  const tabs = useChoices(tabLabels);
  const scrollView = useRef<ScrollView>(null);
  return (
    <View className="w-full max-w-3xl self-center">
      <ScrollView
        ref={scrollView}
        onContentSizeChange={() =>
          activeTab === 'fittings' && scrollView.current?.scrollToEnd({ animated: false })
        }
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
                name={label}
                label={
                  counts[value] > 0 ? `${label}\n${t(countMessages[value](counts[value]))}` : label
                }
                on={value === activeTab}
                onPress={() => onSelect(value)}
                className="grow !px-1.5 !py-0"
              />
            ))}
          </PinnedTextScope>
        </View>
      </ScrollView>
    </View>
  );
}
