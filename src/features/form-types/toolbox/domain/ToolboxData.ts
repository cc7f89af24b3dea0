import { z } from 'zod';
import { formTextSchema } from '../../../../domain/entities/FormText';
import { crewMemberSchema } from '../../../../domain/entities/Signature';

export const toolboxSchema = z.object({
  topic: formTextSchema,
  notes: formTextSchema,
  actions: z.string(),
  attendees: z.array(crewMemberSchema),
  time: z.string(),
  ledBy: z.string(),
  concerns: z.string(),
});
export type ToolboxData = z.infer<typeof toolboxSchema>;
