import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import type { FieldForm } from '../../../../domain/entities/FieldForm';
import { formTextSchema } from '../../../../domain/entities/FormText';
import { numericInputSchema } from '../../../../domain/entities/NumericInput';
import { daySchema, idSchema } from '../../../../domain/entities/primitives';
import { receivedPaymentSchema } from './ReceivedPayment';

export const workOrderTypeKey = 'workOrder';

export const kindNames = {
  workOrder: msg`Work Order`,
  invoice: msg`Invoice`,
  quote: msg`Quote`,
  ticket: msg`T&M Ticket`,
} as const;
export type WorkOrderKind = keyof typeof kindNames;

/** On an invoice that bills several forms, the `formId` of the source that a row came from. */
const sourceIdSchema = idSchema.optional();

const lineSchema = z.object({
  desc: z.string(),
  rate: numericInputSchema,
  isUntaxed: z.boolean().optional(),
  sourceId: sourceIdSchema,
});

const itemSchema = lineSchema.extend({ qty: numericInputSchema, unit: formTextSchema });
export type PricedItem = z.infer<typeof itemSchema>;

const labourSchema = lineSchema.extend({ hours: numericInputSchema });
export type LabourLine = z.infer<typeof labourSchema>;

export type PricedLine = PricedItem | LabourLine;

const creditSchema = z.object({
  desc: formTextSchema,
  amount: numericInputSchema,
  sourceId: sourceIdSchema,
});
export type CreditLine = z.infer<typeof creditSchema>;

const invoiceSourceSchema = z.object({
  formId: idSchema,
  kind: z.enum(['workOrder', 'invoice', 'quote', 'ticket']),
  /** Includes its revision. */
  number: z.string(),
  changeReference: z.string(),
});
/** A form that an invoice bills, as the invoice prints it. */
export type InvoiceSource = z.infer<typeof invoiceSourceSchema>;

const optionalTextSchema = z.string().default('');
const optionalDaySchema = daySchema.nullable().default(null);
const optionalNumberSchema = numericInputSchema.default(null);

/**
 * The totals are never stored: `computeTotals` derives them. A field that belongs to one kind
 * keeps its value under another kind, and is then neither shown nor printed.
 */
export const workOrderSchema = z.object({
  kind: invoiceSourceSchema.shape.kind,
  jobDesc: z.string(),
  items: z.array(itemSchema),
  labour: z.array(labourSchema),
  itemMarkupPct: optionalNumberSchema,
  labourMarkupPct: optionalNumberSchema,
  discount: numericInputSchema,
  credits: z.array(creditSchema).default([]),
  taxPct: numericInputSchema,
  taxName: z.string(),
  taxOnLabour: z.boolean(),
  secondTax: z
    .object({ name: z.string(), pct: numericInputSchema, onLabour: z.boolean() })
    .nullable(),
  billTo: z.string(),
  po: z.string(),
  terms: formTextSchema,
  /** Over the signature of a quote or a ticket. It is stored so that its wording is signed. */
  statement: formTextSchema.default(''),

  // T&M ticket
  directedBy: optionalTextSchema,
  changeReference: optionalTextSchema,
  workedFrom: optionalDaySchema,
  workedTo: optionalDaySchema,
  showPrices: z.boolean().default(false),

  // Quote
  validUntil: optionalDaySchema,
  exclusions: optionalTextSchema,
  quoteNotes: optionalTextSchema,
  depositPct: optionalNumberSchema,
  depositAmount: optionalNumberSchema,

  // Invoice
  /** Overrides the date that `terms` give. */
  dueDate: optionalDaySchema,
  paymentInstructions: optionalTextSchema,
  sources: z.array(invoiceSourceSchema).default([]),
  /** What a format 1 invoice prints of its source, to which it has no link. Otherwise `''`. */
  source: z.union([z.string(), invoiceSourceSchema.pick({ kind: true, number: true })]),

  // Tracking
  payments: z.array(receivedPaymentSchema).default([]),
  /** A quote's marked outcome. `signatureId` is the signature that it had then: a later one overrides the mark. */
  outcome: z
    .object({ value: z.enum(['accepted', 'declined']), signatureId: idSchema.nullable() })
    .nullable()
    .default(null),
  isBilledElsewhere: z.boolean().default(false),
  /** True for a form that was signed or sent in format 1, until the user tracks its billing. */
  isUntracked: z.boolean().default(false),
});
export type WorkOrderData = z.infer<typeof workOrderSchema>;

export type WorkOrderForm = FieldForm<WorkOrderData>;

export const isWorkOrderForm = (form: FieldForm): form is WorkOrderForm =>
  form.type === workOrderTypeKey;
