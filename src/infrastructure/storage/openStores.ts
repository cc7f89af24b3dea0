import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import type { Stores } from '../../application/Core';
import type { KeyValuePort } from '../../application/ports/KeyValuePort';
import type { SystemPorts } from '../../application/ports/SystemPorts';
import { TurnQueue } from '../../application/TurnQueue';
import { blankCompany, companySchema } from '../../domain/entities/Company';
import { blankProject, projectRowSchema, projectSchema } from '../../domain/entities/JobProject';
import { companyFormat, projectFormat } from '../../domain/format/valueFormats';
import type { FormCatalog } from '../../domain/FormCatalog';
import { limits } from '../../domain/limits';
import {
  companyLayout,
  projectLayout,
  stampSettings,
  toSettingsReplica,
} from '../../domain/merge/settingsTrees';
import { damagedProjectRow, projectRowOf } from '../../domain/services/listing';
import { Disk } from './Disk';
import { scanFileReferences } from './scanFileReferences';
import { StoredBatches } from './StoredBatches';
import { StoredCollection } from './StoredCollection';
import { StoredForms } from './StoredForms';
import { StoredValue } from './StoredValue';

/** Reads nothing until a store is first used. */
export function openStores(
  keyValue: KeyValuePort,
  catalog: FormCatalog,
  system: Pick<SystemPorts, 'now' | 'newId'>,
): Stores {
  const disk = new Disk(keyValue);
  const recordStores: Pick<Stores, 'formStore' | 'projectStore' | 'companyStore'> = {
    formStore: new StoredForms(disk, catalog, system),
    projectStore: new StoredCollection(disk, {
      ...projectFormat,
      key: 'projects',
      pageFormat: { recordType: 'index', schema: z.array(projectRowSchema) },
      maxStoredBytes: limits.recordBytes,
      rowOf: projectRowOf,
      damagedRow: damagedProjectRow,
      buildLogEntry: ({ id }) => ({ id }),
      buildDeletionRecord: project => ({
        versionVector: toSettingsReplica(project, projectLayout).versionVector,
        retiredRevisions: [],
      }),
      stampChange: (latest, changed) => stampSettings(latest, changed, projectLayout, system.newId),
      repair: {
        messages: {
          action: msg`Repair project`,
          question: msg`Repair the project?`,
          warning: msg`Its forms will open again, but you will need to add its contacts and check its details. If you have a backup, restore that instead.`,
        },
        rebuildItem: row =>
          projectSchema.parse({ ...blankProject(row.id, new Date(row.createdAt)), ...row }),
      },
    }),
    companyStore: new StoredValue(disk, {
      ...companyFormat,
      key: 'company',
      blank: blankCompany,
      // Without its initials, a repaired phone would issue another phone's numbers.
      replica: {
        key: 'company/identity',
        schema: companySchema.pick({ initials: true, phoneId: true }),
      },
      stampChange: (latest, changed) => stampSettings(latest, changed, companyLayout, system.newId),
      repairMessages: {
        action: msg`Repair company profile`,
        question: msg`Repair the company profile?`,
        warning: msg`Your forms will open again, but you will need to fill in Settings once more. If you have a backup, restore that instead.`,
      },
    }),
  };
  return {
    ...recordStores,
    openValue: spec => new StoredValue(disk, spec),
    batchStore: new StoredBatches(disk),
    scanFileReferences: request => scanFileReferences(disk, recordStores, request),
    fileLock: new TurnQueue(),
  };
}
