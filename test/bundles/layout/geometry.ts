import type { DeviceSettings } from '../host/DeviceSettings';
import { getScrollAxis, isModal, listAncestors, type NativeView } from '../host/NativeView';

export type Point = Record<'x' | 'y', number>;
export type Size = Record<'width' | 'height', number>;
export type Rect = Point & Size;
export type Insets = Record<'top' | 'right' | 'bottom' | 'left', number>;

export const zeroInsets: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** The keys of `Rect` and `Insets` along each axis. */
export const axes = {
  x: { position: 'x', size: 'width', start: 'left', end: 'right' },
  y: { position: 'y', size: 'height', start: 'top', end: 'bottom' },
} as const;

export const containsPoint = ({ x, y, width, height }: Rect, point: Point): boolean =>
  point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;

/** The position of `view` on screen, after scrolling. Transforms are ignored. */
export function getWindowRect(view: NativeView): Rect {
  const rect = { ...view.frame, x: 0, y: 0 };
  for (const { frame, parent } of [view, ...listAncestors(view)].filter(each => !isModal(each))) {
    rect.x += frame.x - (parent?.scrollOffset.x ?? 0);
    rect.y += frame.y - (parent?.scrollOffset.y ?? 0);
  }
  return rect;
}

/** The unscrolled position of `view` in the view `ancestorTag`, or `undefined` if it is outside. */
export function getOffsetFrom(ancestorTag: number, view: NativeView): Point | undefined {
  if (view.tag === ancestorTag) {
    return { x: 0, y: 0 };
  }
  const offset = view.parent && getOffsetFrom(ancestorTag, view.parent);
  return offset && { x: offset.x + view.frame.x, y: offset.y + view.frame.y };
}

/** How far the system bars reach into `rect`, which is in window coordinates. */
export function getSafeAreaInsets(
  { x, y, width, height }: Rect,
  { windowSize, safeAreaInsets }: DeviceSettings,
): Insets {
  return {
    top: Math.max(0, safeAreaInsets.top - y),
    right: Math.max(0, safeAreaInsets.right - (windowSize.width - x - width)),
    bottom: Math.max(0, safeAreaInsets.bottom - (windowSize.height - y - height)),
    left: Math.max(0, safeAreaInsets.left - x),
  };
}

export function clampScrollOffset(scrollView: NativeView, offset: Point): Point {
  const { position, size } = axes[getScrollAxis(scrollView) ?? 'y'];
  const contentLength = scrollView.children.at(-1)?.frame[size] ?? 0;
  const maxOffset = contentLength - scrollView.frame[size];
  return { x: 0, y: 0, [position]: Math.max(0, Math.min(offset[position], maxOffset)) };
}
