import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useReducer, type ComponentProps, type ReactElement } from 'react';
import {
  Keyboard,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type TextProps,
} from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinParts } from '../../domain/services/text';
import { scrimColour, typefaces, usePalette, type ColourToken } from '../../theme';
import { maxContentFontScale } from '../fontScale';
import { Glyph } from '../Glyph';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, shown only in an open dropdown. */
  detail?: string;
}

const styles = StyleSheet.create({
  wide: { flex: 1, minWidth: 0 },
  chevronOnly: { width: 48 },
  // Replaces the library's position under the field, which can be off screen on a tablet.
  sheet: {
    position: 'absolute',
    bottom: 0,
    left: undefined,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 576,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    borderWidth: 0,
    overflow: 'hidden',
  },
  title: { padding: 24, paddingBottom: 12, fontFamily: typefaces.bold, fontSize: 18 },
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 10,
  },
  label: { fontFamily: typefaces.semibold, fontSize: 16, lineHeight: 24 },
  detail: { fontFamily: typefaces.regular, fontSize: 14, lineHeight: 20 },
  selection: { marginLeft: 12, marginVertical: 12, fontFamily: typefaces.regular, fontSize: 16 },
});

const renderChevron = (): ReactElement => (
  <View className="h-12 w-12 items-center justify-center">
    <Glyph icon={ChevronDown} colour="muted-foreground" />
  </View>
);

/** The library's modal is outside the theme's root, so its text takes no class. */
function ListText({
  colour = 'foreground',
  style,
  ...text
}: TextProps & { colour?: ColourToken }): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...text}
      maxFontSizeMultiplier={maxContentFontScale}
      style={[style, { color: palette[colour] }]}
    />
  );
}

function OptionRow({ choice, isSelected }: { choice: Choice; isSelected: boolean }): ReactElement {
  return (
    <View style={styles.option}>
      <View style={styles.wide}>
        <ListText style={styles.label}>{choice.label}</ListText>
        {choice.detail ? (
          <ListText colour="muted-foreground" style={styles.detail}>
            {choice.detail}
          </ListText>
        ) : null}
      </View>
      {isSelected && <Glyph icon={Check} />}
    </View>
  );
}

export interface OptionMenuProps<Value extends string> {
  name: string;
  /** The heading of the open list. */
  title: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  placeholder?: string;
  /** For the end of a text input, which shows the value itself. */
  chevronOnly?: boolean;
  /** Overrides the appearance of the closed control. */
  triggerProps?: Pick<
    ComponentProps<typeof Dropdown>,
    'style' | 'selectedTextStyle' | 'renderRightIcon'
  >;
}

/** element-dropdown, with its list styled as a bottom sheet. */
export function OptionMenu<Value extends string>({
  name,
  title,
  choices,
  value,
  onChange,
  placeholder = '',
  chevronOnly,
  triggerProps,
}: OptionMenuProps<Value>): ReactElement {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  // The library writes an index into each item.
  const data = useMemo(
    () =>
      choices.map(choice => ({
        ...choice,
        selectionText: chevronOnly ? '' : choice.label,
        accessibleName: joinParts([choice.label, choice.detail]),
      })),
    [chevronOnly, choices],
  );
  return (
    <Dropdown
      // The only mode with the same full-width parent on phones and tablets, in both orientations.
      mode="auto"
      accessibilityLabel={name}
      data={data}
      labelField="selectionText"
      itemAccessibilityLabelField="accessibleName"
      valueField="value"
      // The library shows a tapped choice, even a declined one, until `value` is a new object.
      value={{ value }}
      onChange={(choice: Choice<Value>) => {
        onChange(choice.value);
        renderAgain();
      }}
      onFocus={Keyboard.dismiss}
      placeholder={placeholder}
      autoScroll={false}
      inverted={false}
      style={chevronOnly ? styles.chevronOnly : styles.wide}
      selectedTextStyle={!chevronOnly && [styles.selection, { color: palette.foreground }]}
      selectedTextProps={{ maxFontSizeMultiplier: maxContentFontScale }}
      placeholderStyle={!chevronOnly && [styles.selection, { color: palette.placeholder }]}
      containerStyle={[
        styles.sheet,
        {
          maxHeight: height * 0.8,
          paddingBottom: insets.bottom + 12,
          backgroundColor: palette.card,
        },
      ]}
      flatListProps={{
        ListHeaderComponent: (
          <ListText role="heading" style={styles.title}>
            {title}
          </ListText>
        ),
      }}
      backgroundColor={scrimColour}
      activeColor={palette.muted}
      renderItem={(choice: Choice) => (
        <OptionRow choice={choice} isSelected={choice.value === value} />
      )}
      renderRightIcon={renderChevron}
      {...triggerProps}
    />
  );
}
