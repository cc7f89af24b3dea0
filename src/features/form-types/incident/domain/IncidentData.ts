import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { formTextSchema } from '../../../../domain/entities/FormText';
import { daySchema } from '../../../../domain/entities/primitives';
import { defineVocabulary } from '../../../../domain/Vocabulary';

export const incidentKindNames = {
  injury: msg`Injury`,
  nearMiss: msg`Near miss`,
  damage: msg`Damage`,
};

export const regulatorNotice = msg`This report does not replace a regulator’s own form.`;

export const treatmentVocabulary = defineVocabulary('treatment', {
  none: msg`None needed`,
  firstAid: msg`First aid`,
  clinic: msg`Doctor or clinic`,
  emergency: msg`Emergency room`,
  admitted: msg`Admitted to hospital`,
  declined: msg`Offered and declined`,
});

const correctiveActionSchema = z.object({
  action: z.string(),
  owner: z.string(),
  dueOn: daySchema.nullable(),
});
export type CorrectiveAction = z.infer<typeof correctiveActionSchema>;

export const incidentSchema = z.object({
  kind: z.enum(['injury', 'nearMiss', 'damage']).nullable(),
  /** The form's own date is that of the report. */
  occurredOn: daySchema.nullable(),
  time: z.string(),
  location: z.string(),
  people: z.string(),
  activity: z.string(),
  description: z.string(),
  injury: z.string(),
  /** The object or substance that did the harm. */
  injurySource: z.string(),
  treatment: formTextSchema,
  treatmentLocation: z.string(),
  damage: z.string(),
  witnesses: z.string(),
  cause: z.string(),
  actions: z.array(correctiveActionSchema),
});
export type IncidentData = z.infer<typeof incidentSchema>;

/** The same in the editor and on the PDF. */
export const incidentLabels = {
  kind: msg`Kind of incident`,
  occurredOn: msg`Date of incident`,
  location: msg`Location`,
  people: msg`Who was involved`,
  activity: msg`What they were doing`,
  description: msg`What happened`,
  injury: msg`Injury and part of the body`,
  injurySource: msg`What caused the injury`,
  treatment: msg`Treatment`,
  treatmentLocation: msg`Where treated`,
  damage: msg`What was damaged`,
  witnesses: msg`Witnesses`,
  cause: msg`Why it happened`,
};

export const createBlankIncident = (): IncidentData => ({
  kind: null,
  occurredOn: null,
  time: '',
  location: '',
  people: '',
  activity: '',
  description: '',
  injury: '',
  injurySource: '',
  treatment: '',
  treatmentLocation: '',
  damage: '',
  witnesses: '',
  cause: '',
  actions: [],
});
