import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Panel } from './cards';
import { ProgressLine } from './ProgressLine';

/** Render it last in a screen. It is not a Modal, which would keep iOS from opening a system sheet. */
export function ProgressOverlay(props: ComponentProps<typeof ProgressLine>): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center bg-black/50 p-8">
      <Panel className="w-full max-w-sm">
        <ProgressLine {...props} />
      </Panel>
    </View>
  );
}
