import { z } from 'zod';
import { formTextSchema } from '../../../../domain/entities/FormText';
import { numericInputSchema } from '../../../../domain/entities/NumericInput';
import { checkResultSchema } from '../../checks/domain/checkResults';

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
  result: checkResultSchema,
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
  refrigerant: z.string().default(''),
  /** False on a report from format 1, which therefore prints what its signer saw. */
  printsComputedReadings: z.boolean().default(false),
  /** Whether the editor shows empty `rated` inputs. Not printed. */
  showRatedInputs: z.boolean(),
  readings: z.array(readingSchema),
  checks: z.array(checkSchema),
  deficiencies: z.string(),
});
export type StartupData = z.infer<typeof startupSchema>;
