import { z } from 'zod';
import type { FormCatalog } from '../FormCatalog';
import type { FieldForm } from './FieldForm';

/** The content of the file at `OtherVersion.recordUri`. */
export interface VersionRecord {
  /** The format version that `form` was written in. */
  version: number;
  form: FieldForm;
}

export const createVersionRecordSchema = (catalog: FormCatalog): z.ZodType<VersionRecord> =>
  z.object({ version: z.int().positive(), form: catalog.formSchema });
