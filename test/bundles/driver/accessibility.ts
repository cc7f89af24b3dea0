import { getTextContent, isModal, isText, isTextInput, listSubtree } from '../host/NativeView';
import type { NativeView } from '../host/NativeView';

const controlRoles = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab', 'textbox'];

/** False for a view that is not drawn, such as a screen below the top of its stack. */
export function isDisplayed(view: NativeView): boolean {
  const { props, parent } = view;
  const isBuriedScreen =
    parent?.componentName === 'RNSScreenStack' && view !== parent.children.at(-1);
  const isInactiveTab = view.componentName === 'RNSScreen' && props.activityState === 0;
  return props.display !== 'none' && !isBuriedScreen && !isInactiveTab;
}

const isExposed = (view: NativeView): boolean =>
  isDisplayed(view) &&
  !view.props.accessibilityElementsHidden &&
  view.props.importantForAccessibility !== 'no-hide-descendants';

/** The modal that was presented last, or `root` if there is none. Tags rise in creation order. */
export function getTopWindow(root: NativeView): NativeView {
  const modals = listSubtree(root).filter(isModal);
  return modals.sort((first, second) => first.tag - second.tag).at(-1) ?? root;
}

/** The views under `root` that a screen reader can reach, including those scrolled out of view. */
export const listExposedViews = (root: NativeView): NativeView[] => listSubtree(root, isExposed);

export function getRole(view: NativeView): string | undefined {
  const implicitRole = isTextInput(view) ? 'textbox' : isText(view) ? 'text' : undefined;
  return view.props.role ?? view.props.accessibilityRole ?? implicitRole;
}

export const isControl = (view: NativeView): boolean => controlRoles.includes(getRole(view) ?? '');

export const isDisabled = ({ props }: NativeView): boolean =>
  props.accessibilityState?.disabled === true || props.editable === false;

export const getVisibleText = (view: NativeView): string =>
  listExposedViews(view).filter(isText).map(getTextContent).join(' ');

/** The label, or else the text of a text view or control. Empty for any other view. */
export function getAccessibleName(view: NativeView): string {
  return (
    view.props.accessibilityLabel ?? (isText(view) || isControl(view) ? getVisibleText(view) : '')
  );
}

/** The text of `view`, or else of its nearest ancestor that has any. */
const getNearestText = (view: NativeView): string =>
  getVisibleText(view) || (view.parent ? getNearestText(view.parent) : '');

/** For a failure message, such as `button "Save"`. */
export function describeView(view: NativeView): string {
  const name = getAccessibleName(view) || getVisibleText(view);
  const text = name || getNearestText(view);
  const kind = getRole(view) ?? view.componentName;
  return `${kind} ${text === name ? '' : 'near '}${JSON.stringify(text.slice(0, 160))}`;
}
