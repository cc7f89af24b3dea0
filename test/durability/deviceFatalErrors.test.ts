import { deviceFatalErrors } from '../../src/infrastructure/device/deviceFatalErrors';

const error = new Error('uncaught');
const originalHandler = ErrorUtils.getGlobalHandler();
let defaultHandler;

beforeEach(() => {
  jest.useFakeTimers();
  defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
});

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  jest.useRealTimers();
});

test('a fatal error reaches the default handler only after the listener has finished', async () => {
  deviceFatalErrors.subscribe(() => new Promise(resolve => setTimeout(resolve, 100)));

  ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(99);
  expect(defaultHandler).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(defaultHandler.mock.calls).toEqual([[error, true]]);
});

test.each([
  ['never settles', () => new Promise(() => {})],
  ['rejects', () => Promise.reject(new Error('listener failure'))],
])('a fatal error reaches the default handler when the listener %s', async (_name, listener) => {
  deviceFatalErrors.subscribe(listener);

  ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(2000);

  expect(defaultHandler.mock.calls).toEqual([[error, true]]);
});

test('a non-fatal error bypasses the listener', () => {
  const listener = jest.fn();
  deviceFatalErrors.subscribe(listener);

  ErrorUtils.reportError(error);

  expect(listener).not.toHaveBeenCalled();
  expect(defaultHandler.mock.calls).toEqual([[error, false]]);
});

test('unsubscribing restores the default handler', () => {
  const unsubscribe = deviceFatalErrors.subscribe(jest.fn());

  unsubscribe();

  expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
});
