import { msg } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../hooks';
import { GlyphButton } from '../buttons';
import { ScrollBody } from '../layout/ScrollBody';
import { Txt } from '../Txt';

const styles = StyleSheet.create({ fill: { flex: 1, justifyContent: 'flex-end' } });

export interface SheetCardProps {
  title: string;
  onClose(): void;
  /** Buttons pinned under the content. One must dismiss the sheet, which then has no Close button. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A scrim, and a card at the bottom that scrolls when it is too tall. */
export function SheetCard({ title, onClose, actions, children }: SheetCardProps): ReactElement {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-black/50" onAccessibilityEscape={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0"
        />

        <View
          className="mt-6 w-full max-w-xl shrink self-center rounded-t-2xl bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <ScrollBody className={`gap-4 px-6 pt-6 ${actions ? 'pb-3' : 'pb-6'}`}>
            <View className="flex-row items-start gap-4">
              <Txt role="heading" variant="title" className="flex-1">
                {title}
              </Txt>
              {!actions && (
                <View className="-my-2.5 -mr-3">
                  <GlyphButton name={t(msg`Close`)} icon={X} look="quiet" onPress={onClose} />
                </View>
              )}
            </View>
            {children}
          </ScrollBody>
          {actions ? <View className="gap-2 px-6 pb-6 pt-3">{actions}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
