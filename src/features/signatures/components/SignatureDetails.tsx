import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StoredImage, Txt } from '../../../components';
import type { Signature } from '../../../domain/entities/Signature';
import { formatTimestampWithOffset } from '../../../domain/locale';
import { useLocale } from '../../../hooks';

/** A saved signature: the signer's name, the image and the time. */
export function SignatureDetails({ signature }: { signature: Signature }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Txt variant="strong" className="max-w-full grow">
          {signature.signerName}
        </Txt>
        <StoredImage
          path={signature.imageUri}
          name={t(msg`Signature of ${{ signerName: signature.signerName }}`)}
          className="h-12 w-28 rounded-lg border border-border bg-paper"
        />
      </View>
      <Txt variant="small" tone="muted">
        {formatTimestampWithOffset(signature.signedAt, locale)}
      </Txt>
    </View>
  );
}
