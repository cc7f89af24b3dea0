import vm from 'node:vm';
import type { DeviceSettings } from './DeviceSettings';

/**
 * V8 built-ins that the app must not use. A new context already lacks those that Node adds, such as
 * `structuredClone`, `TextDecoder`, `crypto` and `Buffer`.
 */
const missingBuiltIns = [
  'globalThis.Atomics',
  'globalThis.SharedArrayBuffer',
  'globalThis.WebAssembly',
  'Array.prototype.toSorted',
  'Object.getPrototypeOf(Uint8Array).prototype.toSorted',
  'Map.groupBy',
  'Object.groupBy',
];
const missingIosBuiltIns = ['Intl.NumberFormat.prototype.formatToParts'];
const intlConstructors = ['Collator', 'DateTimeFormat', 'NumberFormat'];

/** Makes `locale` the default of an `Intl` constructor, in place of the Node process's locale. */
function bindDefaultLocale(constructor: Function, locale: string): Function {
  const create = ([locales = locale, options]: unknown[]): object =>
    Reflect.construct(constructor, [locales, options]);
  return new Proxy(constructor, {
    apply: (_target, _receiver, args) => create(args),
    construct: (_target, args) => create(args),
  });
}

/** Returns the global object of a new VM context that has only Hermes's built-ins. */
export function createHermesContext({ platform, locale }: DeviceSettings): vm.Context {
  // A contextified global object would send every global lookup through a slow interceptor.
  const context = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  for (const path of [...missingBuiltIns, ...(platform === 'ios' ? missingIosBuiltIns : [])]) {
    vm.runInContext(`delete ${path}`, context);
  }
  context.Intl = {
    getCanonicalLocales: context.Intl.getCanonicalLocales,
    ...Object.fromEntries(
      intlConstructors.map(name => [name, bindDefaultLocale(context.Intl[name], locale)]),
    ),
  };
  return Object.assign(context, {
    atob,
    btoa,
    TextEncoder,
    HermesInternal: { hasPromise: () => true },
  });
}
