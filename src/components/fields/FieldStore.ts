import { createContext, useContext } from 'react';
import type { FieldChanges } from '../../domain/commands/editCommands';

/**
 * What the kit's fields read and write, by dotted name. The form editor's store is backed by its
 * session, and that of a page with a Save button by its react-hook-form.
 */
export interface FieldStore {
  getValue<Value>(name: string): Value;
  subscribeToValue(name: string, listener: () => void): () => void;
  getError(name: string): string | undefined;
  subscribeToErrors(listener: () => void): () => void;
  /**
   * Sets several fields as one change, and resolves whether it was accepted. `onApplied` runs as
   * soon as it is, before the next render.
   */
  writeFields(changes: FieldChanges, onApplied?: () => void): Promise<boolean>;
  /** Call when a field loses the focus. */
  touchField?(name: string): void;
}

export const FieldStoreContext = createContext<FieldStore | null>(null);

export function useFieldStore(): FieldStore {
  const store = useContext(FieldStoreContext);
  if (!store) {
    throw new Error('useFieldStore needs a FieldStoreContext above it');
  }
  return store;
}

export const useFieldWriter = (): FieldStore['writeFields'] => useFieldStore().writeFields;
