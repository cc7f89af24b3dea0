import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OpenedForm } from '../../../application/openForm';
import { PushButton, StoredImage, TitledGroup, Txt } from '../../../components';
import { stampText } from '../../../domain/services/calendar';
import { slotsOf } from '../../../domain/services/signing';

interface SignatureSummaryProps {
  opened: OpenedForm;
  onSign(signatureId?: string): void;
}

/** The end of the editor's page: who has signed, and who has yet to. */
export function SignatureSummary({
  opened: { form, definition },
  onSign,
}: SignatureSummaryProps): ReactNode {
  const places = slotsOf(form, definition).filter(
    ({ slot, signature }) => signature || !slot.optional,
  );
  return (
    places.length > 0 && (
      <TitledGroup title="Sign-off">
        {places.map(({ slot, signature }) => (
          <View
            key={slot.signatureId ?? slot.role}
            className="flex-row flex-wrap items-center gap-3"
          >
            <View className="grow basis-32">
              <Txt variant="strong">{signature?.signerName ?? (slot.name || slot.role)}</Txt>
              <Txt variant="small" tone="muted">
                {signature ? stampText(signature.signedAt) : 'Not signed'}
              </Txt>
            </View>
            {signature ? (
              <StoredImage
                path={signature.imageUri}
                name={`Signature of ${signature.signerName}`}
                className="h-12 w-32 rounded-lg border border-border bg-paper"
              />
            ) : (
              <PushButton
                label="Sign"
                name={`Sign as ${slot.name || slot.role}`}
                look="tinted"
                onPress={() => onSign(slot.signatureId)}
              />
            )}
          </View>
        ))}
      </TitledGroup>
    )
  );
}
