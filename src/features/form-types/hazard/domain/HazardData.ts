import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { formTextSchema } from '../../../../domain/entities/FormText';
import { crewMemberSchema } from '../../../../domain/entities/Signature';

export const riskNames = { low: msg`Low`, medium: msg`Medium`, high: msg`High` } as const;
export const unratedRiskName = msg`Not rated`;

const hazardRowSchema = z.object({
  hazard: formTextSchema,
  /** `null` until the user rates it. */
  risk: z.enum(['low', 'medium', 'high']).nullable(),
  control: formTextSchema,
});
export type HazardRow = z.infer<typeof hazardRowSchema>;

export const hazardSchema = z.object({
  task: z.string(),
  location: z.string(),
  hazards: z.array(hazardRowSchema),
  /** The selected entries of `ppeVocabulary`. */
  ppe: z.array(formTextSchema),
  /** Free text for equipment that is not in `ppeVocabulary`. */
  otherPpe: z.string(),
  workers: z.array(crewMemberSchema),
  time: z.string(),
  musterPoint: z.string(),
  emergencyContact: z.string(),
});
export type HazardData = z.infer<typeof hazardSchema>;
