import { getOffsetFrom, getWindowRect } from '../layout/geometry';
import type { CpuMeter } from './CpuMeter';
import type { NativeView, ViewProps } from './NativeView';
import { rootTag, type ShadowNode, type ViewTree } from './ViewTree';

type EventHandler = (instanceHandle: unknown, type: string, payload: object) => void;
type MeasureCallback = (...values: number[]) => void;
type NodeReference = Pick<ShadowNode, 'tag'>;

export interface MountListener {
  handleCommit(changedViews: Set<NativeView>): void;
  handleCommand(view: NativeView, command: string, args: unknown[]): void;
}

const eventPriorities = { default: 0, discrete: 1, continuous: 2, idle: 3 };

/** In `changes`, `null` resets a prop. */
function mergeProps(props: ViewProps, changes: ViewProps | null): ViewProps {
  return Object.fromEntries(
    Object.entries({ ...props, ...changes }).filter(([, value]) => value !== null),
  );
}

/** The native half of React Native's renderer: `nativeFabricUIManager` and the DOM module. */
export class FabricUiManager {
  /** Counts every shadow node, raw text included. */
  createdViewCount = 0;
  mountListener: MountListener | undefined;
  private eventHandler: EventHandler | undefined;
  private eventPriority = eventPriorities.default;

  constructor(
    private readonly tree: ViewTree,
    private readonly hostCpu: CpuMeter,
  ) {}

  /** Calls React synchronously. An event for an unmounted view is dropped. */
  dispatchEvent(view: NativeView, type: string, payload: object = {}): void {
    if (!this.tree.findView(view.tag)) {
      return;
    }
    this.eventPriority = eventPriorities.discrete;
    try {
      this.eventHandler?.(view.instanceHandle, type, { target: view.tag, ...payload });
    } finally {
      this.eventPriority = eventPriorities.default;
    }
  }

  createBinding(): object {
    return {
      ...this.createMeasureMethods(),
      createNode: (
        tag: number,
        componentName: string,
        _rootTag: number,
        props: ViewProps | null,
        instanceHandle: unknown,
      ): ShadowNode => {
        this.createdViewCount++;
        return this.cloneNode({ tag, componentName, instanceHandle, props: {} }, props, []);
      },
      cloneNodeWithNewChildren: (node: ShadowNode) => ({ ...node, children: [] }),
      cloneNodeWithNewProps: (node: ShadowNode, changes: ViewProps) =>
        this.cloneNode(node, changes, node.children),
      cloneNodeWithNewChildrenAndProps: (node: ShadowNode, changes: ViewProps) =>
        this.cloneNode(node, changes, []),
      appendChild: (parent: ShadowNode, child: ShadowNode) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (childSet: ShadowNode[], child: ShadowNode) => childSet.push(child),
      completeRoot: (_rootTag: number, childSet: ShadowNode[]) =>
        this.hostCpu.measure(() => {
          const changedViews = this.tree.commit(childSet);
          this.mountListener?.handleCommit(changedViews);
        }),
      dispatchCommand: this.withView((view, command: string, args: unknown[]) =>
        this.mountListener?.handleCommand(view, command, args),
      ),
      findShadowNodeByTag_DEPRECATED: (tag: number) => this.tree.findView(tag),
      registerEventHandler: (handler: EventHandler) => {
        this.eventHandler = handler;
      },
      configureNextLayoutAnimation: () => {},
      sendAccessibilityEvent: () => {},
      setIsJSResponder: () => {},
      unstable_DefaultEventPriority: eventPriorities.default,
      unstable_DiscreteEventPriority: eventPriorities.discrete,
      unstable_ContinuousEventPriority: eventPriorities.continuous,
      unstable_IdleEventPriority: eventPriorities.idle,
      unstable_getCurrentEventPriority: () => this.eventPriority,
    };
  }

  /** The module behind the methods of a `ref`. */
  createDomModule(): object {
    return {
      ...this.createMeasureMethods(),
      linkRootNode: () => ({ tag: rootTag }),
      isConnected: ({ tag }: NodeReference) => this.tree.findView(tag) !== undefined,
      getParentNode: this.withView(view => view.parent?.instanceHandle),
      getChildNodes: this.withView(view => view.children.map(child => child.instanceHandle)),
    };
  }

  private createMeasureMethods(): object {
    return {
      measure: this.withView((view, callback: MeasureCallback) => {
        const { x, y, width, height } = getWindowRect(view);
        callback(view.frame.x, view.frame.y, width, height, x, y);
      }),
      measureInWindow: this.withView((view, callback: MeasureCallback) => {
        const { x, y, width, height } = getWindowRect(view);
        callback(x, y, width, height);
      }),
      measureLayout: this.withView(
        (view, ancestor: NodeReference, onFailure: () => void, onSuccess: MeasureCallback) => {
          const offset = getOffsetFrom(ancestor.tag, view);
          if (offset) {
            onSuccess(offset.x, offset.y, view.frame.width, view.frame.height);
          } else {
            onFailure();
          }
        },
      ),
      getBoundingClientRect: this.withView(view => {
        const { x, y, width, height } = getWindowRect(view);
        return [x, y, width, height];
      }),
      // Animated calls it for transforms and opacity, which do not affect layout.
      setNativeProps: () => {},
    };
  }

  private cloneNode(
    node: Omit<ShadowNode, 'children'>,
    changes: ViewProps | null,
    children: ShadowNode[],
  ): ShadowNode {
    return {
      ...node,
      children,
      props: this.hostCpu.measure(() => mergeProps(node.props, changes)),
    };
  }

  /** Adapts `method` to take a shadow node. It does nothing for a node that is not mounted. */
  private withView<Args extends unknown[], Result>(
    method: (view: NativeView, ...args: Args) => Result,
  ): (node: NodeReference, ...args: Args) => Result | undefined {
    return (node, ...args) => {
      const view = this.tree.findView(node.tag);
      return view && method(view, ...args);
    };
  }
}
