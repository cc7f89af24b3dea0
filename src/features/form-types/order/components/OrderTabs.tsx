import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { choicesOf, PinnedTextScope, Txt } from '../../../../components';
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

export function OrderTabs({ activeTab, onSelect }: OrderTabsProps): ReactElement {
  return (
    <View className="border-b border-border">
      <View
        role="tablist"
        aria-label="Parts of the order"
        className="w-full max-w-3xl flex-row self-center"
      >
        <PinnedTextScope>
          {tabs.map(({ value, label }) => {
            const isSelected = value === activeTab;
            return (
              <Pressable
                key={value}
                role="tab"
                aria-label={label}
                aria-selected={isSelected}
                onPress={() => onSelect(value)}
                className={`min-h-12 grow items-center justify-center border-b-[3px] px-1 active:opacity-60 ${isSelected ? 'border-primary' : 'border-background'}`}
              >
                <Txt variant="label" tone={isSelected ? 'primary' : 'muted'}>
                  {label}
                </Txt>
              </Pressable>
            );
          })}
        </PinnedTextScope>
      </View>
    </View>
  );
}
