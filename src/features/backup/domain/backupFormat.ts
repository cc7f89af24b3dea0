import { z } from 'zod';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { instantSchema, keptPathSchema } from '../../../domain/entities/primitives';
import type { ValueFormat } from '../../../domain/format/codec';
import { dayOf } from '../../../domain/services/calendar';
import { safeFileName } from '../../../domain/services/numbering';
import { joinParts } from '../../../domain/services/text';
import { phoneDescriptionSchema } from './phoneIdentity';

/** The second is a copy, so that one damaged entry cannot cost the whole backup. */
export const manifestPaths = ['triplicate-backup.json', 'triplicate-backup.copy.json'] as const;
export const companyPath = 'company.json';

const scopeSchema = z.enum(['everything', 'newWork', 'project', 'setup']);
export type BackupScope = z.infer<typeof scopeSchema>;

export type BackupRequest =
  | { scope: 'everything' | 'newWork' }
  | { scope: 'project'; projectId: string; includesConfidential: boolean }
  | { scope: 'setup'; projectIds: string[]; includesPrices: boolean };

/** The backup's inventory. All paths are relative to the manifest's directory. */
const manifestSchema = z.object({
  version: z.int().positive(),
  createdAt: instantSchema,
  scope: scopeSchema.default('everything'),
  /** Of a project's backup. */
  projectName: z.string().default(''),
  /** The phone that made it. */
  phone: phoneDescriptionSchema.default({ phoneId: '', yourName: '', initials: '' }),
  counters: z.record(z.string(), z.int().positive()),
  /** `null` if the company record was unreadable. */
  company: z.string().nullable(),
  projects: z.array(z.string()),
  /** In list order, oldest first. */
  forms: z.array(z.string()),
  /** The key of each `BackupSection` that it holds. */
  sections: z.array(z.string()).default([]),
  /** Maps each image, attachment, sent PDF and version record to its size in bytes. */
  files: z.record(keptPathSchema, z.int().nonnegative()),
  /** Maps each entry other than the manifests to its SHA-256. Empty in format 1. */
  checksums: z.record(z.string(), z.string()).default({}),
  /** Referenced files that were already missing from the device. */
  missingFiles: z.array(keptPathSchema),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

/** The size limit follows the zip's `entryCount`, so that a small zip cannot hold a huge manifest. */
export const getManifestFormat = (entryCount: number): ValueFormat<BackupManifest> => ({
  schema: manifestSchema,
  maxBytes: Math.min(50_000_000, 1_000_000 + entryCount * 5_000),
});

export const getProjectPath = (projectId: string): string => `projects/${projectId}.json`;

export const getSectionPath = (key: string): string => `sections/${key}.json`;

/** ASCII only, because zip tools on macOS and Windows re-encode other names. */
export const getFormPath = ({ number, id }: FieldForm): string =>
  `forms/${number.replace(/[^\w-]/g, '').slice(-24)}_${id}.json`;

/** Names a form whose entry cannot be read. */
export const getNumberFromPath = (path: string): string => /^forms\/(.+)_/.exec(path)?.[1] ?? path;

const scopeFileNames: Record<BackupScope, string> = {
  everything: 'backup-everything',
  newWork: 'backup-new-work',
  project: 'backup-project',
  setup: 'setup',
};

export function getBackupFileName({
  scope,
  createdAt,
  phone,
  projectName,
}: BackupManifest): string {
  const parts = [
    'Triplicate',
    scopeFileNames[scope],
    dayOf(createdAt),
    phone.initials,
    projectName,
  ];
  return safeFileName(joinParts(parts, '-'), 'zip');
}

export const isBackupFilePath = (path: string): boolean =>
  /\/Triplicate-backup-[^/]*\.zip$/.test(path);
