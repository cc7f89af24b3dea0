import { msg } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Txt } from '../../../components';
import type { Extent } from '../../../domain/Scene';
import { useLocale } from '../../../hooks';
import { dayPalette } from '../../../theme';
import { InkCanvas, type InkStroke } from '../../ink';
import { fitInkToPad, type PadInk } from '../domain/signatureInk';

const pen = { colour: dayPalette.foreground, width: 3 };

interface PadSurfaceProps {
  /** Shown under the signature line. */
  signerName: string;
  ink: PadInk<InkStroke>;
  onStroke(stroke: InkStroke, padSize: Extent): void;
}

/** Fills the available space. When that changes, the strokes are refitted so that none is hidden. */
export function PadSurface({ signerName, ink, onStroke }: PadSurfaceProps): ReactElement {
  const { t } = useLocale();
  const [size, setSize] = useState<Extent>();
  const strokes = useMemo(() => (size ? fitInkToPad(ink, size) : []), [ink, size]);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  };
  return (
    <View className="flex-1 overflow-hidden rounded-2xl border border-input">
      <View aria-hidden className="absolute inset-x-6 bottom-[12%] gap-1">
        {strokes.length === 0 && (
          <Txt variant="small" tone="muted">
            {t(msg`Sign here`)}
          </Txt>
        )}
        <View className="min-h-8 border-t border-input pt-1">
          <Txt variant="title" numberOfLines={1}>
            {signerName}
          </Txt>
        </View>
      </View>
      <View testID="pad-surface" className="absolute inset-0" onLayout={handleLayout}>
        {size && (
          <InkCanvas
            name={t(msg`Signature pad`)}
            sheet={size}
            width={size.width}
            pen={pen}
            strokes={strokes}
            onStroke={stroke => onStroke(stroke, size)}
          />
        )}
      </View>
    </View>
  );
}
