import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollBody } from '../layout/ScrollBody';
import { Txt } from '../Txt';

const styles = StyleSheet.create({ fill: { flex: 1 } });

interface SheetCardProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A scrim, and a card at the bottom that scrolls when it is too tall. */
export function SheetCard({ title, onClose, children }: SheetCardProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-black/50">
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <Pressable role="button" aria-label="Close" onPress={onClose} className="min-h-12 flex-1" />
        <View
          className="w-full max-w-xl shrink self-center rounded-t-2xl bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <ScrollBody className="gap-4 p-6">
            <Txt role="heading" variant="title">
              {title}
            </Txt>
            {children}
          </ScrollBody>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
