// Registers the fake native modules with Jest's React Native, so that each library's own JavaScript
// runs in a test. Import this file before any device adapter.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createNativeModules, type FakeDeviceOptions } from '../nativeModules';

/** The current test's fakes. */
export let { modules: nativeModules, device } = createNativeModules({ platform: 'ios' });

// Each library keeps the methods that it finds at import, so they forward to the current fake.
for (const [name, fake] of Object.entries(nativeModules)) {
  NativeModules[name] = Object.fromEntries(
    Object.keys(fake).map(method => [method, (...args) => nativeModules[name][method](...args)]),
  );
}

// Jest resolves the library's iOS files, which omit the Android permission names.
jest.mock('react-native-permissions', () => ({
  ...jest.requireActual('react-native-permissions'),
  PERMISSIONS: require('react-native-permissions/mock').PERMISSIONS,
}));

export function resetNativeModules(options: FakeDeviceOptions) {
  ({ modules: nativeModules, device } = createNativeModules({
    emitEvent: (name, payload) => DeviceEventEmitter.emit(name, payload),
    ...options,
  }));
}

/** Runs each test of the enclosing block on a new device of `platform`. */
export function simulatePlatform(platform: 'ios' | 'android') {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
    resetNativeModules({ platform });
  });
}

export function describeOnBothPlatforms(defineTests: (platform: 'ios' | 'android') => void) {
  describe.each(['ios', 'android'] as const)('on %s', platform => {
    simulatePlatform(platform);
    defineTests(platform);
  });
}
