import { msg } from '@lingui/core/macro';
import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, TextInput, View, type TextInputProps } from 'react-native';
import { limits } from '../../domain/limits';
import { formatInteger } from '../../domain/locale';
import { replacePrivateUseBullets } from '../../domain/services/wrapText';
import { useLocale } from '../../hooks';
import { usePalette } from '../../theme';
import { useMaxFontScale } from '../fontScale';
import { boxClasses, Labelled, type LabelProps } from './Labelled';
import { WindowFocusContext } from './WindowFocusContext';

export interface TextBoxProps
  extends LabelProps, Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText(text: string): void;
  onFocus?(): void;
  onBlur?(): void;
  /** In characters. A longer text is refused whole, with a message, and never cut short. */
  limit?: number;
  /** Soft-wraps a value that has no line breaks, so that all of it is visible. */
  wraps?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Keeps Return submitting, as on a single line, in an input that is `multiline` only to wrap. */
const getReturnKeyProps = (input: TextInputProps): TextInputProps => ({
  enterKeyHint: input.enterKeyHint ?? 'done',
  submitBehavior: input.blurOnSubmit === false ? 'submit' : 'blurAndSubmit',
  // react-native-web has no `submitBehavior`, which takes precedence on a phone.
  blurOnSubmit: true,
  onSubmitEditing: input.onSubmitEditing ?? Keyboard.dismiss,
});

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
  wraps,
  limit = multiline ? limits.notesCharacters : limits.cellCharacters,
  autoFocus,
  ref,
  ...input
}: TextBoxProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const palette = usePalette();
  const maxFontScale = useMaxFontScale();
  const isSoftWrapped = wraps && !multiline;
  const [focused, setFocused] = useState(false);
  const [refused, setRefused] = useState(false);
  const problem = refused
    ? t(msg`That would pass the limit of ${{ limit: formatInteger(limit, locale) }} characters`)
    : error;
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);
  const hasWindowFocus = useContext(WindowFocusContext);
  const shouldAutoFocus = autoFocus && hasWindowFocus;
  // The native `autoFocus` acts only on mount, when an Android modal has no window focus yet.
  useEffect(() => {
    if (shouldAutoFocus) {
      inputRef.current?.focus();
    }
  }, [shouldAutoFocus]);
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
          {...(isSoftWrapped && getReturnKeyProps(input))}
          ref={inputRef}
          autoFocus={shouldAutoFocus}
          aria-label={spoken}
          aria-invalid={Boolean(problem)}
          multiline={multiline || wraps}
          maxFontSizeMultiplier={maxFontScale}
          // iOS scrolls the form to the caret only if a multiline input does not scroll itself.
          scrollEnabled={false}
          placeholderTextColor={palette.placeholder}
          textAlignVertical={multiline ? 'top' : 'center'}
          className={`w-0 flex-1 py-3.5 pl-3 font-sans text-[16px] text-foreground ${trailing ? 'pr-0' : 'pr-3'} ${multiline ? 'min-h-24' : 'min-h-12'}`}
          onChangeText={text => {
            const tooLong = text.length > limit && [...text].length > limit;
            setRefused(tooLong);
            if (!tooLong) {
              onChangeText(
                replacePrivateUseBullets(isSoftWrapped ? text.replace(/[\r\n]+/g, ' ') : text),
              );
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
