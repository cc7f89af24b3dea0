import { runInContext } from 'node:vm';
import { expect, test } from '@playwright/test';
import { createHermesContext } from '../host/createHermesContext';
import { createModuleProxy } from '../host/createModuleProxy';
import { defaultSettings } from '../host/DeviceSettings';
import { ProblemLog } from '../host/ProblemLog';
import { VirtualClock } from '../host/VirtualClock';

function createRuntime(settings = {}) {
  const problems = new ProblemLog();
  const clock = new VirtualClock(1000, problems);
  const context = createHermesContext({ ...defaultSettings, ...settings });
  Object.assign(context, clock.createGlobals());
  return { problems, clock, context, evaluate: source => runInContext(source, context) };
}

for (const builtIn of [
  'structuredClone',
  'TextDecoder',
  'crypto',
  'Buffer',
  '[].toSorted',
  'Object.groupBy',
  'Intl.PluralRules',
  'Intl.Segmenter',
  'new Intl.NumberFormat().formatToParts',
]) {
  test(`an iOS context has no ${builtIn}`, () => {
    expect(createRuntime({ platform: 'ios' }).evaluate(`typeof ${builtIn}`)).toBe('undefined');
  });
}

test('Intl defaults to the locale of the launch', () => {
  const { evaluate } = createRuntime({ locale: 'de-DE' });
  expect(evaluate('Intl.NumberFormat().format(1234.5)')).toBe('1.234,5');
});

test('Date follows the virtual timers', async () => {
  const { clock, evaluate } = createRuntime();
  evaluate('var firedAt; setTimeout(() => (firedAt = new Date().getTime()), 60_000)');
  await clock.advance(90_000);
  expect(evaluate('[firedAt, Date.now()]')).toEqual([61_000, 91_000]);
});

test('an exception in a timer is a problem', async () => {
  const { clock, evaluate, problems } = createRuntime();
  evaluate('setTimeout(() => structuredClone({}))');
  await clock.advance(1);
  expect(() => problems.assertEmpty()).toThrow('structuredClone is not defined');
});

test("a native rejection is an instance of the app's Error, with its code", async () => {
  const { context, evaluate } = createRuntime();
  const read = () => Promise.reject(Object.assign(new Error('No file'), { code: 'ENOENT' }));
  context.modules = createModuleProxy({ Files: { read } }, context);
  const source = 'modules.Files.read().catch(error => error instanceof Error && error.code)';
  expect(await evaluate(source)).toBe('ENOENT');
});
