import { z } from 'zod';
import { idSchema } from './primitives';

/** A state of a form that a merge did not make current, and that awaits the user's choice. */
export const formConflictSchema = z.object({
  id: idSchema,
  /** The entry in History that holds that state. */
  versionId: idSchema,
  /** True if its content or additions lost, and not only its tracking. */
  isDocumentConflict: z.boolean(),
  /** By the path of each tracking part that lost, its value. */
  trackingValues: z.record(z.string(), z.unknown()),
  /** The stamps of the concurrent changes. */
  stamps: z.array(z.string()),
});
export type FormConflict = z.infer<typeof formConflictSchema>;
