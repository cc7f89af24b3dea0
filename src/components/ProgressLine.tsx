import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { usePalette } from '../theme';
import { Txt } from './Txt';

/** `done` runs from 0 to 1. */
export function ProgressLine({ label, done }: { label: string; done: number }): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(done * 100)}
      className="w-full gap-2"
    >
      <Txt variant="label" tone="muted">
        {label}
      </Txt>
      <Bar
        progress={done}
        width={null}
        height={8}
        borderWidth={0}
        animated={false}
        color={palette.primary}
        unfilledColor={palette.accent}
      />
    </View>
  );
}
