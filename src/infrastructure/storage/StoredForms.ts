import { z } from 'zod';
import type { SystemPorts } from '../../application/ports/SystemPorts';
import type { FieldForm } from '../../domain/entities/FieldForm';
import { formRowSchema, type FormRow } from '../../domain/entities/FormRow';
import { getFormFormat } from '../../domain/format/valueFormats';
import type { FormCatalog } from '../../domain/FormCatalog';
import { limits } from '../../domain/limits';
import { stampForm, toFormReplica } from '../../domain/merge/formTree';
import { listRetiredRevisions } from '../../domain/merge/listRetiredRevisions';
import type {
  Counters,
  FormStore,
  IssuedNumber,
  NumberSeries,
} from '../../domain/repositories/FormStore';
import type { RestoreOrder } from '../../domain/repositories/RecordStore';
import { buildFormRow, damagedFormRow } from '../../domain/services/listing';
import { getFormCounterKey } from '../../domain/services/numberSeries';
import { buildCounterEntries, readCounters } from './counters';
import type { Disk } from './Disk';
import { buildNumberEntries, findNextNumber } from './issuedNumbers';
import { FormIndexer } from './search/FormIndexer';
import { SearchBlocks } from './search/SearchBlocks';
import { StoredCollection } from './StoredCollection';

const getIssuedNumber = (form: FieldForm): IssuedNumber => ({
  ...form,
  series: getFormCounterKey(form),
});

/** The forms, and the counters that are written with them and never go back. */
export class StoredForms extends StoredCollection<FieldForm, FormRow> implements FormStore {
  // A failed repair loses no data, and the next search that meets the damage repeats it.
  readonly searchIndex = new SearchBlocks(this.disk, () =>
    this.rebuildStaleRows().catch(() => undefined),
  );
  private readonly indexer: FormIndexer;

  constructor(
    disk: Disk,
    catalog: FormCatalog,
    { now, newId }: Pick<SystemPorts, 'now' | 'newId'>,
  ) {
    super(disk, {
      ...getFormFormat(catalog),
      key: 'forms',
      pageFormat: { recordType: 'index', kind: 'formRows', schema: z.array(formRowSchema) },
      maxStoredBytes: limits.storedFormBytes,
      rowOf: form => buildFormRow(form, catalog.of(form.type)),
      damagedRow: damagedFormRow,
      buildLogEntry: ({ id, status }) => ({
        id,
        issuedAt: status === 'draft' ? undefined : now().toISOString(),
      }),
      buildDeletionRecord: form => ({
        versionVector: toFormReplica(form, catalog.of(form.type)).versionVector,
        retiredRevisions: listRetiredRevisions(form),
      }),
      stampChange: (latest, changed) => ({
        ...changed,
        ...stampForm(latest, changed, catalog.of(changed.type), newId()),
      }),
    });
    this.indexer = new FormIndexer({
      disk,
      catalog,
      spec: this.spec,
      blocks: this.searchIndex,
      listRows: () => this.allRows(),
      updateRows: (ids, plan) => this.updateRows(ids, plan),
    });
  }

  create(series: NumberSeries, build: (number: IssuedNumber) => FieldForm): Promise<FieldForm> {
    return this.inTurn(async index => {
      const issuedNumber = await findNextNumber(this.disk, index, series);
      const form = build(issuedNumber);
      await this.save(index, [form], {
        isNew: true,
        also: await buildNumberEntries(this.disk, index, [issuedNumber]),
      });
      return form;
    });
  }

  reserveNumber(series: NumberSeries): Promise<IssuedNumber> {
    return this.inTurn(async index => {
      const issuedNumber = await findNextNumber(this.disk, index, series);
      await this.disk.port.setMany(await buildNumberEntries(this.disk, index, [issuedNumber]));
      return issuedNumber;
    });
  }

  overwrite(forms: FieldForm[]): Promise<void> {
    return this.inTurn(async index => {
      // A merge can bring a number that another phone gave the form.
      const newNumbers: IssuedNumber[] = [];
      for (const form of forms) {
        if ((await index.find(form.id))?.number !== form.number) {
          newNumbers.push(getIssuedNumber(form));
        }
      }
      const also =
        newNumbers.length > 0 ? await buildNumberEntries(this.disk, index, newNumbers) : {};
      await this.save(index, forms, { also });
    });
  }

  async rebuildStaleRows(): Promise<void> {
    if (await this.indexer.runPass()) {
      this.emitRowsChanged();
    }
  }

  override put(forms: FieldForm[], order?: RestoreOrder): Promise<void> {
    return this.inTurn(async index => {
      const numberEntries = await buildNumberEntries(this.disk, index, forms.map(getIssuedNumber));
      await this.replaceRecords(index, forms, numberEntries, order);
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
