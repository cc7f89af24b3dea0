import equal from 'fast-deep-equal';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useFieldStore } from './FieldStore';

/** The value at `name`. The caller renders again only when it changes. */
export function useFieldValue<Value>(name: string): Value {
  const { getValue, subscribeToValue } = useFieldStore();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToValue(name, listener),
    [name, subscribeToValue],
  );
  return useSyncExternalStore(subscribe, () => getValue<Value>(name));
}

/** Calls `derive` with the values at `names`. The caller renders again only for an unequal result. */
export function useDerivedFieldValue<Values extends unknown[], Result>(
  names: readonly string[],
  derive: (...values: Values) => Result,
): Result {
  const { getValue, subscribeToValue } = useFieldStore();
  const joinedNames = names.join();
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = joinedNames.split(',').map(name => subscribeToValue(name, listener));
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [joinedNames, subscribeToValue],
  );
  const snapshot = useRef<{ result: Result }>(null);
  return useSyncExternalStore(subscribe, () => {
    const result = derive(...(names.map(name => getValue(name)) as Values));
    if (!snapshot.current || !equal(snapshot.current.result, result)) {
      snapshot.current = { result };
    }
    return snapshot.current.result;
  });
}

export interface BoundField<Value> {
  value: Value;
  /** Resolves whether the change was accepted. `value` changes only then. */
  set(value: Value): Promise<boolean>;
  leave(): void;
  error: string | undefined;
}

export function useBoundField<Value>(name: string): BoundField<Value> {
  const { getError, subscribeToErrors, touchField, writeFields } = useFieldStore();
  return {
    value: useFieldValue<Value>(name),
    set: value => writeFields({ [name]: value }),
    leave: () => touchField?.(name),
    error: useSyncExternalStore(subscribeToErrors, () => getError(name)),
  };
}
