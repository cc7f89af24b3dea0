import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStack } from '../../../navigation';

/** Holds an action that would remove this screen, and dispatches it once `isBlocked` is false. */
export function useDeferredExit(isBlocked: boolean): void {
  const stack = useStack();
  const [deferredAction, setDeferredAction] = useState<NavigationAction>();
  usePreventRemove(isBlocked, ({ data }) => setDeferredAction(data.action));
  useEffect(() => {
    if (deferredAction && !isBlocked) {
      stack.dispatch(deferredAction);
    }
  }, [deferredAction, isBlocked, stack]);
}
