import { z } from 'zod';
import type { FieldForm } from '../../domain/entities/FieldForm';
import { formRowSchema, type FormRow } from '../../domain/entities/FormRow';
import type { FormCatalog } from '../../domain/FormCatalog';
import type { Counters, FormStore } from '../../domain/repositories/FormStore';
import { damagedFormRow, formRowOf } from '../../domain/services/listing';
import type { Disk, Entries } from './Disk';
import { seal, unseal } from './envelope';
import { StoredCollection } from './StoredCollection';

const countersSchema = z.record(z.string(), z.int().positive());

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
      const counters = await this.counters();
      const form = build(counters[type] ?? 1);
      await this.save(index, [form], {
        isNew: true,
        also: raised(counters, [[type, form.sequence + 1]]),
      });
      return form;
    });
  }

  override async put(forms: FieldForm[]): Promise<void> {
    await this.inTurn(async index =>
      this.save(index, forms, {
        also: raised(
          await this.counters(),
          forms.map(form => [form.type, form.sequence + 1]),
        ),
      }),
    );
  }

  async counters(): Promise<Counters> {
    const text = await this.disk.read('counters');
    return text === null ? {} : unseal(text, countersSchema, 'numbering');
  }

  raiseCounters(floor: Counters): Promise<void> {
    return this.inTurn(async () =>
      this.disk.port.setMany(raised(await this.counters(), Object.entries(floor))),
    );
  }
}

function raised(counters: Counters, floors: [type: string, next: number][]): Entries {
  const next = { ...counters };
  for (const [type, floor] of floors) {
    next[type] = Math.max(next[type] ?? 1, floor);
  }
  return { counters: seal(countersSchema.parse(next)) };
}
