import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { GlyphButton, PinnedTextScope, PushButton, TextBox, Txt } from '../../../components';
import type { SigningPadModel } from '../hooks/useSigningPad';

const styles = StyleSheet.create({
  portrait: { flexGrow: 0 },
  landscape: { flexGrow: 0, width: '36%' },
});

interface PadHeaderProps {
  model: SigningPadModel;
  isLandscape: boolean;
}

/** What is being signed and by whom. It scrolls, so large text cannot displace the pad. */
export function PadHeader({ model, isLandscape }: PadHeaderProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const nameInput = useRef<TextInput>(null);
  const nameOffset = useRef(0);
  // The keyboard shrinks the scroll view after the input has taken focus.
  const scrollToFocusedName = (): void => {
    if (nameInput.current?.isFocused()) {
      scrollView.current?.scrollTo({ y: nameOffset.current, animated: false });
    }
  };
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      style={isLandscape ? styles.landscape : styles.portrait}
      onLayout={scrollToFocusedName}
    >
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <PinnedTextScope>
            <Txt role="heading" variant="title">
              {model.title}
            </Txt>
            <Txt variant="small" tone="muted">
              {model.subtitle}
            </Txt>
          </PinnedTextScope>
        </View>
        <GlyphButton
          name={model.isCrew ? 'Stop signing' : 'Cancel'}
          icon={X}
          onPress={model.cancelSigning}
        />
      </View>
      <View className="pb-2 pt-1">
        {model.details.map(detail => (
          <Txt key={detail} variant="label">
            {detail}
          </Txt>
        ))}
      </View>
      <View onLayout={({ nativeEvent }) => (nameOffset.current = nativeEvent.layout.y)}>
        <TextBox
          ref={nameInput}
          label="Signer name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          value={model.signer.name}
          onChangeText={model.setName}
          hint={model.nameHint}
          error={model.nameError}
        />
      </View>
      {model.isCrew && (
        <View className="min-h-12 flex-row flex-wrap items-center gap-x-2">
          <Txt variant="small" tone="muted" className="grow basis-28 py-1">
            {model.progress}
          </Txt>
          {model.signer.isListed && (
            <PushButton label="Add person" icon={UserPlus} look="link" onPress={model.addSigner} />
          )}
        </View>
      )}
    </ScrollView>
  );
}
