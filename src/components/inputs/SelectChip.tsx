import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../Glyph';
import { Txt } from '../Txt';
import { OptionMenu, type OptionMenuProps } from './OptionMenu';

const styles = StyleSheet.create({
  // The library's text has `flex: 1`, so it could not size the chip.
  libraryText: { display: 'none' },
});

type SelectChipProps = Pick<
  OptionMenuProps<string>,
  'name' | 'title' | 'choices' | 'value' | 'onChange'
>;

/** A dropdown with a filter chip's appearance. It is solid while `value` is not empty. */
export function SelectChip(props: SelectChipProps): ReactElement {
  const isActive = Boolean(props.value);
  const renderLabel = (): ReactElement => (
    <View className="min-h-12 flex-row items-center gap-1.5 px-4">
      <Txt variant="label" tone={isActive ? 'onPrimary' : 'foreground'}>
        {props.choices.find(choice => choice.value === props.value)?.label}
      </Txt>
      <Glyph
        icon={ChevronDown}
        size={16}
        colour={isActive ? 'primary-foreground' : 'muted-foreground'}
      />
    </View>
  );
  return (
    <View
      className={`rounded-full border ${isActive ? 'border-primary bg-primary' : 'border-input bg-card'}`}
    >
      <OptionMenu
        {...props}
        triggerProps={{
          style: undefined,
          selectedTextStyle: styles.libraryText,
          renderRightIcon: renderLabel,
        }}
      />
    </View>
  );
}
