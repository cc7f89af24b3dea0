import { z } from 'zod';
import { daySchema } from '../../../../domain/entities/primitives';

export const rfiSchema = z.object({
  subject: z.string(),
  question: z.string(),
  suggestion: z.string(),
  neededBy: daySchema.nullable(),
  costImpact: z.boolean(),
  scheduleImpact: z.boolean(),

  drawing: z.string(),
  specSection: z.string(),
  location: z.string(),
  answer: z.string(),
  answeredOn: daySchema.nullable(),
});
export type RfiData = z.infer<typeof rfiSchema>;

/** A date alone counts, since the answer may have arrived as a drawing or by phone. */
export const isAnswered = ({
  answer,
  answeredOn,
}: Pick<RfiData, 'answer' | 'answeredOn'>): boolean => answer.trim() !== '' || answeredOn !== null;
