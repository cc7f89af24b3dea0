import { DamagedDataError } from '../../domain/errors';
import type { ValueSpec, ValueStore } from '../../domain/repositories/ValueStore';
import { Signal } from '../../domain/Signal';
import type { Disk } from './Disk';
import { seal, unseal } from './envelope';

export class StoredValue<Value> implements ValueStore<Value> {
  private readonly changes = new Signal<Value>();
  readonly subscribe = this.changes.subscribe;

  constructor(
    private readonly disk: Disk,
    private readonly spec: ValueSpec<Value>,
  ) {}

  async get(): Promise<Value> {
    const { key, schema, noun, blank, disposable } = this.spec;
    const text = await this.disk.read(key);
    try {
      return text === null ? blank : unseal(text, schema, noun);
    } catch (error) {
      if (disposable && error instanceof DamagedDataError) {
        return blank;
      }
      throw error;
    }
  }

  update(change: (latest: Value) => Value): Promise<Value> {
    return this.disk.queue.run(async () => {
      const latest = await this.get();
      const changed = change(latest);
      if (changed === latest) {
        return latest;
      }
      const value = this.spec.schema.parse(changed);
      await this.disk.port.setMany({ [this.spec.key]: seal(value) });
      this.changes.emit(value);
      return value;
    });
  }
}
