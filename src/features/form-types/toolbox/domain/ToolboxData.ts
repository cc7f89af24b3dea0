import { z } from 'zod';
import { crewMemberSchema } from '../../../../domain/entities/Signature';

export const toolboxSchema = z.object({
  topic: z.string(),
  notes: z.string(),
  actions: z.string(),
  attendees: z.array(crewMemberSchema),
  time: z.string(),
  ledBy: z.string(),
  concerns: z.string(),
});
export type ToolboxData = z.infer<typeof toolboxSchema>;
