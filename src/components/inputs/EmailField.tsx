import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: TextFieldProps): ReactElement {
  return (
    <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} limit={320} {...props} />
  );
}
