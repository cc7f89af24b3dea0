import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { formTextSchema } from '../../../../domain/entities/FormText';
import { numericInputSchema } from '../../../../domain/entities/NumericInput';

export const kindNames = {
  workOrder: msg`Work Order`,
  invoice: msg`Invoice`,
  quote: msg`Quote`,
} as const;

const itemSchema = z.object({
  desc: z.string(),
  qty: numericInputSchema,
  unit: formTextSchema,
  rate: numericInputSchema,
});
export type PricedItem = z.infer<typeof itemSchema>;

const labourSchema = z.object({
  desc: z.string(),
  hours: numericInputSchema,
  rate: numericInputSchema,
});
export type LabourLine = z.infer<typeof labourSchema>;

/** The totals are never stored: `computeTotals` derives them. */
export const workOrderSchema = z.object({
  kind: z.enum(['workOrder', 'invoice', 'quote']),
  jobDesc: z.string(),
  items: z.array(itemSchema),
  labour: z.array(labourSchema),
  discount: numericInputSchema,
  taxPct: numericInputSchema,
  taxName: z.string(),
  taxOnLabour: z.boolean(),
  secondTax: z
    .object({ name: z.string(), pct: numericInputSchema, onLabour: z.boolean() })
    .nullable(),
  billTo: z.string(),
  po: z.string(),
  terms: formTextSchema,
  /** The form that an invoice was made from, or `''`. `number` includes its revision. */
  source: z.union([
    z.string(),
    z.object({ kind: z.enum(['workOrder', 'quote']), number: z.string() }),
  ]),
});
export type WorkOrderData = z.infer<typeof workOrderSchema>;
