import type { Insets, Point, Rect } from '../layout/geometry';

/** Props as Fabric receives them: styles are flattened in, and colours are ARGB integers. */
export interface ViewProps {
  [name: string]: unknown;
  accessibilityHint?: string;
  accessibilityLabel?: string;
  accessibilityRole?: string;
  accessibilityState?: Partial<Record<'checked' | 'disabled' | 'expanded' | 'selected', boolean>>;
  backgroundColor?: number;
  color?: number;
  fontFamily?: string;
  fontSize?: number;
  letterSpacing?: number;
  lineHeight?: number;
  maxFontSizeMultiplier?: number;
  numberOfLines?: number;
  placeholder?: string;
  pointerEvents?: string;
  role?: string;
  text?: string;
  zIndex?: number;
}

/** A mounted view. */
export interface NativeView {
  readonly tag: number;
  readonly componentName: string;
  /** React's fiber, which identifies the view in an event. */
  readonly instanceHandle: unknown;
  readonly parent: NativeView | undefined;
  props: ViewProps;
  children: NativeView[];
  /** Relative to the parent. */
  frame: Rect;
  margin: Insets;
  /** Border plus padding. */
  contentInsets: Insets;
  scrollOffset: Point;
}

export const isText = (view: NativeView): boolean => view.componentName === 'RCTText';
export const isTextInput = (view: NativeView): boolean => view.componentName.includes('TextInput');
export const isModal = (view: NativeView): boolean => view.componentName === 'RCTModalHostView';

/** The axis along which `view` scrolls, or `undefined` if it is not a scroll view. */
export function getScrollAxis(view: NativeView): 'x' | 'y' | undefined {
  if (!view.componentName.endsWith('ScrollView')) {
    return undefined;
  }
  return view.props.flexDirection === 'row' ? 'x' : 'y';
}

/** Nearest first. The list ends at a modal, whose content is in a window of its own. */
export function listAncestors(view: NativeView): NativeView[] {
  const ancestors: NativeView[] = [];
  for (let child = view; child.parent && !isModal(child); child = child.parent) {
    ancestors.push(child.parent);
  }
  return ancestors;
}

/** `root` and its descendants in tree order, without the subtrees that fail `isIncluded`. */
export function listSubtree(
  root: NativeView,
  isIncluded: (view: NativeView) => boolean = () => true,
): NativeView[] {
  const views: NativeView[] = [];
  const visit = (view: NativeView): void => {
    if (isIncluded(view)) {
      views.push(view);
      view.children.forEach(visit);
    }
  };
  visit(root);
  return views;
}

/** The characters of a text view, with those of its nested spans. */
export const getTextContent = (view: NativeView): string =>
  view.props.text ?? view.children.map(getTextContent).join('');
