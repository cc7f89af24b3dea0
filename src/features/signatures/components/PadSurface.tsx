import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '../../../components';
import { scaleToFit, type Extent } from '../../../domain/Scene';
import { dayPalette } from '../../../theme';
import { InkCanvas, type InkStroke } from '../../ink';

const pen = { colour: dayPalette.foreground, width: 3 };

interface PadSurfaceProps {
  strokes: InkStroke[];
  onStroke(stroke: InkStroke): void;
}

/** Fills the room it has. Once inked it keeps its shape, so turning the phone only scales it. */
export function PadSurface({ strokes, onStroke }: PadSurfaceProps): ReactElement {
  const [room, setRoom] = useState<Extent>();
  const [inkedSheet, setInkedSheet] = useState<Extent>();
  const sheet = strokes.length > 0 ? inkedSheet : room;
  return (
    <View className="min-h-24 flex-1 overflow-hidden rounded-2xl border border-input">
      <View className="absolute inset-x-6 bottom-1/4 border-b border-input pb-1">
        <Txt aria-hidden variant="small" tone="muted">
          Sign here
        </Txt>
      </View>
      <View
        className="absolute inset-0 items-center justify-center"
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 &&
          layout.height > 0 &&
          setRoom({ width: layout.width, height: layout.height })
        }
      >
        {room && sheet && (
          <InkCanvas
            name="Signature pad"
            sheet={sheet}
            width={sheet.width * scaleToFit(sheet, room)}
            pen={pen}
            strokes={strokes}
            onStroke={stroke => {
              setInkedSheet(sheet);
              onStroke(stroke);
            }}
          />
        )}
      </View>
    </View>
  );
}
