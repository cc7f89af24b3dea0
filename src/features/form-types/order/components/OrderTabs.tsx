import type { ReactElement } from 'react';
import { View } from 'react-native';
import { choicesOf, Pill } from '../../../../components';
import type { OrderTab } from '../hooks/useOrderSection';

const tabs = choicesOf<OrderTab>({
  lines: 'Quantity/Description',
  sketch: 'Grid Line',
  fittings: 'HVAC',
});

interface OrderTabsProps {
  activeTab: OrderTab;
  onSelect(tab: OrderTab): void;
}

/** The padding is reduced so that the three labels fit on one line at 320 pt. */
export function OrderTabs({ activeTab, onSelect }: OrderTabsProps): ReactElement {
  return (
    <View
      role="tablist"
      aria-label="Parts of the order"
      className="w-full max-w-3xl flex-row flex-wrap gap-1 self-center px-3 py-2"
    >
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
    </View>
  );
}
