import { msg } from '@lingui/core/macro';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import {
  GlyphButton,
  LanguagePills,
  PinnedTextScope,
  PushButton,
  TextBox,
  Txt,
} from '../../../components';
import type { Locale } from '../../../domain/locale';
import { joinParts, shorten } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { unlistedSigner } from '../domain/signers';
import type { PadPart } from '../hooks/usePadParts';
import type { SigningPadModel } from '../hooks/useSigningPad';
import { PadSubject } from './PadSubject';
import { SignerMenu } from './SignerMenu';

const maxNameLength = 140;
const maxProjectNameLength = 22;

const styles = StyleSheet.create({
  portrait: { flexGrow: 0 },
  landscape: { flexGrow: 0, width: '36%' },
});

function buildTitles(
  [part, ...otherParts]: PadPart[],
  { t }: Locale,
): { title?: string; subtitle: string } {
  const { name, number, date, project } = part?.heading ?? {};
  if (otherParts.length > 0) {
    return {
      title: t(msg`Sign once for these`),
      subtitle: joinParts([project && shorten(project.name, maxProjectNameLength), date]),
    };
  }
  return {
    title: part?.partTitle ?? name,
    subtitle: joinParts(part?.partTitle ? [name, number] : [number, date]),
  };
}

interface PadHeaderProps {
  model: SigningPadModel;
  isLandscape: boolean;
}

/** What is being signed and by whom. It scrolls, so large text cannot displace the pad. */
export function PadHeader({ model, isLandscape }: PadHeaderProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { parts, nextMember } = model;
  const { title, subtitle } = buildTitles(parts, locale);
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
              {title}
            </Txt>
            <Txt variant="small" tone="muted">
              {subtitle}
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
      <PadSubject parts={parts} selectPart={model.selectPart} />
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
                parts[0]?.progress,
                nextMember?.name &&
                  t(msg`Next: ${{ name: shorten(nextMember.name, maxNameLength) }}`),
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
