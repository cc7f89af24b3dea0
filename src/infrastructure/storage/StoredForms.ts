import { z } from 'zod';
import type { FieldForm } from '../../domain/entities/FieldForm';
import { formRowSchema, type FormRow } from '../../domain/entities/FormRow';
import type { FormCatalog } from '../../domain/FormCatalog';
import type { Counters, FormStore } from '../../domain/repositories/FormStore';
import { damagedFormRow, formRowOf } from '../../domain/services/listing';
import { buildCounterEntries, readCounters } from './counters';
import type { Disk } from './Disk';
import { StoredCollection } from './StoredCollection';

/** The forms, and the counters that are written with them and never go back. */
export class StoredForms extends StoredCollection<FieldForm, FormRow> implements FormStore {
  constructor(disk: Disk, catalog: FormCatalog) {
    super(disk, {
      key: 'forms',
      noun: 'form',
      schema: catalog.formSchema,
      pageSchema: z.array(formRowSchema),
      rowOf: form => formRowOf(form, catalog.of(form.type)),
      damagedRow: damagedFormRow,
    });
  }

  create(type: string, build: (sequence: number) => FieldForm): Promise<FieldForm> {
    return this.inTurn(async index => {
      const counters = await readCounters(this.disk, index);
      const form = build(counters[type] ?? 1);
      await this.save(index, [form], {
        isNew: true,
        also: buildCounterEntries(counters, [[type, form.sequence + 1]]),
      });
      return form;
    });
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
