import { z } from 'zod';
import type { Stores } from '../../application/Core';
import type { KeyValuePort } from '../../application/ports/KeyValuePort';
import { blankCompany, companySchema } from '../../domain/entities/Company';
import { projectRowSchema, projectSchema } from '../../domain/entities/JobProject';
import type { FormCatalog } from '../../domain/FormCatalog';
import { damagedProjectRow, projectRowOf } from '../../domain/services/listing';
import { Disk } from './Disk';
import { StoredCollection } from './StoredCollection';
import { StoredForms } from './StoredForms';
import { StoredValue } from './StoredValue';

/** Reads nothing until a store is first used. */
export function openStores(keyValue: KeyValuePort, catalog: FormCatalog): Stores {
  const disk = new Disk(keyValue);
  return {
    formStore: new StoredForms(disk, catalog),
    projectStore: new StoredCollection(disk, {
      key: 'projects',
      noun: 'project',
      schema: projectSchema,
      pageSchema: z.array(projectRowSchema),
      rowOf: projectRowOf,
      damagedRow: damagedProjectRow,
    }),
    companyStore: new StoredValue(disk, {
      key: 'company',
      noun: 'company profile',
      schema: companySchema,
      blank: blankCompany,
    }),
    openValue: spec => new StoredValue(disk, spec),
  };
}
