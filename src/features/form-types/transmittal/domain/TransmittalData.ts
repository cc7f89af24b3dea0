import { z } from 'zod';
import { numericInputSchema } from '../../../../domain/entities/NumericInput';

export const purposeLabels = {
  approval: 'For approval',
  review: 'For review',
  information: 'For information',
  requested: 'As requested',
} as const;

export const deliveryMethodLabels = { email: 'E-mail', hand: 'Hand', courier: 'Courier' } as const;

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
});
export type TransmittalData = z.infer<typeof transmittalSchema>;
