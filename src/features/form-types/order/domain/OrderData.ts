import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { formTextSchema } from '../../../../domain/entities/FormText';
import { numericInputSchema } from '../../../../domain/entities/NumericInput';
import { daySchema, keptPathSchema } from '../../../../domain/entities/primitives';
import { isBlankRow } from '../../../../domain/services/text';
import { fittingOrderSchema } from '../../../fittings/domain';
import { inkMarksSchema } from '../../../ink/domain';

export const deliveryMethodNames = { deliver: msg`Deliver`, pickUp: msg`Pick up` } as const;

const orderLineSchema = z.object({
  qty: numericInputSchema,
  unit: formTextSchema,
  desc: z.string(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderSchema = fittingOrderSchema.extend({
  lines: z.array(orderLineSchema),
  /** In the coordinates of `sketchSheet`. */
  sketchStrokes: inkMarksSchema,
  /** A PNG thumbnail of `sketchStrokes`. It is `null` from their last change until it is rendered. */
  sketchUri: keptPathSchema.nullable(),
  neededBy: daySchema.nullable(),
  deliveryMethod: z.enum(['deliver', 'pickUp']).nullable(),
  po: z.string(),
  notes: z.string(),
});
export type OrderData = z.infer<typeof orderSchema>;

export const listFilledLines = ({ lines }: Pick<OrderData, 'lines'>): OrderLine[] =>
  lines.filter(line => !isBlankRow(line));
