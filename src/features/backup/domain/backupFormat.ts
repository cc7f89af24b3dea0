import { z } from 'zod';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { instantSchema, keptPathSchema } from '../../../domain/entities/primitives';
import type { ValueFormat } from '../../../domain/format/codec';
import { dayOf } from '../../../domain/services/calendar';

export const manifestPath = 'triplicate-backup.json';
export const companyPath = 'company.json';

/** The backup's inventory. All paths are relative to the manifest's directory. */
const manifestSchema = z.object({
  version: z.int().positive(),
  createdAt: instantSchema,
  counters: z.record(z.string(), z.int().positive()),
  /** `null` if the company record was unreadable. */
  company: z.string().nullable(),
  projects: z.array(z.string()),
  forms: z.array(z.string()),
  /** Maps each image, sent PDF and version record to its size in bytes. */
  files: z.record(keptPathSchema, z.int().nonnegative()),
  /** Referenced files that were already missing from the device. */
  missingFiles: z.array(keptPathSchema),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

/** `maxBytes` allows for about half a million files. */
export const manifestFormat: ValueFormat<BackupManifest> = {
  schema: manifestSchema,
  maxBytes: 50_000_000,
};

export const getProjectPath = (projectId: string): string => `projects/${projectId}.json`;

/** ASCII only, because zip tools on macOS and Windows re-encode other names. */
export const getFormPath = ({ number, id }: FieldForm): string =>
  `forms/${number.replace(/[^\w-]/g, '').slice(-24)}_${id}.json`;

export const getBackupFileName = (createdAt: string): string =>
  // eslint-disable-next-line lingui/no-unlocalized-strings -- Messages in every language quote this name.
  `Triplicate-backup-${dayOf(createdAt)}.zip`;
