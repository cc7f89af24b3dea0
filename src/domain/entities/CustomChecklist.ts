import { z } from 'zod';
import { idSchema } from './primitives';

/** A checklist that the user made in Settings. */
export const customChecklistSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** One item a line. A line that ends in a colon is a heading. */
  text: z.string(),
});
export type CustomChecklist = z.infer<typeof customChecklistSchema>;
