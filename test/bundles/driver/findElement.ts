import { listSubtree, type NativeView } from '../host/NativeView';
import {
  describeView,
  getAccessibleName,
  getRole,
  getTopWindow,
  isControl,
  listExposedViews,
} from './accessibility';

export type NamePattern = string | RegExp;

/** Stands for every control role but `textbox`. */
export const pressableRole = 'pressable';

export function hasRole(view: NativeView, role: string | undefined): boolean {
  return role === pressableRole
    ? isControl(view) && getRole(view) !== 'textbox'
    : role === undefined || getRole(view) === role;
}

function isMatch(view: NativeView, name: NamePattern, role: string | undefined): boolean {
  if (!hasRole(view, role)) {
    return false;
  }
  const actualName = getAccessibleName(view);
  return typeof name === 'string' ? actualName === name : name.test(actualName);
}

/** The named views of the top window, in reading order. */
export const listElements = (root: NativeView): NativeView[] =>
  listExposedViews(getTopWindow(root)).filter(getAccessibleName);

export const listMatches = (root: NativeView, name: NamePattern, role?: string): NativeView[] =>
  listElements(root).filter(view => isMatch(view, name, role));

/** Lists the roles and names on screen, one to a line. */
export function describeScreen(root: NativeView): string {
  const elements = listElements(root);
  const controlNames = new Set(elements.filter(isControl).map(getAccessibleName));
  const lines = elements
    .filter(view => getRole(view) !== 'text' || !controlNames.has(getAccessibleName(view)))
    .map(view => `  ${describeView(view)}`);
  return ['On screen:', ...lines].join('\n');
}

export const createScreenError = (root: NativeView, reason: string): Error =>
  new Error(`${reason} ${describeScreen(root)}`);

/** Throws unless exactly one element of the top window has `name` and `role`. */
export function findElement(root: NativeView, name: NamePattern, role?: string): NativeView {
  const [match, ...otherMatches] = listMatches(root, name, role);
  const query = `${role ?? 'element'} ${typeof name === 'string' ? `"${name}"` : name}`;
  if (!match) {
    const isMounted = listSubtree(root).some(view => isMatch(view, name, role));
    const reason = isMounted
      ? `The ${query} is hidden or behind a modal.`
      : `There is no ${query}.`;
    throw createScreenError(root, reason);
  }
  if (otherMatches.length > 0) {
    throw createScreenError(root, `There is more than one ${query}.`);
  }
  return match;
}
