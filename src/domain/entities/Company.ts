import { z } from 'zod';
import { joinParts } from '../services/text';
import { keptPathSchema } from './primitives';

const brandingSchema = z.object({
  name: z.string(),
  addressLines: z.array(z.string()),
  phone: z.string(),
  email: z.string(),
  footer: z.string(),
  logoUri: keptPathSchema.nullable(),
  /** The logo's width over its height. */
  logoAspect: z.number().positive(),
  currency: z.string(),
});

/** The company as a form prints it. */
export const letterheadSchema = brandingSchema.extend({
  registrations: z.array(z.object({ label: z.string(), value: z.string() })),
});
export type Letterhead = z.infer<typeof letterheadSchema>;

const percentSchema = z.number().min(0).max(100);

export const companySchema = brandingSchema.extend({
  yourName: z.string(),
  licence: z.string(),
  taxId: z.string(),
  /** Blank prints as "Tax". */
  taxName: z.string(),
  defaultTaxPct: percentSchema,
  taxOnLabour: z.boolean(),
  secondTax: z
    .object({ name: z.string(), pct: percentSchema, onLabour: z.boolean(), taxId: z.string() })
    .nullable(),
  /** By form type. A type that is absent uses its default prefix. */
  prefixes: z.record(z.string(), z.string()),
  /** By form type, the lowest sequence that the next form may take. */
  startingNumbers: z.record(z.string(), z.int().positive()),
  /** The currency of a draft that records none. */
  fallbackCurrency: z.string(),
  paper: z.enum(['letter', 'a4']),
  officeEmail: z.string(),
  pricesNeedSignature: z.boolean(),
  crashReports: z.boolean(),
  /** Printed on forms that were signed or sent before any company was set. */
  firstLetterhead: letterheadSchema.nullable(),
});
export type Company = z.infer<typeof companySchema>;

export const blankCompany: Company = {
  name: '',
  addressLines: [],
  phone: '',
  email: '',
  footer: '',
  logoUri: null,
  logoAspect: 1,
  currency: '$',
  yourName: '',
  licence: '',
  taxId: '',
  taxName: '',
  defaultTaxPct: 0,
  taxOnLabour: true,
  secondTax: null,
  prefixes: {},
  startingNumbers: {},
  fallbackCurrency: '$',
  paper: 'letter',
  officeEmail: '',
  pricesNeedSignature: true,
  crashReports: true,
  firstLetterhead: null,
};

export const formatCompanyTaxes = ({ taxName, defaultTaxPct, secondTax }: Company): string =>
  joinParts([
    `${taxName || 'Tax'} ${defaultTaxPct}%`,
    secondTax && `${secondTax.name} ${secondTax.pct}%`,
  ]);

const taxIdLabel = (taxName = ''): string => (taxName ? `${taxName} no.` : 'Tax ID');

export function letterheadOf(company: Company): Letterhead {
  const registrations = [
    { label: taxIdLabel(company.taxName), value: company.taxId },
    { label: taxIdLabel(company.secondTax?.name), value: company.secondTax?.taxId ?? '' },
    { label: 'Licence', value: company.licence },
  ];
  return {
    ...brandingSchema.parse(company),
    registrations: registrations.filter(({ value }) => value),
  };
}
