import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeScope } from '../../theme';
import { WindowFocusContext } from '../inputs/WindowFocusContext';

const styles = StyleSheet.create({ fill: { flex: 1 } });

export interface ModalLayerProps {
  open: boolean;
  /** Also the accessible name. */
  title: string;
  /** Asked for by Android's Back button, among others. */
  onClose(): void;
  /** Runs once it has gone. iOS can present nothing else before then. */
  onClosed?(): void;
  children: ReactNode;
}

/** A native modal with the roots that its content needs. */
export function ModalLayer({
  open,
  title,
  onClose,
  onClosed,
  children,
}: ModalLayerProps): ReactElement {
  const [isShown, setIsShown] = useState(false);
  if (isShown && !open) {
    setIsShown(false);
  }
  const wasOpen = useRef(open);
  useEffect(() => {
    const closed = wasOpen.current && !open;
    wasOpen.current = open;
    // Only iOS reports a dismissal.
    if (closed && Platform.OS !== 'ios') {
      onClosed?.();
    }
  });
  return (
    <Modal
      visible={open}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.select({ native: 'fade', default: 'none' } as const)}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onShow={Platform.OS === 'android' ? () => setIsShown(true) : undefined}
      onDismiss={Platform.OS === 'ios' ? onClosed : undefined}
    >
      <GestureHandlerRootView style={styles.fill}>
        <SafeAreaProvider>
          <WindowFocusContext.Provider value={isShown || Platform.OS !== 'android'}>
            <ThemeScope>{children}</ThemeScope>
          </WindowFocusContext.Provider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
