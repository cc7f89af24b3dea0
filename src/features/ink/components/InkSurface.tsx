import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { DrawingView } from '../../../components';
import type { Drawing } from '../../../domain/Drawing';
import { clampNumber } from '../../../domain/services/math';
import { type InkPoint } from '../domain/geometry';
import type { Trail } from '../domain/tools';

interface InkSurfaceProps {
  /** The accessible name, and the gesture's test id. */
  name: string;
  /** The finished ink. Memoize it: a new object renders every path again. */
  drawing: Drawing;
  /** The width on screen. */
  width: number;
  buildPreview(trail: Trail): Drawing;
  onTrailEnd(trail: Trail): void;
}

/**
 * The touch surface of the signature pad, the sketch and photo markup.
 *
 * react-native-svg rasterizes a whole Svg when any child changes. The touch in progress therefore
 * has an Svg of its own, and a move costs the same however much ink is finished.
 */
export function InkSurface({
  name,
  drawing,
  width,
  buildPreview,
  onTrailEnd,
}: InkSurfaceProps): ReactElement {
  const trail = useRef<Trail>(null);
  const [preview, setPreview] = useState<Drawing>();
  const scale = width / drawing.width;

  const extendTrail = ({ x, y }: InkPoint): void => {
    const point = {
      x: clampNumber(x / scale, 0, drawing.width),
      y: clampNumber(y / scale, 0, drawing.height),
    };
    trail.current = trail.current ? [...trail.current, point] : [point];
    setPreview(buildPreview(trail.current));
  };
  const endTrail = (): void => {
    if (trail.current) {
      onTrailEnd(trail.current);
    }
    trail.current = null;
    setPreview(undefined);
  };
  const gesture = usePanGesture({
    testID: name,
    minDistance: 0,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: extendTrail,
    onUpdate: extendTrail,
    onFinalize: endTrail,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={name} collapsable={false}>
        <DrawingView drawing={drawing} width={width} />
        <View testID="ink-preview" style={StyleSheet.absoluteFill}>
          <DrawingView drawing={preview ?? { ...drawing, paths: [], labels: [] }} width={width} />
        </View>
      </View>
    </GestureDetector>
  );
}
