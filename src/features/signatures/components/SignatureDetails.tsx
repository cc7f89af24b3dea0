import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StoredImage, Txt } from '../../../components';
import type { Signature } from '../../../domain/entities/Signature';
import { stampText } from '../../../domain/services/calendar';
import { joinParts } from '../../../domain/services/text';

interface SignatureDetailsProps {
  signature: Signature;
  company?: string;
}

/** A saved signature: the signer's name, the time and the image. */
export function SignatureDetails({ signature, company }: SignatureDetailsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View className="shrink grow basis-28">
        <Txt variant="strong">{signature.signerName}</Txt>
        <Txt variant="small" tone="muted">
          {joinParts([company, stampText(signature.signedAt)], '\n')}
        </Txt>
      </View>
      <StoredImage
        path={signature.imageUri}
        name={`Signature of ${signature.signerName}`}
        className="h-12 w-28 rounded-lg border border-border bg-paper"
      />
    </View>
  );
}
