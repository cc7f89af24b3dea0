import { useRef, useState, type RefObject } from 'react';
import {
  Animated,
  type FlatList,
  type ScrollView,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { usePinchGesture, type PinchGesture } from 'react-native-gesture-handler';
import { clampNumber } from '../../../domain/services/math';

export const minZoom = 1;
export const maxZoom = 4;

const clampZoom = (zoom: number): number => clampNumber(zoom, minZoom, maxZoom);

interface Offset {
  x: number;
  y: number;
}

type ScrollerProps<Scroller> = { ref: RefObject<Scroller | null> } & Pick<
  ScrollViewProps,
  'onScroll' | 'onContentSizeChange'
>;

interface ViewerZoom {
  zoom: number;
  /** Keeps the content under `focalPoint`, in viewport coordinates, stationary. */
  applyZoom(zoom: number, focalPoint: Offset): void;
  pinchGesture: PinchGesture;
  /** Scales the viewport during a pinch. The pages are laid out again only when it ends. */
  pinchStyle: Animated.WithAnimatedObject<ViewStyle>;
  horizontalProps: ScrollerProps<ScrollView>;
  verticalProps: ScrollerProps<FlatList<number>>;
}

export function useViewerZoom(): ViewerZoom {
  const [zoom, setZoom] = useState(minZoom);
  const [pinchScale] = useState(() => new Animated.Value(1));
  const [pinchOrigin, setPinchOrigin] = useState<Offset>({ x: 0, y: 0 });
  const horizontalRef = useRef<ScrollView>(null);
  const verticalRef = useRef<FlatList<number>>(null);
  const scrollOffset = useRef<Offset>({ x: 0, y: 0 });
  // A scroll view clamps to its current content size, so each offset is applied after the resize.
  const pendingOffset = useRef<Partial<Offset>>({});

  const applyZoom = (requestedZoom: number, focalPoint: Offset): void => {
    const nextZoom = clampZoom(requestedZoom);
    if (nextZoom === zoom) {
      return;
    }
    const ratio = nextZoom / zoom;
    pendingOffset.current = {
      x: Math.max(0, (scrollOffset.current.x + focalPoint.x) * ratio - focalPoint.x),
      y: Math.max(0, (scrollOffset.current.y + focalPoint.y) * ratio - focalPoint.y),
    };
    setZoom(nextZoom);
  };

  const pinchGesture = usePinchGesture({
    disableReanimated: true,
    onActivate: ({ focalX, focalY }) =>
      setPinchOrigin({ x: Math.round(focalX), y: Math.round(focalY) }),
    onUpdate: ({ scale }) => pinchScale.setValue(clampZoom(zoom * scale) / zoom),
    onDeactivate: ({ scale }) => {
      pinchScale.setValue(1);
      applyZoom(zoom * scale, pinchOrigin);
    },
  });

  return {
    zoom,
    applyZoom,
    pinchGesture,
    pinchStyle: {
      flex: 1,
      transform: [{ scale: pinchScale }],
      transformOrigin: `${pinchOrigin.x}px ${pinchOrigin.y}px`,
    },
    horizontalProps: {
      ref: horizontalRef,
      onScroll: ({ nativeEvent }) => {
        scrollOffset.current.x = nativeEvent.contentOffset.x;
      },
      onContentSizeChange: () => {
        if (pendingOffset.current.x !== undefined) {
          horizontalRef.current?.scrollTo({ x: pendingOffset.current.x, animated: false });
          pendingOffset.current.x = undefined;
        }
      },
    },
    verticalProps: {
      ref: verticalRef,
      onScroll: ({ nativeEvent }) => {
        scrollOffset.current.y = nativeEvent.contentOffset.y;
      },
      onContentSizeChange: () => {
        if (pendingOffset.current.y !== undefined) {
          verticalRef.current?.scrollToOffset({ offset: pendingOffset.current.y, animated: false });
          pendingOffset.current.y = undefined;
        }
      },
    },
  };
}
