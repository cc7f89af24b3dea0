import { z } from 'zod';
import { crewMemberSchema } from '../../../../domain/entities/Signature';

export const riskNames = { low: 'Low', medium: 'Medium', high: 'High' } as const;
export const unratedRiskName = 'Not rated';

export const ppeItems = [
  'Hard hat',
  'Safety glasses',
  'Safety boots',
  'Hi-vis',
  'Cut-resistant gloves',
  'Hearing protection',
  'Face shield',
  'Respirator',
  'Harness and lanyard',
  'Arc-rated clothing',
  'Insulated gloves',
  'Welding helmet',
  'Gas monitor',
];

const hazardRowSchema = z.object({
  hazard: z.string(),
  /** `null` until the user rates it. */
  risk: z.enum(['low', 'medium', 'high']).nullable(),
  control: z.string(),
});
export type HazardRow = z.infer<typeof hazardRowSchema>;

export const hazardSchema = z.object({
  task: z.string(),
  location: z.string(),
  hazards: z.array(hazardRowSchema),
  /** The selected entries of `ppeItems`. */
  ppe: z.array(z.string()),
  /** Free text for equipment that is not in `ppeItems`. */
  otherPpe: z.string(),
  workers: z.array(crewMemberSchema),
  time: z.string(),
  musterPoint: z.string(),
  emergencyContact: z.string(),
});
export type HazardData = z.infer<typeof hazardSchema>;
