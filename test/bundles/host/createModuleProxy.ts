import type { Context } from 'node:vm';
import type { CpuMeter } from './CpuMeter';

function mapValues<Value>(source: object, transform: (value: Value) => unknown): object {
  return Object.fromEntries(Object.entries(source).map(([key, value]) => [key, transform(value)]));
}

/**
 * Returns the `nativeModuleProxy` global. A promise from one of `modules`, and its result or error,
 * is recreated in `context`, so that `instanceof` and the missing built-ins apply as on a phone.
 */
export function createModuleProxy(
  modules: Record<string, object>,
  context: Context,
  hostCpu: CpuMeter,
): object {
  const copyResult = (result: unknown): unknown =>
    typeof result === 'object' ? context.JSON.parse(JSON.stringify(result)) : result;
  const copyError = (error: Error): Error => Object.assign(new context.Error(error.message), error);
  const copyPromise = (promise: Promise<unknown>): unknown =>
    new context.Promise((resolve: Function, reject: Function) =>
      promise.then(
        result => resolve(hostCpu.measure(() => copyResult(result))),
        error => reject(copyError(error)),
      ),
    );

  const wrapMember = (member: unknown): unknown =>
    typeof member === 'function'
      ? (...args: unknown[]) => {
          const result = member(...args);
          return result instanceof Promise ? copyPromise(result) : result;
        }
      : member;
  return mapValues(modules, (module: object) => mapValues(module, wrapMember));
}
