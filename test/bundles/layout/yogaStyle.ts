import type { Node, Yoga } from 'yoga-layout/load';
import type { ViewProps } from '../host/NativeView';

/** The value's type depends on the prop, and Yoga checks it. */
type StyleSetter = (node: Node, value: never) => void;

/** The suffixes of margin, padding and border props, and their Yoga edges. */
const edgeSuffixes = {
  '': 'all',
  Horizontal: 'horizontal',
  Vertical: 'vertical',
  Inline: 'horizontal',
  Block: 'vertical',
  Top: 'top',
  Right: 'right',
  Bottom: 'bottom',
  Left: 'left',
  Start: 'start',
  End: 'end',
};

function createStyleSetters(yoga: Yoga): Record<string, StyleSetter> {
  /** For example, `getConstant('align', 'flex-start')` is `yoga.ALIGN_FLEX_START`. */
  const getConstant = (prefix: string, value: string): never => {
    const name = `${prefix}_${value}`.replace('nowrap', 'no-wrap').replaceAll('-', '_');
    const constant = yoga[name.toUpperCase() as keyof Yoga];
    if (constant === undefined) {
      throw new Error(`Yoga has no ${prefix} value "${value}".`);
    }
    return constant as never;
  };
  const setters: Record<string, StyleSetter> = {
    alignContent: (node, value) => node.setAlignContent(getConstant('align', value)),
    alignItems: (node, value) => node.setAlignItems(getConstant('align', value)),
    alignSelf: (node, value) => node.setAlignSelf(getConstant('align', value)),
    aspectRatio: (node, value) => node.setAspectRatio(value),
    boxSizing: (node, value) => node.setBoxSizing(getConstant('box-sizing', value)),
    columnGap: (node, value) => node.setGap(yoga.GUTTER_COLUMN, value),
    direction: (node, value) => node.setDirection(getConstant('direction', value)),
    display: (node, value) => node.setDisplay(getConstant('display', value)),
    flex: (node, value) => node.setFlex(value),
    flexBasis: (node, value) => node.setFlexBasis(value),
    flexDirection: (node, value) => node.setFlexDirection(getConstant('flex-direction', value)),
    flexGrow: (node, value) => node.setFlexGrow(value),
    flexShrink: (node, value) => node.setFlexShrink(value),
    flexWrap: (node, value) => node.setFlexWrap(getConstant('wrap', value)),
    gap: (node, value) => node.setGap(yoga.GUTTER_ALL, value),
    height: (node, value) => node.setHeight(value),
    justifyContent: (node, value) => node.setJustifyContent(getConstant('justify', value)),
    maxHeight: (node, value) => node.setMaxHeight(value),
    maxWidth: (node, value) => node.setMaxWidth(value),
    minHeight: (node, value) => node.setMinHeight(value),
    minWidth: (node, value) => node.setMinWidth(value),
    overflow: (node, value) => node.setOverflow(getConstant('overflow', value)),
    position: (node, value) => node.setPositionType(getConstant('position-type', value)),
    rowGap: (node, value) => node.setGap(yoga.GUTTER_ROW, value),
    width: (node, value) => node.setWidth(value),
  };
  for (const [suffix, edgeName] of Object.entries(edgeSuffixes)) {
    const edge = getConstant('edge', edgeName);
    setters[`margin${suffix}`] = (node, value) => node.setMargin(edge, value);
    setters[`padding${suffix}`] = (node, value) => node.setPadding(edge, value);
    setters[`border${suffix}Width`] = (node, value) => node.setBorder(edge, value);
    setters[`inset${suffix}`] = (node, value) => node.setPosition(edge, value);
  }
  for (const edgeName of ['top', 'right', 'bottom', 'left', 'start', 'end']) {
    setters[edgeName] = (node, value) => node.setPosition(getConstant('edge', edgeName), value);
  }
  return setters;
}

/** Returns a function that sets the layout props among `props` on `node`. */
export function createStyleWriter(yoga: Yoga): (node: Node, props: ViewProps) => void {
  const setters = createStyleSetters(yoga);
  return (node, props) => {
    for (const [name, value] of Object.entries(props)) {
      setters[name]?.(node, value as never);
    }
  };
}
