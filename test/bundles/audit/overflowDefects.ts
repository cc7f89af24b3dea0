import { getScrollAxis, listAncestors, type NativeView, type ViewProps } from '../host/NativeView';
import type { DeviceSettings } from '../host/DeviceSettings';
import { axes, getSafeAreaInsets, getWindowRect } from '../layout/geometry';

/** In points. Yoga rounds each edge to a pixel, and text outward. */
export const tolerance = 1;

const hasZeroBasis = ({ flexBasis }: ViewProps): boolean => flexBasis === 0 || flexBasis === '0%';
const isLayoutBox = (view: NativeView): boolean => view.props.display !== 'contents';

/** Reports a view that leaves its parent's content box. A negative margin permits that much. */
export function findOverflowDefects(view: NativeView): string[] {
  const parent = listAncestors(view).find(isLayoutBox);
  if (!parent || !isLayoutBox(view) || view.props.position === 'absolute') {
    return [];
  }
  const { frame, margin } = view;
  return Object.values(axes).flatMap(({ position, size, start, end }) => {
    const startExcess = parent.contentInsets[start] - frame[position] + Math.min(0, margin[start]);
    const contentEnd = parent.frame[size] - parent.contentInsets[end];
    const endExcess = frame[position] + frame[size] - contentEnd + Math.min(0, margin[end]);
    const excess = Math.max(startExcess, endExcess);
    return excess > tolerance && getScrollAxis(parent) !== position
      ? [`overflows its parent's ${size} by ${Math.round(excess)}`]
      : [];
  });
}

/** Reports a view under a system bar or off screen, on an axis along which it does not scroll. */
export function findSafeAreaDefects(view: NativeView, settings: DeviceSettings): string[] {
  const scrollAxes = listAncestors(view).map(getScrollAxis);
  const overlap = getSafeAreaInsets(getWindowRect(view), settings);
  return Object.values(axes)
    .filter(({ position }) => !scrollAxes.includes(position))
    .flatMap(({ start, end }) => [start, end])
    .filter(edge => overlap[edge] > tolerance)
    .map(edge => `crosses the ${edge} edge of the safe area by ${Math.round(overlap[edge])}`);
}

/**
 * Yoga gives a row's only flexible child a basis of 0 if it both grows and shrinks. Unlike in a
 * browser, the row then squeezes that child and does not wrap.
 */
export function findWrapDefects({ props, children }: NativeView): string[] {
  if (props.flexWrap !== 'wrap' || children.length < 2) {
    return [];
  }
  const [style, ...otherStyles] = children
    .map(child => child.props)
    .filter(({ flex, flexGrow, flexShrink }) => flex || flexGrow || flexShrink);
  return otherStyles.length === 0 && style?.flexGrow && style.flexShrink && !hasZeroBasis(style)
    ? ['cannot wrap: give its only flexible child "max-w-full" in place of "shrink"']
    : [];
}
