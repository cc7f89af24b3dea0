import { z } from 'zod';
import { numericInputSchema } from '../../../../domain/entities/NumericInput';

export const checkResultLabels = { pass: 'Pass', fail: 'Fail', na: 'N/A' } as const;

export const readingUnits =
  'V,A,Hz,°F,°C,psig,kPa,in. w.c.,Pa,CFM,L/s,RPM,GPM,%,ppm,microns,µA,lb,oz'.split(',');

const readingSchema = z.object({
  param: z.string(),
  value: numericInputSchema,
  unit: z.string(),
  /** The nameplate or design value, in the same `unit`. */
  rated: numericInputSchema,
});
export type EquipmentReading = z.infer<typeof readingSchema>;

const checkSchema = z.object({
  label: z.string(),
  /** `null` until the technician answers. */
  result: z.enum(['pass', 'fail', 'na']).nullable(),
});
export type EquipmentCheck = z.infer<typeof checkSchema>;

export const startupSchema = z.object({
  /** The key in `equipmentTemplates` that was applied last, or ''. Not printed. */
  equipmentType: z.string(),
  equipment: z.string(),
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
