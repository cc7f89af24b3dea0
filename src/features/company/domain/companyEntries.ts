import { z } from 'zod';
import {
  numericInputSchema,
  getNumericValue,
  isInvalidInput,
} from '../../../domain/entities/NumericInput';
import { emailAddressSchema } from '../../../domain/services/emailAddress';
import { numberProblemMessages } from '../../../domain/services/numbers';
import { lineSchema, oneLine } from '../../../domain/services/text';

/** A number field that is not red. Blank counts as 0. */
export const validNumberSchema = numericInputSchema.transform((figure, context) => {
  if (isInvalidInput(figure)) {
    context.addIssue({ code: 'custom', message: numberProblemMessages[figure.problem] });
  }
  return getNumericValue(figure) ?? 0;
});

export const profileEntrySchema = z.object({
  name: lineSchema,
  addressLines: z.string().transform(text => text.split('\n').map(oneLine).filter(Boolean)),
  phone: lineSchema,
  email: emailAddressSchema,
  taxId: lineSchema,
  logoUri: z.string().nullable(),
  logoAspect: z.number(),
  yourName: lineSchema,
  licence: lineSchema,
  footer: z.string().trim(),
});

export const pricingEntrySchema = z.object({
  currency: lineSchema.refine(
    symbol => !/^[.,]|[\d+-]/.test(symbol),
    'Use a symbol or letters, such as $ or CHF',
  ),
  taxName: lineSchema,
  defaultTaxPct: validNumberSchema,
  taxId: lineSchema,
  taxOnLabour: z.boolean(),
  secondTax: z
    .object({
      name: lineSchema.refine(Boolean, 'Name this tax, such as PST'),
      pct: validNumberSchema,
      onLabour: z.boolean(),
      taxId: lineSchema,
    })
    .nullable(),
});

export const sendingEntrySchema = z.object({
  paper: z.enum(['letter', 'a4']),
  officeEmail: emailAddressSchema,
  pricesNeedSignature: z.boolean(),
});

export const paperNames = { letter: 'US Letter', a4: 'A4' } as const;
