import { useMemo, type ReactElement } from 'react';
import {
  FormProvider,
  type FieldValues,
  type FormProviderProps,
  type UseFormReturn,
} from 'react-hook-form';
import { FieldStoreContext, type FieldStore } from './FieldStore';

/**
 * A `FormProvider` that also binds the kit's fields to its form. It accepts every change. A field
 * is validated when it first loses the focus, and from then on at each change.
 */
export function HookFormProvider<Input extends FieldValues, Output>(
  props: FormProviderProps<Input, unknown, Output>,
): ReactElement {
  // The kit addresses fields by untyped names.
  const { getValues, setValue, getFieldState, subscribe } = props as unknown as UseFormReturn;
  const store = useMemo(
    (): FieldStore => ({
      getValue: name => getValues(name),
      subscribeToValue: (_name, callback) => subscribe({ formState: { values: true }, callback }),
      getError: name => getFieldState(name).error?.message,
      subscribeToErrors: callback => subscribe({ formState: { errors: true }, callback }),
      async writeFields(changes, onApplied) {
        for (const [name, value] of Object.entries(changes)) {
          const { invalid, isTouched } = getFieldState(name);
          setValue(name, value, { shouldDirty: true, shouldValidate: invalid || isTouched });
        }
        onApplied?.();
        return true;
      },
      touchField: name =>
        setValue(name, getValues(name), { shouldTouch: true, shouldValidate: true }),
    }),
    [getFieldState, getValues, setValue, subscribe],
  );

  return (
    <FieldStoreContext.Provider value={store}>
      <FormProvider {...props} />
    </FieldStoreContext.Provider>
  );
}
