import { msg } from '@lingui/core/macro';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Cells, PushButton, StoredImage, TitledGroup, Txt } from '../../../components';
import { useLocale } from '../../../hooks';
import { useLogoField } from '../hooks/useLogoField';

export function LogoField(): ReactElement {
  const { t } = useLocale();
  const { path, busy, choose, remove } = useLogoField();
  return (
    <TitledGroup title={t(msg`Logo`)}>
      {path ? (
        <View className="rounded-xl border border-border bg-paper p-3">
          <StoredImage path={path} name={t(msg`Company logo`)} className="h-20" />
        </View>
      ) : (
        <Txt variant="small" tone="muted">
          {t(msg`It prints at the top left of every form.`)}
        </Txt>
      )}
      <Cells>
        <PushButton
          label={path ? t(msg`Change logo`) : t(msg`Choose logo`)}
          icon={ImagePlus}
          look="tinted"
          className="max-w-full grow"
          busy={busy}
          onPress={choose}
        />
        {path ? (
          <PushButton
            label={t(msg`Remove`)}
            name={t(msg`Remove logo`)}
            look="outline"
            className="grow"
            onPress={remove}
          />
        ) : null}
      </Cells>
    </TitledGroup>
  );
}
