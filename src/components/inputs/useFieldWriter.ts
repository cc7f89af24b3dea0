import { createContext, useCallback, useContext } from 'react';
import { useFormContext } from 'react-hook-form';
import type { FieldChanges } from '../../domain/commands/editCommands';

/** Decides on `changes`, calls `showChanges` only if it accepts them, and resolves whether it did. */
export type ChangeHandler = (changes: FieldChanges, showChanges: () => void) => Promise<boolean>;

export const acceptEveryChange: ChangeHandler = async (_changes, showChanges) => {
  showChanges();
  return true;
};

/** The form editor provides its session. A page with a Save button accepts every change. */
export const ChangeHandlerContext = createContext(acceptEveryChange);

/** Sets several fields as one change. Use it in place of react-hook-form's `setValue`. */
export function useFieldWriter(): (changes: FieldChanges) => Promise<boolean> {
  const handleChanges = useContext(ChangeHandlerContext);
  const { setValue } = useFormContext();
  return useCallback(
    changes =>
      handleChanges(changes, () =>
        Object.entries(changes).forEach(([name, value]) =>
          setValue(name, value, { shouldDirty: true }),
        ),
      ),
    [handleChanges, setValue],
  );
}
