import { z } from 'zod';
import { idSchema, instantSchema, keptPathSchema } from './primitives';

/** An earlier state of a form, listed in its History. */
export const formVersionSchema = z.object({
  id: idSchema,
  /** What displaced it. */
  reason: z.enum(['edited', 'signatureReplaced', 'signatureRemoved', 'versionRestored', 'merged']),
  updatedAt: instantSchema,
  signerNames: z.array(z.string()),
  /** The record, as a JSON file. */
  recordUri: keptPathSchema,
  /** Files of this form that the version needs. */
  files: z.array(keptPathSchema),
  /** Files that other records may need too, such as a logo. */
  sharedFiles: z.array(keptPathSchema),
});
export type FormVersion = z.infer<typeof formVersionSchema>;
