import { getScrollAxis, listAncestors, type NativeView } from '../host/NativeView';
import { axes, containsPoint, getWindowRect, type Point } from '../layout/geometry';
import { describeView, getTopWindow, isControl, isDisabled } from './accessibility';
import { createScreenError } from './findElement';
import { findTouchTarget } from './hitTest';

export type ScrollFunction = (scrollView: NativeView, offset: Point) => void;

export interface TouchLocation {
  /** The innermost view under the finger. */
  target: NativeView;
  point: Point;
}

function getCenter(view: NativeView): Point {
  const { x, y, width, height } = getWindowRect(view);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Centres `element` in each scroll view that does not show all of it. */
export function scrollIntoView(element: NativeView, scrollTo: ScrollFunction): void {
  for (const scrollView of listAncestors(element)) {
    const axis = getScrollAxis(scrollView);
    if (axis) {
      const { size } = axes[axis];
      const distance = getCenter(element)[axis] - getCenter(scrollView)[axis];
      if (Math.abs(distance) > (scrollView.frame[size] - element.frame[size]) / 2) {
        scrollTo(scrollView, { x: 0, y: 0, [axis]: scrollView.scrollOffset[axis] + distance });
      }
    }
  }
}

/** Hit-tests the centre of `element`. Throws if it is disabled, off screen or covered. */
export function locateTouch(root: NativeView, element: NativeView): TouchLocation {
  const createError = (state: string): Error =>
    createScreenError(root, `The ${describeView(element)} is ${state}.`);
  if (isDisabled(element)) {
    throw createError('disabled');
  }
  const point = getCenter(element);
  const target = findTouchTarget(getTopWindow(root), point);
  if (!target || !containsPoint(root.frame, point)) {
    throw createError('off screen');
  }
  const receiver = [target, ...listAncestors(target)].find(
    view => view === element || isControl(view),
  );
  if (receiver !== element) {
    throw createError(`covered by ${describeView(receiver ?? target)}`);
  }
  return { target, point };
}
