import { useController } from 'react-hook-form';

export interface BoundField<Value> {
  value: Value;
  set(value: Value): void;
  leave(): void;
  error: string | undefined;
}

/** One field of the react-hook-form above, by its dotted name. */
export function useBoundField<Value>(name: string): BoundField<Value> {
  const { field, fieldState } = useController({ name });
  return {
    value: field.value as Value,
    set: field.onChange,
    leave: field.onBlur,
    error: fieldState.error?.message,
  };
}
