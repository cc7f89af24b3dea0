import type { DeviceSettings } from './DeviceSettings';
import type { ProblemLog } from './ProblemLog';
import type { VirtualClock } from './VirtualClock';

interface ExceptionData {
  message: string;
  stack: { methodName: string; lineNumber: number }[];
}

/** Methods that return nothing, and whose effect no test observes. */
export function createNoOpMethods(...names: string[]): Record<string, () => void> {
  return Object.fromEntries(names.map(name => [name, () => {}]));
}

export const createConstantsModule = (constants: object): object => ({
  getConstants: () => constants,
});

const eventEmitterMethods = createNoOpMethods('addListener', 'removeListeners');

/** Every native-driven animation ends on the next tick, and changes no view. */
function createAnimatedModule(clock: VirtualClock): object {
  return {
    ...eventEmitterMethods,
    ...createNoOpMethods(
      'addAnimatedEventToView',
      'connectAnimatedNodes',
      'connectAnimatedNodeToView',
      'createAnimatedNode',
      'disconnectAnimatedNodeFromView',
      'disconnectAnimatedNodes',
      'dropAnimatedNode',
      'finishOperationBatch',
      'getValue',
      'removeAnimatedEventFromView',
      'restoreDefaultValues',
      'setAnimatedNodeValue',
      'startListeningToAnimatedNodeValue',
      'startOperationBatch',
      'stopAnimation',
      'stopListeningToAnimatedNodeValue',
    ),
    startAnimatingNode: (_id: number, _tag: number, _config: object, onEnd: Function) =>
      clock.schedule(() => onEnd({ finished: true })),
  };
}

/** React Native's own modules. A method that is missing here fails the test that calls it. */
export function createCoreModules(
  settings: DeviceSettings,
  clock: VirtualClock,
  problems: ProblemLog,
): Record<string, object> {
  const { windowSize, pixelRatio, fontScale, locale } = settings;
  const dimensions = { ...windowSize, scale: pixelRatio, fontScale };
  const localeIdentifier = locale.replace('-', '_');
  const reactNativeVersion = { major: 0, minor: 86, patch: 3 };
  const linking = {
    ...eventEmitterMethods,
    getInitialURL: async () => null,
    canOpenURL: async () => true,
    openSettings: async () => {},
  };
  const announcements = createNoOpMethods('announceForAccessibility');
  const reportDisabled = (onResult: (isEnabled: boolean) => void): void => onResult(false);

  const platformModules = {
    ios: {
      AccessibilityManager: { ...announcements, getCurrentReduceMotionState: reportDisabled },
      KeyboardObserver: eventEmitterMethods,
      LinkingManager: linking,
      NativeAnimatedTurboModule: createAnimatedModule(clock),
      PlatformConstants: createConstantsModule({
        reactNativeVersion,
        osVersion: '26.0',
        systemName: 'iOS',
        interfaceIdiom: 'phone',
      }),
      SettingsManager: createConstantsModule({
        settings: { AppleLocale: localeIdentifier, AppleLanguages: [locale] },
      }),
    },
    android: {
      AccessibilityInfo: { ...announcements, isReduceMotionEnabled: reportDisabled },
      DeviceEventManager: {
        invokeDefaultBackPressHandler: () => problems.add('The Back button closed the app.'),
      },
      IntentAndroid: linking,
      NativeAnimatedModule: createAnimatedModule(clock),
      PlatformConstants: createConstantsModule({ reactNativeVersion, Version: 36, Release: '16' }),
      SoundManager: createNoOpMethods('playTouchSound'),
    },
  };

  return {
    ...platformModules[settings.platform],
    Appearance: { ...eventEmitterMethods, getColorScheme: () => settings.colorScheme },
    AppState: {
      ...eventEmitterMethods,
      ...createConstantsModule({ initialAppState: 'active' }),
      ...createNoOpMethods('getCurrentAppState'),
    },
    DeviceInfo: createConstantsModule({
      Dimensions: { window: dimensions, screen: dimensions },
      isEdgeToEdge: true,
    }),
    ExceptionsManager: {
      reportException({ message, stack }: ExceptionData) {
        const frames = stack.map(frame => `    at ${frame.methodName}:${frame.lineNumber}`);
        problems.add([`Exception: ${message.split('\n')[0]}`, ...frames.slice(0, 5)].join('\n'));
      },
    },
    I18nManager: createConstantsModule({ isRTL: false, localeIdentifier }),
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (callback: Function) =>
        clock.schedule(() => callback({ didTimeout: false, timeRemaining: () => 50 })),
      cancelIdleCallback: (id: number) => clock.cancel(id),
    },
    NativeMicrotasksCxx: {
      queueMicrotask: (callback: () => void) =>
        queueMicrotask(() => problems.catchErrors(callback)),
    },
    // Each flag falls back to its default.
    NativeReactNativeFeatureFlagsCxx: {},
    // The app is offline, so these two have no method that opens a connection.
    Networking: eventEmitterMethods,
    WebSocketModule: eventEmitterMethods,
    SourceCode: createConstantsModule({ scriptURL: 'file:///main.jsbundle' }),
    StatusBarManager: {
      ...eventEmitterMethods,
      ...createConstantsModule({
        HEIGHT: settings.safeAreaInsets.top,
        DEFAULT_BACKGROUND_COLOR: 0,
      }),
      ...createNoOpMethods(
        'setColor',
        'setHidden',
        'setNetworkActivityIndicatorVisible',
        'setStyle',
        'setTranslucent',
      ),
    },
  };
}
