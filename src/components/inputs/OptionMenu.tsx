import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { scrimColour, typefaces, usePalette } from '../../theme';
import { Glyph } from '../Glyph';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
}

/** Choices from a table of labels by value, in its order. */
export const choicesOf = <Value extends string>(labels: Record<Value, string>): Choice<Value>[] =>
  (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));

const styles = StyleSheet.create({
  wide: { flex: 1, minWidth: 0 },
  chevronOnly: { width: 48 },
  list: { width: 288, maxHeight: '80%', borderRadius: 16, borderWidth: 0, overflow: 'hidden' },
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { flex: 1, fontFamily: typefaces.regular, fontSize: 16 },
  shown: { marginLeft: 12 },
});

const chevron = (): ReactElement => (
  <View className="h-12 w-12 items-center justify-center">
    <Glyph icon={ChevronDown} colour="muted-foreground" />
  </View>
);

export interface OptionMenuProps<Value extends string> {
  name: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  placeholder?: string;
  /** For the end of a text input, which shows the value itself. */
  chevronOnly?: boolean;
}

/** element-dropdown in the app's look. Its list is outside the theme's root, so it takes no class. */
export function OptionMenu<Value extends string>({
  name,
  choices,
  value,
  onChange,
  placeholder = '',
  chevronOnly,
}: OptionMenuProps<Value>): ReactElement {
  const palette = usePalette();
  // The library writes an index into each item.
  const data = useMemo(
    () => choices.map(choice => ({ ...choice, shown: chevronOnly ? '' : choice.label })),
    [chevronOnly, choices],
  );
  const text = [styles.text, { color: palette.foreground }];
  const option = (choice: Choice<Value>): ReactElement => (
    <View style={styles.option}>
      <Text style={text}>{choice.label}</Text>
      {choice.value === value && <Glyph icon={Check} />}
    </View>
  );
  return (
    <Dropdown
      mode="modal"
      accessibilityLabel={name}
      data={data}
      labelField="shown"
      itemAccessibilityLabelField="label"
      valueField="value"
      value={data.find(choice => choice.value === value) ?? null}
      onChange={(choice: Choice<Value>) => onChange(choice.value)}
      placeholder={placeholder}
      autoScroll={false}
      style={chevronOnly ? styles.chevronOnly : styles.wide}
      selectedTextStyle={!chevronOnly && [text, styles.shown]}
      selectedTextProps={{ numberOfLines: 2 }}
      placeholderStyle={!chevronOnly && [text, styles.shown, { color: palette.placeholder }]}
      containerStyle={[styles.list, { backgroundColor: palette.card }]}
      backgroundColor={scrimColour}
      activeColor={palette.muted}
      renderItem={option}
      renderRightIcon={chevron}
    />
  );
}
