import { z } from 'zod';
import { attachedFileSchema } from '../../../../domain/entities/AttachedFile';
import { numericInputSchema } from '../../../../domain/entities/NumericInput';
import { daySchema, keptPathSchema } from '../../../../domain/entities/primitives';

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
  estimatedCost: numericInputSchema.default(null),
  estimatedDays: numericInputSchema.default(null),
  /** Whether the PDF has a box to write in while there is no answer. Format 1 printed none. */
  hasResponseBox: z.boolean().default(false),
  answer: z.string(),
  answeredOn: daySchema.nullable(),
  answeredBy: z.string().default(''),
  /** `id` repeats `path`, so that a merge unites two phones' files. */
  answerAttachments: z.array(attachedFileSchema.extend({ id: keptPathSchema })).default([]),
});
export type RfiData = z.infer<typeof rfiSchema>;

/** A date alone counts, since the answer may have arrived by phone. */
export const isAnswered = ({
  answer,
  answeredOn,
  answeredBy,
  answerAttachments,
}: RfiData): boolean =>
  answer.trim() !== '' ||
  answeredOn !== null ||
  answeredBy.trim() !== '' ||
  answerAttachments.length > 0;
