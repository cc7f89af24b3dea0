import { defaultSettings } from '../host/DeviceSettings';
import { ViewTree } from '../host/ViewTree';
import { LayoutEngine } from '../layout/LayoutEngine';

export const colors = { black: 0xff000000, navy: 0xff0f172a, white: 0xffffffff };

let lastTag = 1;

export function createNode(componentName, props, ...children) {
  return { tag: ++lastTag, componentName, instanceHandle: null, props, children };
}

export const createView = (props, ...children) => createNode('RCTView', props, ...children);

export function createText(text, props = {}) {
  const style = { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 24, color: colors.black };
  return createNode('RCTText', { ...style, ...props }, createNode('RCTRawText', { text }));
}

export const createButton = (accessibilityLabel, props = {}) =>
  createView({ role: 'button', accessibilityLabel, width: 48, height: 48, ...props });

export const createScrollView = (props, ...children) =>
  createNode(
    'RCTScrollView',
    { overflow: 'scroll', flexShrink: 1, ...props },
    createView({}, ...children),
  );

export const createModal = (...children) =>
  createNode('RCTModalHostView', { position: 'absolute', paddingVertical: 24 }, ...children);

/** Lays `children` out in the safe area of a white screen, and returns the root view. */
export async function mountViews(...children) {
  const tree = new ViewTree(await LayoutEngine.create(defaultSettings));
  const screenStyle = { flex: 1, paddingVertical: 24, backgroundColor: colors.white };
  tree.commit([createView(screenStyle, ...children)]);
  return tree.root;
}
