import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import type { Company } from '../../../domain/entities/Company';
import {
  getNumericValue,
  isInvalidInput,
  numericInputSchema,
  type NumericInput,
} from '../../../domain/entities/NumericInput';
import type { Locale } from '../../../domain/locale';
import { createEmailAddressSchema } from '../../../domain/services/emailAddress';
import { numberProblemMessages } from '../../../domain/services/numbers';
import { lineSchema, oneLine } from '../../../domain/services/text';

/** A number field that is not red. Blank counts as 0. */
export const createValidNumberSchema = ({ t }: Locale): z.ZodType<number, NumericInput> =>
  numericInputSchema.transform((input, context) => {
    if (isInvalidInput(input)) {
      context.addIssue({ code: 'custom', message: t(numberProblemMessages[input.problem]) });
    }
    return getNumericValue(input) ?? 0;
  });

type CompanyEntrySchema = z.ZodType<Partial<Company>, Record<string, unknown>>;

export const createProfileEntrySchema = (locale: Locale): CompanyEntrySchema =>
  z.object({
    name: lineSchema,
    addressLines: z.string().transform(text => text.split('\n').map(oneLine).filter(Boolean)),
    phone: lineSchema,
    email: createEmailAddressSchema(locale),
    taxId: lineSchema,
    logoUri: z.string().nullable(),
    logoAspect: z.number(),
    yourName: lineSchema,
    licence: lineSchema,
    footer: z.string().trim(),
  });

export const createPricingEntrySchema = (locale: Locale): CompanyEntrySchema =>
  z.object({
    currency: lineSchema.refine(
      symbol => !/^[.,]|[\d+-]/.test(symbol),
      locale.t(msg`Use a symbol or letters, such as $ or CHF`),
    ),
    taxName: lineSchema,
    defaultTaxPct: createValidNumberSchema(locale),
    taxId: lineSchema,
    taxOnLabour: z.boolean(),
    secondTax: z
      .object({
        name: lineSchema.refine(Boolean, locale.t(msg`Name this tax, such as PST`)),
        pct: createValidNumberSchema(locale),
        onLabour: z.boolean(),
        taxId: lineSchema,
      })
      .nullable(),
  });

export const createSendingEntrySchema = (locale: Locale): CompanyEntrySchema =>
  z.object({
    paper: z.enum(['letter', 'a4']),
    officeEmail: createEmailAddressSchema(locale),
    pricesNeedSignature: z.boolean(),
  });

export const paperNames = { letter: msg`US Letter`, a4: msg`A4` } as const;
