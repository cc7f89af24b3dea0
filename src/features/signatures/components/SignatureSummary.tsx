import { msg } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Pill, PillGroup, PushButton, TitledGroup, Txt } from '../../../components';
import type { OpenedForm } from '../../../domain/OpenedForm';
import {
  crewRulesOf,
  formatSigningProgress,
  getSigningProgress,
  listUnsignedMembers,
  listSlotStates,
} from '../../../domain/services/signing';
import { shorten } from '../../../domain/services/text';
import { useLocale } from '../../../hooks';
import { SignatureDetails } from './SignatureDetails';

const maxShortcutCount = 20;
const maxShortcutLength = 40;

interface SignatureSummaryProps {
  opened: OpenedForm;
  onSign(signatureId?: string): void;
}

/** A crew's progress, with a shortcut to each unsigned member. `CrewList` shows the images. */
function CrewSummary({
  opened: { form, definition },
  onSign,
}: SignatureSummaryProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const unsignedMembers = listUnsignedMembers(form, definition);
  return (
    <TitledGroup title={t(msg`Sign-off`)}>
      <View>
        <Txt variant="strong">
          {formatSigningProgress(getSigningProgress(form, definition), locale) ??
            t(msg`Not signed`)}
        </Txt>
        <Txt variant="small" tone="muted">
          {unsignedMembers.length > 0
            ? t(msg`Tap a name to start, then pass the phone round.`)
            : t(msg`Anyone who is not listed can tap Signatures to sign.`)}
        </Txt>
      </View>
      {unsignedMembers.length > 0 && (
        <PillGroup name={t(msg`Still to sign`)}>
          {unsignedMembers.slice(0, maxShortcutCount).map(({ signatureId, name, company }) => {
            const label = shorten(name.trim() || company, maxShortcutLength);
            return (
              <Pill
                key={signatureId}
                label={label}
                name={t(msg`Sign as ${label}`)}
                onPress={() => onSign(signatureId)}
              />
            );
          })}
        </PillGroup>
      )}
    </TitledGroup>
  );
}

function SingleSignerSummary({
  opened: { form, definition },
  onSign,
}: SignatureSummaryProps): ReactNode {
  const { t } = useLocale();
  const [state] = listSlotStates(form, definition);
  if (!state || (state.slot.optional && !state.signature)) {
    return null;
  }
  const { slot, signature } = state;
  const role = t(slot.roleName);
  return (
    <TitledGroup title={t(msg`Sign-off`)}>
      {signature ? (
        <SignatureDetails signature={signature} />
      ) : (
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="max-w-full grow">
            <Txt variant="strong">{role}</Txt>
            <Txt variant="small" tone="muted">
              {t(msg`Not signed`)}
            </Txt>
          </View>
          <PushButton
            label={t(msg`Sign`)}
            name={t(msg`Sign as ${role}`)}
            look="tinted"
            onPress={onSign}
          />
        </View>
      )}
    </TitledGroup>
  );
}

/** The last section of the editor: who has signed and who has not. */
export function SignatureSummary(props: SignatureSummaryProps): ReactElement {
  return crewRulesOf(props.opened.definition) ? (
    <CrewSummary {...props} />
  ) : (
    <SingleSignerSummary {...props} />
  );
}
