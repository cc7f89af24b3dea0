import { clampScrollOffset, getSafeAreaInsets, getWindowRect } from '../layout/geometry';
import type { Point, Size } from '../layout/geometry';
import type { DeviceSettings } from './DeviceSettings';
import type { FabricUiManager, MountListener } from './FabricUiManager';
import { getScrollAxis, isModal, isTextInput, type NativeView } from './NativeView';
import type { ProblemLog } from './ProblemLog';
import type { VirtualClock } from './VirtualClock';

const transitionMs = 300;
const ignoredCommands = ['flashScrollIndicators', 'hotspotUpdate', 'setPressed'];

interface Dependencies {
  settings: DeviceSettings;
  uiManager: FabricUiManager;
  clock: VirtualClock;
  problems: ProblemLog;
  /** Returns `undefined` for a file that is missing or is not an image. */
  getImageSize(uri: string): Size | undefined;
}

/** The events that native views emit by themselves, and the commands that they accept. */
export class NativeComponents implements MountListener {
  focusedInput: NativeView | undefined;
  private readonly reportedStates = new WeakMap<NativeView, Map<string, string>>();

  constructor(private readonly dependencies: Dependencies) {}

  handleCommit(changedViews: Set<NativeView>): void {
    for (const view of changedViews) {
      if (view.props.onLayout && this.hasChanged(view, 'frame', view.frame)) {
        this.emit(view, 'topLayout', { layout: view.frame });
      }
      if (isModal(view)) {
        this.updateModal(view);
      } else if (getScrollAxis(view)) {
        this.scrollTo(view, view.scrollOffset);
      } else if (isTextInput(view)) {
        this.updateTextInput(view);
      } else if (view.componentName === 'RCTImageView') {
        this.updateImage(view);
      } else if (view.componentName === 'RNCSafeAreaProvider') {
        this.updateSafeAreaProvider(view);
      } else if (view.componentName === 'RNSScreenStack') {
        this.updateScreenStack(view);
      }
    }
  }

  handleCommand(view: NativeView, command: string, args: unknown[]): void {
    if (command === 'focus') {
      this.setFocus(view);
    } else if (command === 'blur') {
      this.setFocus(this.focusedInput === view ? undefined : this.focusedInput);
    } else if (command === 'scrollTo') {
      this.scrollTo(view, { x: Number(args[0]), y: Number(args[1]) });
    } else if (command === 'scrollToEnd') {
      this.scrollTo(view, { x: Infinity, y: Infinity });
    } else if (command === 'setTextAndSelection') {
      // An input shows its `text` prop, which React has already set to the same value.
    } else if (!ignoredCommands.includes(command)) {
      this.dependencies.problems.add(`The host has no ${view.componentName} command "${command}".`);
    }
  }

  setFocus(input: NativeView | undefined): void {
    if (input === this.focusedInput) {
      return;
    }
    if (this.focusedInput) {
      this.emit(this.focusedInput, 'topBlur');
      this.emit(this.focusedInput, 'topEndEditing', { text: this.focusedInput.props.text });
    }
    this.focusedInput = input;
    if (input) {
      this.emit(input, 'topFocus');
    }
  }

  /** Clamps `offset` to the content. */
  scrollTo(scrollView: NativeView, offset: Point): void {
    const contentOffset = clampScrollOffset(scrollView, offset);
    const { x, y } = scrollView.scrollOffset;
    if (contentOffset.x === x && contentOffset.y === y) {
      return;
    }
    scrollView.scrollOffset = contentOffset;
    this.emit(scrollView, 'topScroll', {
      contentOffset,
      contentSize: scrollView.children.at(-1)?.frame,
      layoutMeasurement: scrollView.frame,
      zoomScale: 1,
    });
  }

  private updateTextInput(input: NativeView): void {
    if (this.hasChanged(input, 'isMounted', true) && input.props.autoFocus) {
      this.setFocus(input);
    }
  }

  /** On iOS a hidden modal stays mounted until `topDismiss`. On Android React unmounts it. */
  private updateModal(modal: NativeView): void {
    if (this.hasChanged(modal, 'visible', modal.props.visible)) {
      this.emit(modal, modal.props.visible ? 'topShow' : 'topDismiss', {}, transitionMs);
    }
  }

  private updateImage(image: NativeView): void {
    const [source] = (image.props.source ?? image.props.src ?? []) as { uri: string }[];
    if (!source || !this.hasChanged(image, 'uri', source.uri)) {
      return;
    }
    const size = this.dependencies.getImageSize(source.uri);
    if (size) {
      this.emit(image, 'topLoad', { source: { uri: source.uri, ...size } });
    } else {
      this.emit(image, 'topError', { error: `Could not decode ${source.uri}` });
    }
    this.emit(image, 'topLoadEnd');
  }

  private updateSafeAreaProvider(provider: NativeView): void {
    const frame = getWindowRect(provider);
    const metrics = { frame, insets: getSafeAreaInsets(frame, this.dependencies.settings) };
    if (this.hasChanged(provider, 'metrics', metrics)) {
      this.emit(provider, 'topInsetsChange', metrics);
    }
  }

  private updateScreenStack(stack: NativeView): void {
    for (const screen of stack.children) {
      const isTop = screen === stack.children.at(-1);
      if (this.hasChanged(screen, 'isTop', isTop)) {
        this.emit(screen, isTop ? 'topWillAppear' : 'topWillDisappear');
        this.emit(screen, isTop ? 'topAppear' : 'topDisappear', {}, transitionMs);
      }
    }
  }

  /** Records `value` under `key`, and returns whether it differs from the previous record. */
  private hasChanged(view: NativeView, key: string, value: unknown): boolean {
    const states = this.reportedStates.get(view) ?? new Map<string, string>();
    const previous = states.get(key);
    this.reportedStates.set(view, states.set(key, JSON.stringify(value)));
    return states.get(key) !== previous;
  }

  private emit(view: NativeView, type: string, payload: object = {}, delayMs = 0): void {
    const { clock, uiManager } = this.dependencies;
    clock.schedule(() => uiManager.dispatchEvent(view, type, payload), delayMs);
  }
}
