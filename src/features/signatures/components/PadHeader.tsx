import { msg } from '@lingui/core/macro';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import {
  GlyphButton,
  LanguagePills,
  PinnedTextScope,
  PushButton,
  TextBox,
  Txt,
} from '../../../components';
import { formatFact } from '../../../domain/locale';
import { formatSigningProgress, getSigningProgress } from '../../../domain/services/signing';
import { joinParts, shorten } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { unlistedSigner } from '../domain/signers';
import type { SigningPadModel } from '../hooks/useSigningPad';
import { ReadSheet } from './ReadSheet';
import { SignerMenu } from './SignerMenu';

const maxDetailCount = 2;
const maxDetailLength = 140;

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
  const locale = useLocale();
  const { t } = locale;
  const { opened, heading, nextMember } = model;
  const [isReading, setIsReading] = useState(false);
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
              {heading.name}
            </Txt>
            <Txt variant="small" tone="muted">
              {joinParts([heading.number, heading.date])}
            </Txt>
          </PinnedTextScope>
        </View>
        <GlyphButton
          name={model.isCrew ? t(msg`Stop signing`) : t(msg`Cancel`)}
          icon={X}
          onPress={model.cancelSigning}
        />
      </View>
      <View className="py-1">
        <PinnedTextScope>
          <LanguagePills
            name={t(msg`Language`)}
            value={model.language}
            onChange={model.selectLanguage}
          />
        </PinnedTextScope>
      </View>
      <View className="flex-row flex-wrap items-center gap-2 pb-2 pt-1">
        <View className="grow basis-48">
          <Txt variant="strong">
            {t(msg`Signing as: ${{ role: t(opened.definition.signedBy.roleName) }}`)}
          </Txt>
          {heading.keyDetails.slice(0, maxDetailCount).map(({ label, value }) => (
            <Txt key={label} variant="label">
              {formatFact({ label, value: shorten(value, maxDetailLength) }, locale)}
            </Txt>
          ))}
        </View>
        <PushButton
          label={t(msg`Read`)}
          icon={BookOpenText}
          look="tinted"
          onPress={() => setIsReading(true)}
        />
      </View>
      <ReadSheet
        opened={opened}
        heading={heading}
        open={isReading}
        onClose={() => setIsReading(false)}
      />
      <View onLayout={({ nativeEvent }) => (nameOffset.current = nativeEvent.layout.y)}>
        <TextBox
          ref={nameInput}
          label={t(msg`Signer name`)}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          value={model.signer.name}
          onChangeText={model.setName}
          hint={model.nameHint}
          error={model.nameError}
          trailing={<SignerMenu model={model} />}
        />
      </View>
      {model.isCrew && (
        <View className="min-h-12 flex-row flex-wrap items-center gap-x-2">
          <Txt variant="small" tone="muted" className="grow basis-28 py-1">
            {joinParts(
              [
                formatSigningProgress(getSigningProgress(opened.form, opened.definition), locale),
                nextMember?.name &&
                  t(msg`Next: ${{ name: shorten(nextMember.name, maxDetailLength) }}`),
              ],
              '\n',
            )}
          </Txt>
          {model.signer.signatureId !== undefined && (
            <PushButton
              label={t(msg`Add person`)}
              icon={UserPlus}
              look="link"
              onPress={() => model.selectSigner(unlistedSigner)}
            />
          )}
        </View>
      )}
    </ScrollView>
  );
}
