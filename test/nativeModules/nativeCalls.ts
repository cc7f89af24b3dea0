import type { FakeDevice } from './fakeDevice';

/** Creates the error that JavaScript receives when native code rejects a promise. */
export function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

export function waitForNativeThread(device: FakeDevice, delayMs = 0) {
  return new Promise<void>(resolve => device.schedule(resolve, delayMs));
}

/** Makes each of `methods` run after its caller has yielded, and return a promise. */
export function defineAsyncMethods(device: FakeDevice, methods: object) {
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [
      name,
      (...args: unknown[]) => waitForNativeThread(device).then(() => method(...args)),
    ]),
  );
}
