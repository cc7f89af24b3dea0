import { useContext } from 'react';
import { useController } from 'react-hook-form';
import { ChangeHandlerContext } from './useFieldWriter';

export interface BoundField<Value> {
  value: Value;
  /** Resolves whether the change was accepted. `value` changes only then. */
  set(value: Value): Promise<boolean>;
  leave(): void;
  error: string | undefined;
}

/** One field of the react-hook-form above, by its dotted name. */
export function useBoundField<Value>(name: string): BoundField<Value> {
  const handleChanges = useContext(ChangeHandlerContext);
  const { field, fieldState } = useController({ name });
  return {
    value: field.value as Value,
    set: value => handleChanges({ [name]: value }, () => field.onChange(value)),
    leave: field.onBlur,
    error: fieldState.error?.message,
  };
}
