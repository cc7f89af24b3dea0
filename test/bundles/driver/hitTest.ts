import { isText, type NativeView } from '../host/NativeView';
import { containsPoint, getWindowRect, type Point } from '../layout/geometry';
import { isDisplayed } from './accessibility';

/** Returns the topmost view under `view` that receives a touch at `point` in the window. */
export function findTouchTarget(view: NativeView, point: Point): NativeView | undefined {
  const { pointerEvents = 'auto', overflow = 'visible' } = view.props;
  if (pointerEvents === 'none' || !isDisplayed(view)) {
    return undefined;
  }
  const isInside = containsPoint(getWindowRect(view), point);
  if (pointerEvents !== 'box-only' && !isText(view) && (isInside || overflow === 'visible')) {
    const frontToBack = [...view.children]
      .sort((first, second) => (first.props.zIndex ?? 0) - (second.props.zIndex ?? 0))
      .reverse();
    for (const child of frontToBack) {
      const target = findTouchTarget(child, point);
      if (target) {
        return target;
      }
    }
  }
  return isInside && pointerEvents !== 'box-none' ? view : undefined;
}
