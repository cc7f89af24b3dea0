import { getScrollAxis, listAncestors, listSubtree, type NativeView } from '../host/NativeView';
import { getWindowRect } from '../layout/geometry';
import { getAccessibleName, listExposedViews } from './accessibility';
import { AppDriver } from './AppDriver';
import { createScreenError, hasRole, listElements } from './findElement';

/** An action's own work ends here, just before the autosave that it may have scheduled. */
const responseWindowMs = 900;
const conditionTimeoutMs = 600_000;

function isVisible(view: NativeView): boolean {
  const { y, height } = getWindowRect(view);
  const ancestors = listAncestors(view);
  // FlashList keeps its rows transparent until it has measured them.
  return (
    ancestors.every(({ props }) => props.opacity !== 0) &&
    ancestors
      .filter(ancestor => getScrollAxis(ancestor) === 'y')
      .map(getWindowRect)
      .every(viewport => y < viewport.y + viewport.height && y + height > viewport.y)
  );
}

/** Measures the app's CPU time in milliseconds. Each `action` is one call of a driver method. */
export class TimingDriver extends AppDriver {
  private waitForResponse: (() => Promise<unknown>) | undefined;

  override async settle(action?: string, durationMs?: number): Promise<void> {
    await (this.waitForResponse?.() ?? super.settle(action, durationMs));
  }

  /** Like `listNames`, without the elements that are scrolled out of view. */
  listVisibleNames(role?: string): string[] {
    return listElements(this.host.rootView)
      .filter(view => hasRole(view, role) && isVisible(view))
      .map(getAccessibleName);
  }

  /** All work in the next `durationMs`, with no input. */
  measureIdle(durationMs: number): Promise<number> {
    return this.measureCpu(
      () => this.settle(),
      () => this.host.clock.advance(durationMs),
    );
  }

  /** All work that `action` causes, except its autosave. */
  measureAction(action: () => Promise<void>): Promise<number> {
    return this.measureCpu(action, () => this.host.clock.advance(responseWindowMs));
  }

  /** Stops the clock as soon as `isDone` is true. */
  measureUntil(action: () => Promise<void>, isDone: () => boolean): Promise<number> {
    const { clock, hostCpu, rootView } = this.host;
    return this.measureCpu(action, async () => {
      if (!(await clock.advanceUntil(() => hostCpu.measure(isDone), conditionTimeoutMs))) {
        throw createScreenError(rootView, `Timed out after ${action}.`);
      }
    });
  }

  /** Stops the clock at the first commit whose visible names satisfy `isExpected`. */
  measureUntilVisible(
    action: () => Promise<void>,
    isExpected: (names: string[]) => boolean,
  ): Promise<number> {
    const hasCommitted = this.createCommitDetector();
    return this.measureUntil(action, () => hasCommitted() && isExpected(this.listVisibleNames()));
  }

  /** The work until the last change to what is in the viewport. */
  async measureFirstScreen(action: () => Promise<void>): Promise<number> {
    const { clock, hostCpu, getMetrics } = this.host;
    const hasCommitted = this.createCommitDetector();
    const startMs = getMetrics().appCpuMs;
    let lastChange = { content: '', cpuMs: NaN };
    const recordChange = (): boolean => {
      if (hasCommitted()) {
        const content = hostCpu.measure(() => this.listVisibleNames().join('\n'));
        if (content !== lastChange.content) {
          lastChange = { content, cpuMs: getMetrics().appCpuMs };
        }
      }
      return false;
    };
    await this.measureCpu(action, () => clock.advanceUntil(recordChange, responseWindowMs));
    return lastChange.cpuMs - startMs;
  }

  /** Scrolls the top screen to its end, and counts its nodes, raw text included. */
  async countScreenViews(): Promise<number> {
    const { rootView, components } = this.host;
    const screen = listExposedViews(rootView).find(view => view.componentName === 'RNSScreen')!;
    let viewCount;
    do {
      viewCount = listSubtree(screen).length;
      listSubtree(screen)
        .filter(getScrollAxis)
        .forEach(view => components.scrollTo(view, { x: 0, y: Infinity }));
      await this.settle('scrolling');
    } while (listSubtree(screen).length > viewCount);
    return viewCount;
  }

  /** The result says whether React has committed since its previous call. */
  private createCommitDetector(): () => boolean {
    let lastChildren: NativeView[] | undefined;
    return () => {
      const previousChildren = lastChildren;
      lastChildren = this.host.rootView.children;
      return lastChildren !== previousChildren;
    };
  }

  private async measureCpu(
    action: () => Promise<void>,
    waitForResponse: () => Promise<unknown>,
  ): Promise<number> {
    this.waitForResponse = waitForResponse;
    const startMs = this.host.getMetrics().appCpuMs;
    await action();
    const durationMs = this.host.getMetrics().appCpuMs - startMs;
    this.waitForResponse = undefined;
    this.host.problems.assertEmpty();
    return durationMs;
  }
}
