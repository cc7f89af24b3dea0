import { z } from 'zod';
import { formStatusSchema } from './FieldForm';

/** What lists show of a form. It can always be rebuilt from the form. */
export const formRowSchema = z.object({
  id: z.string(),
  type: z.string(),
  /** The document's name, such as "Invoice". */
  name: z.string(),
  number: z.string(),
  sequence: z.number(),
  revision: z.number(),
  projectId: z.string(),
  date: z.string(),
  status: formStatusSchema,
  title: z.string(),
  createdAt: z.string(),
  sentAt: z.string().optional(),
  /** "2 of 3 signed", on a crew form. */
  progress: z.string().optional(),
  /** Present while the form waits for an answer. */
  awaiting: z.object({ by: z.string().nullable() }).optional(),
  damaged: z.literal(true).optional(),
});
export type FormRow = z.infer<typeof formRowSchema>;
