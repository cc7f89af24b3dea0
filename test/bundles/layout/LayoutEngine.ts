import type { Config, Edge, MeasureFunction, Node, Yoga } from 'yoga-layout/load';
import type { DeviceSettings } from '../host/DeviceSettings';
import { isModal, isText, isTextInput, listAncestors } from '../host/NativeView';
import type { NativeView, ViewProps } from '../host/NativeView';
import { getSafeAreaInsets, getWindowRect, type Insets } from './geometry';
import { layOutText } from './textLayout';
import { createStyleWriter } from './yogaStyle';

/** An estimate of the intrinsic size of iOS's inline calendar. */
const calendarSize = { width: 320, height: 330 };

/** The children of these views are spans or shapes, which Yoga does not lay out. */
const isLayoutLeaf = (view: NativeView): boolean =>
  isText(view) || isTextInput(view) || view.componentName.startsWith('RNSVG');

/** Mirrors the view tree in Yoga, and writes the computed layout back to the views. */
export class LayoutEngine {
  private readonly nodes = new Map<NativeView, Node>();
  private readonly safeAreaViews = new Set<NativeView>();
  private readonly config: Config;
  private readonly writeStyle: ReturnType<typeof createStyleWriter>;

  static async create(settings: DeviceSettings): Promise<LayoutEngine> {
    // The package is an ES module with a top-level await, so it cannot be required.
    const { default: yoga } = await import('yoga-layout');
    return new LayoutEngine(yoga, settings);
  }

  private constructor(
    private readonly yoga: Yoga,
    private readonly settings: DeviceSettings,
  ) {
    this.writeStyle = createStyleWriter(yoga);
    this.config = yoga.Config.create();
    // React Native keeps all of Yoga's departures from CSS.
    this.config.setErrata(yoga.ERRATA_ALL);
    this.config.setPointScaleFactor(settings.pixelRatio);
  }

  add(view: NativeView): void {
    if (view.parent && (isLayoutLeaf(view.parent) || !this.nodes.has(view.parent))) {
      return;
    }
    const node = this.yoga.Node.create(this.config);
    node.setMeasureFunc(this.createMeasureFunction(view));
    this.nodes.set(view, node);
    if (view.componentName === 'RNCSafeAreaView') {
      this.safeAreaViews.add(view);
    }
  }

  update(view: NativeView, previous: Pick<NativeView, 'props' | 'children'>): void {
    const node = this.nodes.get(view);
    if (!node) {
      return;
    }
    if (view.props !== previous.props) {
      this.updateStyle(view);
    }
    if (isText(view) || isTextInput(view)) {
      node.markDirty();
    }
    const hasSameChildren =
      view.children.length === previous.children.length &&
      view.children.every((child, index) => child === previous.children[index]);
    if (!hasSameChildren) {
      this.listNodes(previous.children).forEach(child => node.removeChild(child));
      this.listNodes(view.children).forEach((child, index) => node.insertChild(child, index));
    }
  }

  remove(view: NativeView): void {
    this.nodes.get(view)?.free();
    this.nodes.delete(view);
    this.safeAreaViews.delete(view);
  }

  /** Returns the views that Yoga laid out again. */
  calculate(root: NativeView): NativeView[] {
    const laidOutViews: NativeView[] = [];
    const runPass = (): void => {
      this.nodes.get(root)?.calculateLayout(undefined, undefined, this.yoga.DIRECTION_LTR);
      this.readLayout(root, laidOutViews);
    };
    runPass();
    // A safe area's padding depends on where the first pass put its provider.
    this.safeAreaViews.forEach(view => this.updateStyle(view));
    runPass();
    return laidOutViews;
  }

  private listNodes(views: NativeView[]): Node[] {
    return views.flatMap(view => this.nodes.get(view) ?? []);
  }

  private createMeasureFunction(view: NativeView): MeasureFunction | null {
    // Yoga passes NaN for an unconstrained width.
    const toMaxWidth = (width: number): number => (Number.isNaN(width) ? Infinity : width);
    if (isText(view) || isTextInput(view)) {
      return width => layOutText(view, toMaxWidth(width), this.settings.fontScale);
    }
    if (view.componentName === 'RNDateTimePicker') {
      return width => ({ ...calendarSize, width: Math.min(calendarSize.width, toMaxWidth(width)) });
    }
    return null;
  }

  /** Copying from a new node resets removed props, and marks the node dirty only on a change. */
  private updateStyle(view: NativeView): void {
    const template = this.yoga.Node.create(this.config);
    this.writeStyle(template, view.props);
    this.writeStyle(template, this.getNativeStyle(view));
    this.nodes.get(view)?.copyStyle(template);
    template.free();
  }

  /** The style that a native component imposes on its own shadow node. */
  private getNativeStyle(view: NativeView): ViewProps {
    if (!view.parent || isModal(view)) {
      return this.settings.windowSize;
    }
    if (!this.safeAreaViews.has(view)) {
      return {};
    }
    const provider = listAncestors(view).find(each => each.componentName === 'RNCSafeAreaProvider');
    const insets = getSafeAreaInsets(getWindowRect(provider ?? view), this.settings);
    const edges = view.props.edges as Record<keyof Insets, string>;
    const getInset = (edge: keyof Insets): number => (edges[edge] === 'off' ? 0 : insets[edge]);
    // A border adds to the view's own padding, as the library's default "additive" mode does.
    return {
      borderTopWidth: getInset('top'),
      borderRightWidth: getInset('right'),
      borderBottomWidth: getInset('bottom'),
      borderLeftWidth: getInset('left'),
    };
  }

  private readLayout(view: NativeView, laidOutViews: NativeView[]): void {
    const node = this.nodes.get(view);
    if (!node?.hasNewLayout()) {
      return;
    }
    node.markLayoutSeen();
    const { left, top, width, height } = node.getComputedLayout();
    view.frame = { x: left, y: top, width, height };
    view.margin = this.readInsets(edge => node.getComputedMargin(edge));
    view.contentInsets = this.readInsets(
      edge => node.getComputedBorder(edge) + node.getComputedPadding(edge),
    );
    laidOutViews.push(view);
    view.children.forEach(child => this.readLayout(child, laidOutViews));
  }

  private readInsets(getValue: (edge: Edge) => number): Insets {
    return {
      top: getValue(this.yoga.EDGE_TOP),
      right: getValue(this.yoga.EDGE_RIGHT),
      bottom: getValue(this.yoga.EDGE_BOTTOM),
      left: getValue(this.yoga.EDGE_LEFT),
    };
  }
}
