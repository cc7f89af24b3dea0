import { msg } from '@lingui/core/macro';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useLocale } from '../hooks';
import { PushButton } from './buttons';
import { Panel } from './cards';
import { ProgressLine } from './ProgressLine';

type ProgressOverlayProps = ComponentProps<typeof ProgressLine> & { onCancel?(): void };

/** Render it last in a screen. It is not a Modal, which would keep iOS from opening a system sheet. */
export function ProgressOverlay({ onCancel, ...line }: ProgressOverlayProps): ReactElement {
  const { t } = useLocale();
  return (
    <View className="absolute inset-0 items-center justify-center bg-black/50 p-8">
      <Panel className="w-full max-w-sm">
        <ProgressLine {...line} />
        {onCancel && <PushButton label={t(msg`Cancel`)} look="outline" onPress={onCancel} />}
      </Panel>
    </View>
  );
}
