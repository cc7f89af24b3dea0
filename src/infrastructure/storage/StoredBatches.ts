import { DamagedDataError, RecordSizeError } from '../../domain/errors';
import { decodeRecord, serializeRecord, type ValueFormat } from '../../domain/format/codec';
import { exceedsBytes, limits } from '../../domain/limits';
import type { BatchStore, ReadResult } from '../../domain/repositories/BatchStore';
import type { Disk } from './Disk';
import { buildQuarantineEntries } from './quarantine';

function decodeResult<Value>(text: string | null, format: ValueFormat<Value>): ReadResult<Value> {
  try {
    return text === null ? 'missing' : decodeRecord(text, format);
  } catch (error) {
    if (error instanceof DamagedDataError) {
      return 'damaged';
    }
    throw error;
  }
}

export class StoredBatches implements BatchStore {
  constructor(private readonly disk: Disk) {}

  async readValues<Value extends object>(
    keys: string[],
    format: ValueFormat<Value>,
  ): Promise<ReadResult<Value>[]> {
    const textByKey = keys.length > 0 ? await this.disk.port.getMany(keys) : {};
    return keys.map(key => decodeResult(textByKey[key] ?? null, format));
  }

  async writeValues(valuesByKey: Map<string, object>): Promise<void> {
    const entries = [...valuesByKey].map(([key, value]) => [key, serializeRecord(value)] as const);
    if (entries.some(([, text]) => exceedsBytes(text, limits.recordBytes))) {
      throw new RecordSizeError();
    }
    await this.disk.queue.run(() => this.disk.port.setMany(Object.fromEntries(entries)));
  }

  quarantineValues(keys: string[], format: ValueFormat<unknown>): Promise<void> {
    return this.disk.queue.run(async () => {
      const entries = await buildQuarantineEntries(this.disk, keys, format);
      if (Object.keys(entries).length > 0) {
        await this.disk.port.setMany(entries);
      }
    });
  }

  discardValues(keys: string[]): Promise<void> {
    return this.disk.queue.run(() => this.disk.tidy(keys));
  }
}
