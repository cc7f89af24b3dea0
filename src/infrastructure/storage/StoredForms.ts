import { z } from 'zod';
import type { FieldForm } from '../../domain/entities/FieldForm';
import { formRowSchema, type FormRow } from '../../domain/entities/FormRow';
import { decodeRecord } from '../../domain/format/codec';
import { getFormFormat } from '../../domain/format/valueFormats';
import type { FormCatalog } from '../../domain/FormCatalog';
import { limits } from '../../domain/limits';
import type { Counters, FormStore, NumberSeries } from '../../domain/repositories/FormStore';
import { buildFormRow, damagedFormRow } from '../../domain/services/listing';
import { formNumber } from '../../domain/services/numbering';
import { splitIntoChunks } from '../../domain/services/splitIntoChunks';
import { buildCounterEntries, readCounters } from './counters';
import type { Disk } from './Disk';
import { StoredCollection } from './StoredCollection';

/** Rows per transaction, so that an autosave never waits long for the rebuild. */
const rebuildBatchSize = 50;

/** The forms, and the counters that are written with them and never go back. */
export class StoredForms extends StoredCollection<FieldForm, FormRow> implements FormStore {
  constructor(disk: Disk, catalog: FormCatalog) {
    super(disk, {
      ...getFormFormat(catalog),
      key: 'forms',
      pageFormat: { recordType: 'index', kind: 'formRows', schema: z.array(formRowSchema) },
      maxStoredBytes: limits.storedFormBytes,
      rowOf: form => buildFormRow(form, catalog.of(form.type)),
      damagedRow: damagedFormRow,
    });
  }

  create(
    { type, prefix, startingNumber }: NumberSeries,
    build: (number: Pick<FieldForm, 'number' | 'sequence'>) => FieldForm,
  ): Promise<FieldForm> {
    return this.inTurn(async index => {
      const counters = await readCounters(this.disk, index);
      const rows = await index.newest(Infinity);
      const isTaken = (number: string): boolean => rows.some(row => row.number === number);
      let sequence = Math.max(counters[type] ?? 1, startingNumber);
      while (isTaken(formNumber(prefix, sequence))) {
        sequence++;
      }
      const form = build({ sequence, number: formNumber(prefix, sequence) });
      await this.save(index, [form], {
        isNew: true,
        also: buildCounterEntries(counters, [[type, form.sequence + 1]]),
      });
      return form;
    });
  }

  async overwrite(forms: FieldForm[]): Promise<void> {
    await this.inTurn(index => this.save(index, forms));
  }

  async rebuildStaleRows(): Promise<void> {
    const staleRows = (await this.allRows()).filter(row => row.isStale);
    for (const batch of splitIntoChunks(rebuildBatchSize, staleRows)) {
      await this.updateRows(
        batch.map(({ id }) => id),
        (row, text) => {
          try {
            return this.spec.rowOf(decodeRecord(text ?? '', this.spec));
          } catch {
            return { ...row, isStale: undefined, damaged: true };
          }
        },
      );
    }
  }

  override put(forms: FieldForm[]): Promise<void> {
    return this.inTurn(async index => {
      const counterEntries = buildCounterEntries(
        await readCounters(this.disk, index),
        forms.map(form => [form.type, form.sequence + 1]),
      );
      await this.replaceRecords(index, forms, counterEntries);
    });
  }

  counters(): Promise<Counters> {
    return this.inTurn(index => readCounters(this.disk, index));
  }

  raiseCounters(minimums: Counters): Promise<void> {
    return this.inTurn(async index => {
      const counters = await readCounters(this.disk, index);
      await this.disk.port.setMany(buildCounterEntries(counters, Object.entries(minimums)));
    });
  }
}
