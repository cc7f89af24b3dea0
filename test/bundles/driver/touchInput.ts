import type { RunningApp } from '../host/launchApp';
import { listAncestors, type NativeView } from '../host/NativeView';
import { getWindowRect, type Point } from '../layout/geometry';

const frameMs = 16;
/** The values of react-native-gesture-handler's `State`. */
const gestureStates = { undetermined: 0, began: 2, active: 4, end: 5 };

/** Holds one finger on `target` for `durationMs`. `point` is in window coordinates. */
export async function sendTouch(
  app: RunningApp,
  target: NativeView,
  point: Point,
  durationMs: number,
): Promise<void> {
  const origin = getWindowRect(target);
  const touch = {
    identifier: 0,
    target: target.tag,
    timestamp: app.clock.now,
    pageX: point.x,
    pageY: point.y,
    locationX: point.x - origin.x,
    locationY: point.y - origin.y,
  };
  const event = { ...touch, changedTouches: [touch] };
  app.dispatchEvent(target, 'topTouchStart', { ...event, touches: [touch] });
  await app.clock.advance(durationMs);
  app.dispatchEvent(target, 'topTouchEnd', { ...event, touches: [] });
}

/** Runs the gesture of the nearest `GestureDetector` around `view`, one of `samples` a frame. */
export async function sendGesture(
  app: RunningApp,
  view: NativeView,
  samples: object[],
): Promise<void> {
  const detector = listAncestors(view).find(
    ancestor => ancestor.componentName === 'RNGestureHandlerDetector',
  );
  if (!detector) {
    throw new Error(`${view.componentName} is not inside a GestureDetector.`);
  }
  const [handlerTag] = detector.props.handlerTags as number[];
  let state = gestureStates.undetermined;
  const changeState = (nextState: number, handlerData: object | undefined): void => {
    const event = { handlerTag, oldState: state, state: nextState, handlerData };
    state = nextState;
    app.dispatchEvent(detector, 'topGestureHandlerStateChange', event);
  };

  changeState(gestureStates.began, samples[0]);
  changeState(gestureStates.active, samples[0]);
  for (const handlerData of samples.slice(1)) {
    await app.clock.advance(frameMs);
    app.dispatchEvent(detector, 'topGestureHandlerEvent', { handlerTag, state, handlerData });
  }
  await app.clock.advance(frameMs);
  changeState(gestureStates.end, samples.at(-1));
}
