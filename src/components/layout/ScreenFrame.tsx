import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaFrame, type Edge } from 'react-native-safe-area-context';
import { PinnedTextScope } from '../fontScale';
import { useIsKeyboardCrowding } from './useIsKeyboardCrowding';

const styles = StyleSheet.create({ fill: { flex: 1 } });
const aboveTabs: Edge[] = ['top', 'left', 'right'];

interface ScreenFrameProps {
  /** The tab bar already clears the home bar. */
  tab?: boolean;
  children: ReactNode;
}

/** Keeps a screen clear of the system's bars and of the keyboard. */
export function ScreenFrame({ tab, children }: ScreenFrameProps): ReactElement {
  const { y } = useSafeAreaFrame();
  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={y} style={styles.fill}>
        <SafeAreaView edges={tab ? aboveTabs : undefined} style={styles.fill}>
          {children}
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The pinned row of a screen's main buttons; give each `grow`. Hidden while typing on a short screen. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  if (useIsKeyboardCrowding()) {
    return null;
  }
  return (
    <View className="border-t border-border bg-card">
      <View className="w-full max-w-3xl flex-row flex-wrap gap-2 self-center px-4 py-3">
        <PinnedTextScope>{children}</PinnedTextScope>
      </View>
    </View>
  );
}
