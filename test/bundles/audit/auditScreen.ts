import {
  describeView,
  getAccessibleName,
  getTopWindow,
  isControl,
  listExposedViews,
} from '../driver/accessibility';
import type { DeviceSettings } from '../host/DeviceSettings';
import { getScrollAxis, getTextContent, isText, isTextInput } from '../host/NativeView';
import type { NativeView } from '../host/NativeView';
import { axes } from '../layout/geometry';
import {
  findOverflowDefects,
  findSafeAreaDefects,
  findWrapDefects,
  tolerance,
} from './overflowDefects';
import { findContentDefects, findTextFitDefects, findTextStyleDefects } from './textDefects';

interface AuditRule {
  appliesTo(view: NativeView): boolean;
  findDefects(view: NativeView, settings: DeviceSettings): string[];
}

const minTargetSize = 48;

/** Only a drawing's labels are positioned absolutely, and the drawing decides their layout. */
const isFlowText = (view: NativeView): boolean =>
  isTextInput(view) ||
  (isText(view) && view.props.position !== 'absolute' && getTextContent(view) !== '');

const isGestureSurface = (view: NativeView): boolean =>
  view.parent?.componentName === 'RNGestureHandlerDetector';

const hasArea = ({ frame }: NativeView): boolean => frame.width > 0 && frame.height > 0;

/** A thumbnail crops its picture by design. */
const isCroppedPicture = (view: NativeView): boolean =>
  view.parent?.props.overflow === 'hidden' &&
  !listExposedViews(view).some(each => isFlowText(each) || isControl(each));

function findTargetDefects({ frame: { width, height } }: NativeView): string[] {
  return Math.min(width, height) < minTargetSize - tolerance
    ? [`has a ${width}×${height} touch target`]
    : [];
}

function findViewportDefects(scrollView: NativeView): string[] {
  const { size } = axes[getScrollAxis(scrollView) ?? 'y'];
  const contentLength = scrollView.children.at(-1)?.frame[size] ?? 0;
  return scrollView.frame[size] < Math.min(contentLength, minTargetSize) - tolerance
    ? [`scrolls in a ${size} of ${scrollView.frame[size]}`]
    : [];
}

/** These crash or draw nothing on a phone. */
function findInvalidContent({ componentName, props, parent }: NativeView): string[] {
  if (componentName === 'RCTRawText') {
    return parent?.componentName.includes('Text') ? [] : [`has "${props.text}" outside a <Text>`];
  }
  return Object.entries(props)
    .filter(([name, value]) => Number.isNaN(value) || (name === 'd' && /NaN|Inf/.test(`${value}`)))
    .map(([name]) => `has a non-finite ${name}`);
}

const rules: AuditRule[] = [
  { appliesTo: () => true, findDefects: findInvalidContent },
  { appliesTo: () => true, findDefects: findWrapDefects },
  { appliesTo: view => hasArea(view) && !isCroppedPicture(view), findDefects: findOverflowDefects },
  { appliesTo: view => isControl(view) || isFlowText(view), findDefects: findSafeAreaDefects },
  { appliesTo: view => isControl(view) || isGestureSurface(view), findDefects: findTargetDefects },
  {
    appliesTo: isControl,
    findDefects: view => (getAccessibleName(view) ? [] : ['has no accessible name']),
  },
  { appliesTo: view => getScrollAxis(view) !== undefined, findDefects: findViewportDefects },
  { appliesTo: isText, findDefects: findContentDefects },
  { appliesTo: isFlowText, findDefects: findTextFitDefects },
  { appliesTo: isFlowText, findDefects: findTextStyleDefects },
];

/** Returns one line for each defect in the top modal, or in the current screen if there is none. */
export function auditScreen(root: NativeView, settings: DeviceSettings): string[] {
  return listExposedViews(getTopWindow(root)).flatMap(view =>
    rules
      .filter(rule => rule.appliesTo(view))
      .flatMap(rule => rule.findDefects(view, settings))
      .map(defect => `${describeView(view)} ${defect}`),
  );
}
