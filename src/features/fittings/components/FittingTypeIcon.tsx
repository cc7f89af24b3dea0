import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { DrawingView } from '../../../components';
import { usePalette } from '../../../theme';
import { drawTypeIcon } from '../domain/drawing/drawFitting';
import type { FittingType } from '../domain/Fitting';
import { useSizeLocale } from '../hooks/useSizeLocale';

/** A small drawing of a fitting type on a tinted tile. */
export function FittingTypeIcon({
  type,
  width,
}: {
  type: FittingType;
  width: number;
}): ReactElement {
  const locale = useSizeLocale();
  const colour = usePalette()['accent-foreground'];
  const drawing = useMemo(() => drawTypeIcon(type, colour, locale), [colour, type, locale]);
  return (
    <View aria-hidden className="rounded-xl bg-accent px-2 py-2.5">
      <DrawingView drawing={drawing} width={width} />
    </View>
  );
}
