import type { FakeDevice } from '../../nativeModules';
import type { RunningApp } from '../host/launchApp';
import { listSubtree, type NativeView } from '../host/NativeView';
import { describeView, getAccessibleName, getTopWindow, getVisibleText } from './accessibility';
import {
  createScreenError,
  findElement,
  hasRole,
  listElements,
  listMatches,
  pressableRole,
  type NamePattern,
} from './findElement';
import { findTouchTarget } from './hitTest';
import { locateTouch, scrollIntoView, type TouchLocation } from './reachElement';
import { sendGesture, sendTouch } from './touchInput';

const tapMs = 50;
const longPressMs = 700;
/** Long enough for transitions, the autosave delay and a PDF of many pages. */
const settleMs = 3000;

/**
 * Drives a running bundle by accessible names. Each action advances the virtual clock until the app
 * has settled, and then throws if the app reported an error or a warning.
 */
export class AppDriver {
  constructor(
    readonly host: RunningApp,
    private readonly onSettled: (action: string) => void = () => {},
  ) {}

  get device(): FakeDevice {
    return this.host.device;
  }

  get isModalOpen(): boolean {
    return getTopWindow(this.host.rootView) !== this.host.rootView;
  }

  /** Throws unless exactly one element matches. */
  getElement(name: NamePattern, role?: string): NativeView {
    return this.host.hostCpu.measure(() => findElement(this.host.rootView, name, role));
  }

  hasElement(name: NamePattern, role?: string): boolean {
    return listMatches(this.host.rootView, name, role).length > 0;
  }

  /** In reading order, including elements that are scrolled out of view. */
  listNames(role?: string): string[] {
    return listElements(this.host.rootView)
      .filter(view => hasRole(view, role))
      .map(getAccessibleName);
  }

  /** All text of the current screen, or of the top modal. Inputs' values are not included. */
  getScreenText(): string {
    return getVisibleText(getTopWindow(this.host.rootView));
  }

  getValue(inputName: NamePattern): string {
    return this.getElement(inputName, 'textbox').props.text ?? '';
  }

  async settle(action = 'waiting', durationMs = settleMs): Promise<void> {
    await this.host.clock.advance(durationMs);
    this.host.problems.assertEmpty();
    this.host.hostCpu.measure(() => this.onSettled(action));
  }

  async tap(name: NamePattern, role = pressableRole): Promise<void> {
    await this.press(this.getElement(name, role), tapMs);
    await this.settle(`tapping ${name}`);
  }

  async longPress(name: NamePattern, role = pressableRole): Promise<void> {
    await this.press(this.getElement(name, role), longPressMs);
    await this.settle(`long-pressing ${name}`);
  }

  /** The second tap goes to whatever is then at the same point. */
  async doubleTap(name: NamePattern, role = pressableRole): Promise<void> {
    const { point } = await this.press(this.getElement(name, role), tapMs);
    const target = findTouchTarget(getTopWindow(this.host.rootView), point);
    if (target) {
      await sendTouch(this.host, target, point, 0);
    }
    await this.settle(`double-tapping ${name}`);
  }

  /** Replaces the text of an input in one change, and leaves it focused. */
  async enterText(inputName: NamePattern, text: string): Promise<void> {
    const input = this.getElement(inputName, 'textbox');
    await this.reach(input);
    this.host.components.setFocus(input);
    await this.host.clock.advance(tapMs);
    const eventCount = Number(input.props.mostRecentEventCount ?? 0) + 1;
    this.host.dispatchEvent(input, 'topChange', { text, eventCount });
    await this.settle(`typing in ${inputName}`);
  }

  /** Fills inputs by name, in order, and then removes the focus. */
  async fill(values: Record<string, string>): Promise<void> {
    for (const [inputName, text] of Object.entries(values)) {
      await this.enterText(inputName, text);
    }
    this.host.components.setFocus(undefined);
    await this.settle(`filling ${Object.keys(values).join(', ')}`);
  }

  /** Drags a finger over a canvas. Each of `points` is `[x, y]` in fractions of its size. */
  async draw(canvasName: NamePattern, points: [number, number][]): Promise<void> {
    const canvas = this.getElement(canvasName, 'img');
    await this.reach(canvas);
    const { width, height } = canvas.frame;
    const samples = points.map(([x, y]) => ({ x: x * width, y: y * height }));
    await sendGesture(this.host, canvas, samples);
    await this.settle(`drawing on ${canvasName}`);
  }

  async pinch(name: NamePattern, scale: number): Promise<void> {
    const samples = [1, scale].map(value => ({ scale: value, focalX: 100, focalY: 100 }));
    await sendGesture(this.host, this.getElement(name), samples);
    await this.settle(`pinching ${name}`);
  }

  /** Picks a day in iOS's calendar view. On Android, set `device.user.pickedDate` beforehand. */
  async pickInlineDate(date: Date): Promise<void> {
    const calendar = listSubtree(getTopWindow(this.host.rootView)).find(
      view => view.componentName === 'RNDateTimePicker',
    );
    if (!calendar) {
      throw createScreenError(this.host.rootView, 'There is no calendar.');
    }
    this.host.dispatchEvent(calendar, 'topChange', { timestamp: date.getTime() });
    await this.settle('picking a date');
  }

  /** Uses Android's Back button, or VoiceOver's escape gesture on iOS. */
  async dismissModal(): Promise<void> {
    const modal = getTopWindow(this.host.rootView);
    const [target, eventType] = this.device.isIos
      ? [
          listSubtree(modal).find(view => view.props.onAccessibilityEscape),
          'topAccessibilityEscape',
        ]
      : [modal, 'topRequestClose'];
    if (!this.isModalOpen || !target) {
      throw createScreenError(this.host.rootView, 'There is no modal that can be dismissed.');
    }
    this.host.dispatchEvent(target, eventType);
    await this.settle('dismissing a modal');
  }

  /** Presses a button of the dialog that `Alert.alert` opened. */
  async answerAlert(buttonName: string): Promise<void> {
    const buttons = this.host.alerts.current?.buttons ?? [];
    const button = buttons.find(({ name }) => name === buttonName);
    if (!button) {
      const names = JSON.stringify(buttons.map(({ name }) => name));
      throw createScreenError(this.host.rootView, `No alert button "${buttonName}" in ${names}.`);
    }
    button.press();
    await this.settle(`answering ${buttonName}`);
  }

  private async press(control: NativeView, durationMs: number): Promise<TouchLocation> {
    const location = await this.reach(control);
    await sendTouch(this.host, location.target, location.point, durationMs);
    return location;
  }

  /** Scrolls to `element`, and throws if a finger could not use it. */
  private async reach(element: NativeView): Promise<TouchLocation> {
    const { alerts, clock, components, hostCpu, rootView } = this.host;
    if (alerts.current) {
      const reason = `The ${describeView(element)} is covered by alert "${alerts.current.title}".`;
      throw createScreenError(rootView, reason);
    }
    hostCpu.measure(() =>
      scrollIntoView(element, (scrollView, offset) => components.scrollTo(scrollView, offset)),
    );
    await clock.advance(tapMs);
    return hostCpu.measure(() => locateTouch(rootView, element));
  }
}
