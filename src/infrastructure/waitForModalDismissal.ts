import { Platform } from 'react-native';

const animatedDismissalMs = 500;
const unanimatedDismissalMs = 100;

/**
 * Waits out the dismissal of an iOS modal that has no completion event. UIKit can drop a dialog or
 * composer presented during a dismissal, and its caller would then never get a result.
 */
export async function waitForModalDismissal({ animated = true } = {}): Promise<void> {
  if (Platform.OS === 'ios') {
    const delayMs = animated ? animatedDismissalMs : unanimatedDismissalMs;
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
}
