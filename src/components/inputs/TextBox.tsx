import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { limits } from '../../domain/limits';
import { groupDigits } from '../../domain/services/text';
import { usePalette } from '../../theme';
import { boxClasses, Labelled, type LabelProps } from './Labelled';

export interface TextBoxProps
  extends LabelProps, Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
  onBlur?(): void;
  /** In characters. A longer text is refused whole, with a message, and never cut short. */
  limit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  spoken = label,
  unlabelled,
  hint,
  error,
  className,
  leading,
  trailing,
  onChangeText,
  onFocus,
  onBlur,
  multiline,
  limit = multiline ? limits.notesCharacters : limits.cellCharacters,
  ...input
}: TextBoxProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [refused, setRefused] = useState(false);
  const problem = refused ? `That would pass the limit of ${groupDigits(limit)} characters` : error;
  return (
    <Labelled
      label={label}
      unlabelled={unlabelled}
      hint={hint}
      error={problem}
      className={className}
    >
      <View className={boxClasses(problem, focused)}>
        {leading}
        <TextInput
          {...input}
          aria-label={spoken}
          aria-invalid={Boolean(problem)}
          multiline={multiline}
          // iOS scrolls the form to the caret only if a multiline input does not scroll itself.
          scrollEnabled={false}
          placeholderTextColor={palette.placeholder}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={`w-0 flex-1 px-3 py-2.5 font-sans text-[16px] text-foreground ${multiline ? 'min-h-24' : 'min-h-12'}`}
          onChangeText={text => {
            const tooLong = text.length > limit && [...text].length > limit;
            setRefused(tooLong);
            if (!tooLong) {
              onChangeText(text);
            }
          }}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            setRefused(false);
            onBlur?.();
          }}
        />
        {trailing}
      </View>
    </Labelled>
  );
}
