import type { Migration } from '../../Migration';
import { migrateListTitle } from './migrateBuiltInText';
import { migrateForm } from './migrateForm';
import { migrateLetterhead, type Format1Letterhead } from './migrateLetterhead';

interface Format1Row {
  type: string;
  title: string;
  name: string;
  status: string;
  revision: number;
  progress?: string;
  awaiting?: { by: string | null };
}

const kindsByName: Record<string, string> = {
  'Work Order': 'workOrder',
  Invoice: 'invoice',
  Quote: 'quote',
};

function migrateRow({ name, progress, awaiting, ...row }: Format1Row): object {
  const [signedCount, slotCount] = progress?.match(/\d+/g)?.map(Number) ?? [];
  const wasSent = row.status === 'sent' || row.revision > 0;
  return {
    ...row,
    kind: kindsByName[name],
    title: migrateListTitle(row.type, row.title),
    progress: progress && { signedCount, slotCount },
    followUp: awaiting && wasSent ? { isAnswered: false, neededBy: awaiting.by } : undefined,
    isStale: true,
  };
}

export const migrationToFormat2: Migration = {
  form: migrateForm,
  formRows: (rows: Format1Row[]) => rows.map(migrateRow),
  project: ({ lastCopyTo, ...project }: { lastCopyTo: object }) => ({
    ...project,
    lastRecipients: lastCopyTo,
    standingRecipients: {},
    language: null,
  }),
  company: (company: { currency: string; firstLetterhead: Format1Letterhead | null }) => ({
    ...company,
    startingNumbers: {},
    fallbackCurrency: company.currency,
    language: null,
    firstLetterhead: company.firstLetterhead && migrateLetterhead(company.firstLetterhead),
  }),
};
