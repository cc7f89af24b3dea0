import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import type { StackRoutes } from './routes';

/** Resolves when the full-screen modal that covers the screen of `stack` has been dismissed. */
export function waitForModalScreenDismissal(
  stack: NativeStackNavigationProp<StackRoutes>,
): Promise<void> {
  // iOS emits `focus` when the dismissal starts, and can present nothing until it ends.
  const eventName = Platform.OS === 'ios' ? 'transitionEnd' : 'focus';
  return new Promise(resolve => {
    const unsubscribe = stack.addListener(eventName, () => {
      // `transitionEnd` is also emitted when the modal has finished opening.
      if (stack.isFocused()) {
        unsubscribe();
        resolve();
      }
    });
  });
}
