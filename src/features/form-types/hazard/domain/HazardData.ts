import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { formTextSchema } from '../../../../domain/entities/FormText';
import { idSchema, instantSchema } from '../../../../domain/entities/primitives';
import { crewMemberSchema } from '../../../../domain/entities/Signature';
import { isBlankRow } from '../../../../domain/services/text';

export const riskNames = { low: msg`Low`, medium: msg`Medium`, high: msg`High` } as const;
export const unratedRiskName = msg`Not rated`;

export const risksDescending = ['high', 'medium', 'low'] as const;

const hazardRowSchema = z.object({
  hazard: formTextSchema,
  /** `null` until the user rates it. */
  risk: z.enum(['low', 'medium', 'high']).nullable(),
  control: formTextSchema,
});
export type HazardRow = z.infer<typeof hazardRowSchema>;

const addendumSchema = z.object({
  id: idSchema,
  /** Local time with its offset from UTC. */
  addedAt: instantSchema,
  hazards: z.array(hazardRowSchema),
});

/** Hazards found after the assessment was signed. The workers sign each addendum separately. */
export type Addendum = z.infer<typeof addendumSchema>;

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
  nearestHospital: z.string().default(''),
  permits: z.string().default(''),
  addenda: z.array(addendumSchema).default([]),
});
export type HazardData = z.infer<typeof hazardSchema>;

/** The assessment's own rows, then those of its addenda, without blank ones. */
export const listAllHazards = ({ hazards, addenda }: HazardData): HazardRow[] =>
  [...hazards, ...addenda.flatMap(addendum => addendum.hazards)].filter(row => !isBlankRow(row));

export const listUnratedIndexes = (hazards: HazardRow[]): number[] =>
  hazards.flatMap((row, index) => (row.risk === null && !isBlankRow(row) ? index : []));
