import { DamagedDataError, RecordSizeError, RepairableDataError } from '../../domain/errors';
import { exceedsBytes, limits } from '../../domain/limits';
import type { UpdateOptions, ValueSpec, ValueStore } from '../../domain/repositories/ValueStore';
import { Signal } from '../../domain/Signal';
import { decodeRecord, serializeRecord } from '../../domain/format/codec';
import type { Disk, Entries } from './Disk';
import { buildQuarantineEntries, decodeIfValid } from './quarantine';

export class StoredValue<Value> implements ValueStore<Value> {
  private readonly changes = new Signal<Value>();
  readonly subscribe = this.changes.subscribe;

  constructor(
    private readonly disk: Disk,
    private readonly spec: ValueSpec<Value>,
  ) {}

  async get(): Promise<Value> {
    const { key, recordType, blank, disposable, repairMessages } = this.spec;
    const text = await this.disk.read(key);
    try {
      return text === null ? blank : decodeRecord(text, this.spec);
    } catch (error) {
      if (disposable && error instanceof DamagedDataError) {
        return blank;
      }
      if (repairMessages && error instanceof DamagedDataError) {
        throw new RepairableDataError(recordType, repairMessages, () => this.resetIfDamaged());
      }
      throw error;
    }
  }

  update(change: (latest: Value) => Value, { isMerged }: UpdateOptions = {}): Promise<Value> {
    return this.disk.queue.run(async () => {
      const latest = await this.get();
      const changed = change(latest);
      if (changed === latest) {
        return latest;
      }
      const stamped = isMerged ? undefined : this.spec.stampChange?.(latest, changed);
      const value = this.spec.schema.parse(stamped ?? changed);
      const text = serializeRecord(value);
      if (exceedsBytes(text, limits.recordBytes)) {
        throw new RecordSizeError(this.spec.recordType);
      }
      await this.disk.port.setMany({
        [this.spec.key]: text,
        ...this.buildReplicaEntries(latest, value),
      });
      this.changes.emit(value);
      return value;
    });
  }

  private buildReplicaEntries(previous: Value, value: Value): Entries {
    const { replica } = this.spec;
    if (!replica) {
      return {};
    }
    const serializeReplica = (source: Value): string =>
      serializeRecord(replica.schema.parse(source));
    const text = serializeReplica(value);
    return text === serializeReplica(previous) ? {} : { [replica.key]: text };
  }

  /** Quarantines a damaged value and stores `blank`. A value that is valid by now is unchanged. */
  private resetIfDamaged(): Promise<void> {
    const { key, blank, replica } = this.spec;
    return this.disk.queue.run(async () => {
      const quarantineEntries = await buildQuarantineEntries(this.disk, [key], this.spec);
      if (Object.keys(quarantineEntries).length > 0) {
        const replicatedFields =
          replica && decodeIfValid(await this.disk.read(replica.key), replica);
        const value = { ...blank, ...replicatedFields };
        await this.disk.port.setMany({ ...quarantineEntries, [key]: serializeRecord(value) });
        this.changes.emit(value);
      }
    });
  }
}
