import { useContext, type ReactElement } from 'react';
import { isBuiltInText, type FormText } from '../../domain/entities/FormText';
import { EditorScopeContext } from '../editorScope';
import { TextBox, type TextBoxProps } from './TextBox';
import { useBoundField } from '../fields/fieldHooks';
import { useFieldFocus } from './useFieldFocus';

export interface TextFieldProps extends Omit<TextBoxProps, 'value' | 'onChangeText' | 'error'> {
  name: string;
}

/** In the form editor it also shows built-in text, which the first edit turns into typed text. */
export function TextField({ name, onBlur, ...box }: TextFieldProps): ReactElement {
  const { value, set, leave, error } = useBoundField<FormText>(name);
  const scope = useContext(EditorScopeContext);
  const focus = useFieldFocus(name);
  return (
    <TextBox
      wraps={box.inputMode === undefined}
      {...(box.multiline ? { ref: focus.ref } : focus)}
      {...box}
      value={isBuiltInText(value) ? (scope?.resolveText(value) ?? '') : value}
      onChangeText={set}
      onBlur={() => {
        leave();
        onBlur?.();
      }}
      error={error}
    />
  );
}
