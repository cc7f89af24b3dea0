import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Cells, PushButton, StoredImage, TitledGroup, Txt } from '../../../components';
import { useLogoField } from '../hooks/useLogoField';

export function LogoField(): ReactElement {
  const { path, busy, choose, remove } = useLogoField();
  return (
    <TitledGroup title="Logo">
      {path ? (
        <View className="rounded-xl border border-border bg-paper p-3">
          <StoredImage path={path} name="Company logo" className="h-20" />
        </View>
      ) : (
        <Txt variant="small" tone="muted">
          It prints at the top left of every form.
        </Txt>
      )}
      <Cells>
        <PushButton
          label={path ? 'Change logo' : 'Choose logo'}
          icon={ImagePlus}
          look="tinted"
          className="max-w-full grow"
          busy={busy}
          onPress={choose}
        />
        {path ? (
          <PushButton
            label="Remove"
            name="Remove logo"
            look="outline"
            className="grow"
            onPress={remove}
          />
        ) : null}
      </Cells>
    </TitledGroup>
  );
}
