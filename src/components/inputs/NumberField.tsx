import equal from 'fast-deep-equal';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import {
  getExactValue,
  isInvalidInput,
  type ExactValue,
  type NumericInput,
} from '../../domain/entities/NumericInput';
import { formatNumericInput } from '../../domain/services/formatNumericInput';
import { isLengthUnit } from '../../domain/services/lengthUnits';
import { numberProblemMessages, parseNumber, type NumberKind } from '../../domain/services/numbers';
import { useLocale } from '../../hooks';
import { TextBox } from './TextBox';
import type { TextFieldProps } from './TextField';
import { useBoundField } from '../fields/fieldHooks';
import { useFieldFocus } from './useFieldFocus';

/** iOS's number pads have no minus, slash or Next key. Android's has no slash, colon, quote or letter. */
function keypadFor(kind: NumberKind): KeyboardTypeOptions | undefined {
  const needsSymbols = isLengthUnit(kind) || kind === 'quantity' || kind === 'hours';
  return Platform.select<KeyboardTypeOptions>({
    ios: 'numbers-and-punctuation',
    android: needsSymbols ? 'visible-password' : 'numeric',
  });
}

interface NumberFieldProps extends Omit<TextFieldProps, 'onFocus' | 'onBlur'> {
  kind: NumberKind;
  /** The symbol that people may type with an amount. */
  currency?: string;
  /** Suppresses the form's error, for a required field that the user has not reached yet. */
  hideFormError?: boolean;
}

/** Holds a NumericInput. While its text is invalid, the value is the one held when it took focus. */
export function NumberField({
  name,
  kind,
  currency,
  hideFormError,
  ...box
}: NumberFieldProps): ReactElement {
  const locale = useLocale();
  const { value: input = null, set, leave, error } = useBoundField<NumericInput | undefined>(name);
  const formError = hideFormError ? undefined : error;
  const heldAtFocus = useRef<{ value: ExactValue }>(null);
  const [typing, setTyping] = useState<{ text: string; value: ExactValue }>();

  const changeText = (text: string): void => {
    heldAtFocus.current ??= { value: getExactValue(input) };
    const reading = parseNumber(text, kind, locale, currency);
    if ('problem' in reading) {
      set({ typed: text, problem: reading.problem, held: heldAtFocus.current.value });
    } else {
      setTyping({ text, value: reading.value });
      set(reading.value);
    }
  };
  const formatValue = (value: ExactValue): string =>
    typing && equal(typing.value, value) ? typing.text : formatNumericInput(value, locale, kind);

  return (
    <TextBox
      {...useFieldFocus(name)}
      {...box}
      keyboardType={keypadFor(kind)}
      autoCorrect={false}
      value={isInvalidInput(input) ? input.typed : formatValue(input)}
      error={
        formError ??
        (isInvalidInput(input) ? locale.t(numberProblemMessages[input.problem]) : undefined)
      }
      onChangeText={changeText}
      onBlur={() => {
        heldAtFocus.current = null;
        setTyping(undefined);
        leave();
      }}
    />
  );
}
