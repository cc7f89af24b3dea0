import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { numericInputSchema } from '../../../../domain/entities/NumericInput';
import { daySchema } from '../../../../domain/entities/primitives';

export const purposeLabels = {
  approval: msg`For approval`,
  review: msg`For review`,
  information: msg`For information`,
  requested: msg`As requested`,
} as const;

export const deliveryMethodLabels = {
  email: msg`E-mail`,
  hand: msg`Hand`,
  courier: msg`Courier`,
} as const;

const itemSchema = z.object({
  desc: z.string(),
  copies: numericInputSchema,
  docNo: z.string(),
  revision: z.string(),
});
export type TransmittalItem = z.infer<typeof itemSchema>;

export const transmittalSchema = z.object({
  items: z.array(itemSchema),
  /** Keys of `purposeLabels`. */
  purposes: z.array(z.string()),
  via: z.enum(['email', 'hand', 'courier']),
  remarks: z.string(),
  returnBy: daySchema.nullable().default(null),
});
export type TransmittalData = z.infer<typeof transmittalSchema>;
