import { z } from 'zod';
import { figureSchema } from '../../../../domain/entities/Figure';

export const kindNames = { workOrder: 'Work Order', invoice: 'Invoice', quote: 'Quote' } as const;
export const paymentTerms = ['On receipt', 'Net 15', 'Net 30', 'Net 45', 'Net 60'];

const itemSchema = z.object({
  desc: z.string(),
  qty: figureSchema,
  unit: z.string(),
  rate: figureSchema,
});
export type PricedItem = z.infer<typeof itemSchema>;

const labourSchema = z.object({ desc: z.string(), hours: figureSchema, rate: figureSchema });
export type LabourLine = z.infer<typeof labourSchema>;

/** The totals are never stored: `getTotals` derives them. */
export const workOrderSchema = z.object({
  kind: z.enum(['workOrder', 'invoice', 'quote']),
  jobDesc: z.string(),
  items: z.array(itemSchema),
  labour: z.array(labourSchema),
  discount: figureSchema,
  taxPct: figureSchema,
  taxName: z.string(),
  taxOnLabour: z.boolean(),
  secondTax: z.object({ name: z.string(), pct: figureSchema, onLabour: z.boolean() }).nullable(),
  billTo: z.string(),
  po: z.string(),
  terms: z.string(),
  /** The form that an invoice was made from, such as "Quote WO-0006". */
  source: z.string(),
});
export type WorkOrderData = z.infer<typeof workOrderSchema>;
