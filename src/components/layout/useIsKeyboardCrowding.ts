import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** In points: a header, a footer and three fields. */
const minHeightAboveKeyboard = 420;

/** True while the keyboard leaves too little height for both the content and a pinned bar. */
export function useIsKeyboardCrowding(): boolean {
  const { height: windowHeight } = useWindowDimensions();
  const [keyboardHeight, setKeyboardHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return keyboardHeight > 0 && windowHeight - keyboardHeight < minHeightAboveKeyboard;
}
