import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Pill, PillGroup, PushButton, TitledGroup, Txt } from '../../../components';
import type { OpenedForm } from '../../../domain/OpenedForm';
import {
  crewRulesOf,
  formatSigningProgress,
  getSigningProgress,
  listUnsignedMembers,
  slotsOf,
} from '../../../domain/services/signing';
import { shorten } from '../../../domain/services/text';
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
  const unsignedMembers = listUnsignedMembers(form, definition);
  return (
    <TitledGroup title="Sign-off">
      <View>
        <Txt variant="strong">
          {formatSigningProgress(getSigningProgress(form, definition)) ?? 'Not signed'}
        </Txt>
        <Txt variant="small" tone="muted">
          {unsignedMembers.length > 0
            ? 'Tap a name to start, then pass the phone round.'
            : 'Anyone who is not listed can tap Signatures to sign.'}
        </Txt>
      </View>
      {unsignedMembers.length > 0 && (
        <PillGroup name="Still to sign">
          {unsignedMembers.slice(0, maxShortcutCount).map(({ signatureId, name, company }) => {
            const label = shorten(name.trim() || company, maxShortcutLength);
            return (
              <Pill
                key={signatureId}
                label={label}
                name={`Sign as ${label}`}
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
  const [state] = slotsOf(form, definition);
  if (!state || (state.slot.optional && !state.signature)) {
    return null;
  }
  const { slot, signature } = state;
  return (
    <TitledGroup title="Sign-off">
      {signature ? (
        <SignatureDetails signature={signature} />
      ) : (
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="max-w-full grow">
            <Txt variant="strong">{slot.roleName}</Txt>
            <Txt variant="small" tone="muted">
              Not signed
            </Txt>
          </View>
          <PushButton
            label="Sign"
            name={`Sign as ${slot.roleName}`}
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
