import { z } from 'zod';
import { numericInputSchema } from '../../../../domain/entities/NumericInput';

export const kindNames = { workOrder: 'Work Order', invoice: 'Invoice', quote: 'Quote' } as const;
export const paymentTerms = ['On receipt', 'Net 15', 'Net 30', 'Net 45', 'Net 60'];

const itemSchema = z.object({
  desc: z.string(),
  qty: numericInputSchema,
  unit: z.string(),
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
  terms: z.string(),
  /** The form that an invoice was made from, such as "Quote WO-0006". */
  source: z.string(),
});
export type WorkOrderData = z.infer<typeof workOrderSchema>;
