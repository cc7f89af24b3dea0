import { z } from 'zod';
import { versionVectorSchema } from './VersionVector';

/** A revision that went out, and whose copy was then deleted with its form. */
export const retiredRevisionSchema = z.object({
  /** `<copy id>-<delivery state>`. */
  id: z.string(),
  revision: z.int(),
  revisionDigest: z.string().nullable(),
});
export type RetiredRevision = z.infer<typeof retiredRevisionSchema>;

/** What a phone keeps of a deleted form or project. It holds nothing that a user typed. */
export const deletionRecordSchema = z.object({
  /** The changes that the deletion had seen. Empty if the record was unreadable. */
  versionVector: versionVectorSchema,
  retiredRevisions: z.array(retiredRevisionSchema),
});
export type DeletionRecord = z.infer<typeof deletionRecordSchema>;
