import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { DrawingView } from '../../../components';
import type { Extent } from '../../../domain/Scene';
import { settledStroke, strokePath, type InkPoint, type InkStroke } from '../domain/InkStroke';

interface InkCanvasProps {
  name: string;
  /** The size of the sheet in its own units, and the width at which it is shown. */
  sheet: Extent;
  width: number;
  pen: Omit<InkStroke, 'points'>;
  strokes: InkStroke[];
  onStroke(stroke: InkStroke): void;
}

/** A sheet to draw on with a finger. A move draws only the stroke in progress again. */
export function InkCanvas({
  name,
  sheet,
  width,
  pen,
  strokes,
  onStroke,
}: InkCanvasProps): ReactElement {
  const trail = useRef<InkPoint[]>([]);
  const [points, setPoints] = useState<InkPoint[]>([]);
  const scale = width / sheet.width;

  const extend = ({ x, y }: InkPoint): void => {
    const within = (value: number, most: number): number =>
      Math.min(most, Math.max(0, value / scale));
    trail.current = [...trail.current, { x: within(x, sheet.width), y: within(y, sheet.height) }];
    setPoints(trail.current);
  };
  const lift = (): void => {
    if (trail.current.length > 0) {
      onStroke(settledStroke({ ...pen, points: trail.current }));
    }
    trail.current = [];
    setPoints([]);
  };
  const gesture = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: extend,
    onUpdate: extend,
    onFinalize: lift,
  });

  const dried = useMemo(
    () => ({ ...sheet, paths: strokes.map(strokePath), labels: [] }),
    [sheet, strokes],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={name} collapsable={false}>
        <DrawingView drawing={dried} width={width} />
        <View style={StyleSheet.absoluteFill}>
          <DrawingView
            drawing={{
              ...sheet,
              paths: points.length > 0 ? [strokePath({ ...pen, points })] : [],
              labels: [],
            }}
            width={width}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
