import { zeroInsets } from '../layout/geometry';
import type { LayoutEngine } from '../layout/LayoutEngine';
import type { NativeView, ViewProps } from './NativeView';

/** An immutable node of Fabric's tree. React clones the path to each change. */
export interface ShadowNode {
  tag: number;
  componentName: string;
  instanceHandle: unknown;
  props: ViewProps;
  children: ShadowNode[];
}

export const rootTag = 1;

/** The mounted views. A commit visits only the nodes that React cloned. */
export class ViewTree {
  readonly root: NativeView;
  private readonly views = new Map<number, NativeView>();
  private readonly committedNodes = new WeakMap<NativeView, ShadowNode>();

  constructor(private readonly layout: LayoutEngine) {
    this.commit([]);
    this.root = this.views.get(rootTag) as NativeView;
  }

  get viewCount(): number {
    return this.views.size - 1;
  }

  findView(tag: number): NativeView | undefined {
    return this.views.get(tag);
  }

  /** Mounts and lays out `children`. Returns the views whose props, subtree or layout changed. */
  commit(children: ShadowNode[]): Set<NativeView> {
    const changedViews = new Set<NativeView>();
    const root = this.mount(
      { tag: rootTag, componentName: 'RootView', instanceHandle: null, props: {}, children },
      undefined,
      changedViews,
    );
    this.layout.calculate(root).forEach(view => changedViews.add(view));
    return changedViews;
  }

  /** Frees the Yoga nodes, which the garbage collector does not reach. */
  dispose(): void {
    this.unmount(this.root);
  }

  private mount(
    node: ShadowNode,
    parent: NativeView | undefined,
    changedViews: Set<NativeView>,
  ): NativeView {
    const view = this.views.get(node.tag) ?? this.createView(node, parent);
    if (this.committedNodes.get(view) === node) {
      return view;
    }
    this.committedNodes.set(view, node);
    changedViews.add(view);

    const previous = { props: view.props, children: view.children };
    view.props = node.props;
    view.children = node.children.map(child => this.mount(child, view, changedViews));
    const keptChildren = new Set(view.children);
    this.layout.update(view, previous);
    previous.children.filter(child => !keptChildren.has(child)).forEach(this.unmount);
    return view;
  }

  private createView(node: ShadowNode, parent: NativeView | undefined): NativeView {
    const view: NativeView = {
      ...node,
      parent,
      props: {},
      children: [],
      frame: { x: 0, y: 0, width: 0, height: 0 },
      margin: zeroInsets,
      contentInsets: zeroInsets,
      scrollOffset: { x: 0, y: 0 },
    };
    this.views.set(view.tag, view);
    this.layout.add(view);
    return view;
  }

  private readonly unmount = (view: NativeView): void => {
    view.children.forEach(this.unmount);
    this.layout.remove(view);
    this.views.delete(view.tag);
  };
}
