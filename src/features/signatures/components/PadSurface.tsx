import equal from 'fast-deep-equal';
import { useMemo, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Txt } from '../../../components';
import type { Extent } from '../../../domain/Scene';
import { dayPalette } from '../../../theme';
import { InkCanvas, type InkStroke } from '../../ink';
import { fitStrokesToPad } from '../domain/signatureInk';

const pen = { colour: dayPalette.foreground, width: 3 };

interface PadSurfaceProps {
  /** Shown under the signature line. */
  signerName: string;
  strokes: InkStroke[];
  onChange(strokes: InkStroke[]): void;
}

/** Fills the available space. When that changes, the strokes are refitted so that none is hidden. */
export function PadSurface({ signerName, strokes, onChange }: PadSurfaceProps): ReactElement {
  const [size, setSize] = useState<Extent>();
  /** The size at the last stroke, which is the coordinate space of `strokes`. */
  const [drawnSize, setDrawnSize] = useState<Extent>();
  const visibleStrokes = useMemo(
    () => (size && !equal(size, drawnSize) ? fitStrokesToPad(strokes, size) : strokes),
    [drawnSize, size, strokes],
  );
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
            Sign here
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
            name="Signature pad"
            sheet={size}
            width={size.width}
            pen={pen}
            strokes={visibleStrokes}
            onStroke={stroke => {
              setDrawnSize(size);
              onChange([...visibleStrokes, stroke]);
            }}
          />
        )}
      </View>
    </View>
  );
}
