import { z } from 'zod';
import { formTextSchema, type FormText } from '../../../../domain/entities/FormText';
import { checkResultSchema } from '../../checks/domain/checkResults';

const checklistItemSchema = z.object({
  /** Consecutive items with the same heading print under it. It may be blank. */
  heading: formTextSchema,
  label: formTextSchema,
  result: checkResultSchema,
  note: z.string(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const checklistSchema = z.object({
  name: formTextSchema,
  /** What was inspected. */
  subject: z.string(),
  /** Copied from a template, so a later change to the template leaves the form as it is. */
  items: z.array(checklistItemSchema),
  remarks: z.string(),
});
export type ChecklistData = z.infer<typeof checklistSchema>;

/** A built-in checklist or one of the user's own. */
export interface ChecklistTemplate extends Pick<ChecklistData, 'name' | 'items'> {
  id: string;
}

export const createChecklistItem = (
  label: FormText = '',
  heading: FormText = '',
): ChecklistItem => ({ heading, label, result: null, note: '' });
