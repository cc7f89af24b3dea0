import { existsSync, readFileSync } from 'node:fs';
import { Script } from 'node:vm';
import appManifest from '../../../app.json';
import { createNativeModules, type FakeDevice } from '../../nativeModules';
import { LayoutEngine } from '../layout/LayoutEngine';
import { createCoreModules } from './coreModules';
import { CpuMeter, getProcessCpuMs } from './CpuMeter';
import { createHermesContext } from './createHermesContext';
import { createModuleProxy } from './createModuleProxy';
import { defaultSettings, getLocaleSettings, type DeviceSettings } from './DeviceSettings';
import { getImageSize, writeStorage, type StorageSnapshot } from './deviceStorage';
import { FabricUiManager } from './FabricUiManager';
import { NativeComponents } from './NativeComponents';
import type { NativeView } from './NativeView';
import { ProblemLog } from './ProblemLog';
import { SystemAlerts } from './SystemAlerts';
import { createUiLibraryModules } from './uiLibraryModules';
import { rootTag, ViewTree } from './ViewTree';
import { VirtualClock } from './VirtualClock';

export interface LaunchOptions extends Partial<DeviceSettings> {
  /** The default is a fresh install. */
  storage?: StorageSnapshot;
}

/** Running totals. A benchmark takes the difference between two readings. */
export interface AppMetrics {
  createdViewCount: number;
  mountedViewCount: number;
  hostCpuMs: number;
  /** The process's CPU time, less `hostCpuMs`. */
  appCpuMs: number;
}

export interface RunningApp {
  settings: DeviceSettings;
  /** The state of the fake native libraries. */
  device: FakeDevice;
  clock: VirtualClock;
  problems: ProblemLog;
  hostCpu: CpuMeter;
  rootView: NativeView;
  components: NativeComponents;
  alerts: SystemAlerts;
  dispatchEvent(view: NativeView, type: string, payload?: object): void;
  /** Emits an event on `RCTDeviceEventEmitter`. */
  emitDeviceEvent(name: string, payload?: object): void;
  getMetrics(): AppMetrics;
  /** Ends the app without notice, as the system does. */
  terminate(): void;
}

const consoleWarningLevel = 2;
const maxConsoleMessageLength = 600;
const compiledBundles = new Map<string, Script>();

function compileBundle(platform: string): Script {
  const filename = `dist/${platform}/main.jsbundle`;
  if (!existsSync(filename)) {
    throw new Error(`${filename} does not exist. Run "npm run bundle" first.`);
  }
  const script =
    compiledBundles.get(platform) ?? new Script(readFileSync(filename, 'utf8'), { filename });
  compiledBundles.set(platform, script);
  return script;
}

/** Runs a release bundle in a new VM context. The app renders once its clock advances. */
export async function launchApp({
  storage = { values: {}, files: {} },
  ...overrides
}: LaunchOptions = {}): Promise<RunningApp> {
  const settings = { ...defaultSettings, ...overrides };
  const context = createHermesContext(settings);
  const problems = new ProblemLog();
  const hostCpu = new CpuMeter();
  const clock = new VirtualClock(settings.startTime, problems);
  const tree = new ViewTree(await LayoutEngine.create(settings));
  const uiManager = new FabricUiManager(tree, hostCpu);
  const alerts = new SystemAlerts();
  const emitDeviceEvent = (name: string, payload?: object): void =>
    problems.catchErrors(() => context.__rctDeviceEventEmitter.emit(name, payload));

  const { modules, device } = createNativeModules({
    platform: settings.platform,
    emitEvent: (name, payload) => clock.schedule(() => emitDeviceEvent(name, payload)),
    // A fake's task resolves a promise, and the fake does its work in that promise's continuation.
    schedule: (task, delayMs) => clock.schedule(() => hostCpu.measureWithMicrotasks(task), delayMs),
    measureView(tag) {
      const frame = tree.findView(tag)?.frame;
      const { pixelRatio } = settings;
      return frame && { width: frame.width * pixelRatio, height: frame.height * pixelRatio };
    },
  });
  device.fileSystem.getTime = () => clock.now;
  device.locale = getLocaleSettings(settings.locale);
  hostCpu.measure(() => writeStorage(device, storage));

  const components = new NativeComponents({
    settings,
    uiManager,
    clock,
    problems,
    getImageSize: uri => getImageSize(device, uri),
  });
  uiManager.mountListener = components;

  Object.assign(context, clock.createGlobals(), {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: uiManager.createBinding(),
    nativeLoggingHook(message: string, level: number) {
      if (level >= consoleWarningLevel) {
        problems.add(`Console: ${message.slice(0, maxConsoleMessageLength)}`);
      } else if (process.env.APP_LOG) {
        console.log(message);
      }
    },
    nativeModuleProxy: createModuleProxy(
      {
        ...createCoreModules(settings, clock, problems),
        ...createUiLibraryModules(settings),
        ...alerts.createModules(),
        ...modules,
        NativeDOMCxx: uiManager.createDomModule(),
      },
      context,
      hostCpu,
    ),
  });

  const script = hostCpu.measure(() => compileBundle(settings.platform));
  const stopTrackingRejections = problems.trackRejections(context.Promise);
  problems.catchErrors(() => {
    script.runInContext(context);
    context.RN$AppRegistry.runApplication(appManifest.name, {
      rootTag,
      initialProps: {},
      fabric: true,
    });
  });

  return {
    settings,
    device,
    clock,
    problems,
    hostCpu,
    rootView: tree.root,
    components,
    alerts,
    emitDeviceEvent,
    dispatchEvent: (...event) => problems.catchErrors(() => uiManager.dispatchEvent(...event)),
    getMetrics: () => ({
      createdViewCount: uiManager.createdViewCount,
      mountedViewCount: tree.viewCount,
      hostCpuMs: hostCpu.totalMs,
      appCpuMs: getProcessCpuMs() - hostCpu.totalMs,
    }),
    terminate() {
      stopTrackingRejections();
      tree.dispose();
    },
  };
}
