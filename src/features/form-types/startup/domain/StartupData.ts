import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { formTextSchema } from '../../../../domain/entities/FormText';
import { numericInputSchema } from '../../../../domain/entities/NumericInput';

export const checkResultLabels = { pass: msg`Pass`, fail: msg`Fail`, na: msg`N/A` } as const;

const readingSchema = z.object({
  param: formTextSchema,
  value: numericInputSchema,
  unit: formTextSchema,
  /** The nameplate or design value, in the same `unit`. */
  rated: numericInputSchema,
});
export type EquipmentReading = z.infer<typeof readingSchema>;

const checkSchema = z.object({
  label: formTextSchema,
  /** `null` until the technician answers. */
  result: z.enum(['pass', 'fail', 'na']).nullable(),
});
export type EquipmentCheck = z.infer<typeof checkSchema>;

export const startupSchema = z.object({
  /** The key in `equipmentTemplates` that was applied last, or ''. Not printed. */
  equipmentType: z.string(),
  equipment: formTextSchema,
  model: z.string(),
  serial: z.string(),
  unitTag: z.string(),
  make: z.string(),
  location: z.string(),
  /** Whether the editor shows empty `rated` inputs. Not printed. */
  showRatedInputs: z.boolean(),
  readings: z.array(readingSchema),
  checks: z.array(checkSchema),
  deficiencies: z.string(),
});
export type StartupData = z.infer<typeof startupSchema>;
