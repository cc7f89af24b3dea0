import { z } from 'zod';
import { keptPathSchema } from './primitives';

/** A file that goes out with a form's PDF. */
export const attachedFileSchema = z.object({
  path: keptPathSchema,
  /** The name that the user and the recipient see. */
  name: z.string(),
  mimeType: z.string(),
  bytes: z.int().nonnegative(),
});
export type AttachedFile = z.infer<typeof attachedFileSchema>;
