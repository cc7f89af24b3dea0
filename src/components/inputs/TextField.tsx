import type { ReactElement } from 'react';
import { TextBox, type TextBoxProps } from './TextBox';
import { useBoundField } from './useBoundField';
import { useFieldFocus } from './useFieldFocus';

export interface TextFieldProps extends Omit<TextBoxProps, 'value' | 'onChangeText' | 'error'> {
  name: string;
}

export function TextField({ name, onBlur, ...box }: TextFieldProps): ReactElement {
  const { value, set, leave, error } = useBoundField<string>(name);
  const focus = useFieldFocus(name);
  return (
    <TextBox
      wraps={box.inputMode === undefined}
      {...(box.multiline ? { ref: focus.ref } : focus)}
      {...box}
      value={value}
      onChangeText={set}
      onBlur={() => {
        leave();
        onBlur?.();
      }}
      error={error}
    />
  );
}
