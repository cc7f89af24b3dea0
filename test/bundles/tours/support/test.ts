import { test as base, expect } from '@playwright/test';
import { auditScreen } from '../../audit/auditScreen';
import { AppDriver } from '../../driver/AppDriver';
import type { TranslatedLanguage } from '../../driver/createBackTranslator';
import { describeScreen } from '../../driver/findElement';
import { TranslatedAppDriver } from '../../driver/TranslatedAppDriver';
import type { DeviceSettings } from '../../host/DeviceSettings';
import { readStorage } from '../../host/deviceStorage';
import { launchApp, type LaunchOptions, type RunningApp } from '../../host/launchApp';

interface Fixtures {
  /** Set by the project. */
  deviceSettings: Partial<DeviceSettings>;
  /** Set by the project. The app starts with this language chosen in Settings. */
  screenLanguage: TranslatedLanguage | null;
  /** Starts the app on a phone of its own. Every screen that its driver reaches is audited. */
  launch(options?: LaunchOptions): Promise<AppDriver>;
  /** Terminates `app`, and starts it again on the same storage. */
  relaunch(app: AppDriver, options?: LaunchOptions): Promise<AppDriver>;
  /** A fresh install. */
  app: AppDriver;
}

export const test = base.extend<Fixtures>({
  deviceSettings: [{}, { option: true }],

  screenLanguage: [null, { option: true }],

  launch: async ({ deviceSettings, screenLanguage }, runTest, testInfo) => {
    const hosts: RunningApp[] = [];
    const firstActionByDefect = new Map<string, string>();

    await runTest(async ({ storage = { values: {}, files: {} }, ...options } = {}) => {
      const languageEntry = screenLanguage && {
        screenLanguage: JSON.stringify({ version: 2, value: screenLanguage }),
      };
      const values = { ...languageEntry, ...storage.values };
      const host = await launchApp({
        ...deviceSettings,
        ...options,
        storage: { ...storage, values },
      });
      hosts.push(host);
      const recordDefects = (action: string): void => {
        for (const defect of auditScreen(host.rootView, host.settings)) {
          firstActionByDefect.set(defect, firstActionByDefect.get(defect) ?? action);
        }
      };
      const app = screenLanguage
        ? new TranslatedAppDriver(host, recordDefects, screenLanguage)
        : new AppDriver(host, recordDefects);
      await app.settle('launching');
      return app;
    });

    if (testInfo.errors.some(error => !error.message?.includes('On screen:'))) {
      hosts.forEach(host => console.log(describeScreen(host.rootView)));
    }
    hosts.forEach(host => host.terminate());
    hosts.forEach(host => host.problems.assertEmpty());
    const defects = [...firstActionByDefect].map(([text, action]) => `After ${action}: ${text}`);
    if (defects.length > 0) {
      throw new Error(`The layout audit failed:\n${defects.join('\n')}`);
    }
  },

  relaunch: ({ launch }, runTest) =>
    runTest(({ host }, options) => {
      host.terminate();
      const storage = readStorage(host.device);
      return launch({ ...host.settings, startTime: host.clock.now, storage, ...options });
    }),

  app: async ({ launch }, runTest) => runTest(await launch()),
});

export { expect };
