import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { baseLanguageSchema, formatPercentage, type Locale } from '../locale';
import { joinParts } from '../services/text';
import { customChecklistSchema } from './CustomChecklist';
import { formTextSchema } from './FormText';
import { keptPathSchema } from './primitives';
import { changeHistoryShape } from './VersionVector';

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

const registrationSchema = z.object({
  kind: z.enum(['taxId', 'licence']),
  /** The tax that a `taxId` is for, as typed. It may be blank. */
  taxName: z.string(),
  value: z.string(),
});
export type CompanyRegistration = z.infer<typeof registrationSchema>;

/** The company as a form prints it. */
export const letterheadSchema = brandingSchema.extend({
  registrations: z.array(registrationSchema),
});
export type Letterhead = z.infer<typeof letterheadSchema>;

const percentSchema = z.number().min(0).max(100);

export const companySchema = brandingSchema.extend({
  ...changeHistoryShape,
  yourName: z.string(),
  /** In each number that this phone issues. Blank on a company's only or first phone. */
  initials: z
    .string()
    .regex(/^[\p{L}\d]*$/u)
    .default(''),
  /** Tells apart two phones that chose the same `initials`. */
  phoneId: z.string().default(''),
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
  /** `null` until the user chooses. See `getPaperSize`. */
  paper: z.enum(['letter', 'a4']).nullable(),
  /** Of PDFs and e-mails. `null` until the user chooses. See `getDocumentLanguage`. */
  language: baseLanguageSchema.nullable(),
  officeEmail: z.string(),
  pricesNeedSignature: z.boolean(),
  /** Whether quotes and invoices have their own number series. `null` until that is offered. */
  hasOwnSeries: z.boolean().nullable().default(null),
  defaultTerms: formTextSchema.default(''),
  paymentInstructions: z.string().default(''),
  quoteNotes: z.string().default(''),
  itemMarkupPct: percentSchema.nullable().default(null),
  labourMarkupPct: percentSchema.nullable().default(null),
  crashReports: z.boolean(),
  checklists: z.array(customChecklistSchema).default([]),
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
  versionVector: {},
  changeStamps: {},
  yourName: '',
  initials: '',
  phoneId: '',
  licence: '',
  taxId: '',
  taxName: '',
  defaultTaxPct: 0,
  taxOnLabour: true,
  secondTax: null,
  prefixes: {},
  startingNumbers: {},
  fallbackCurrency: '$',
  paper: null,
  language: null,
  officeEmail: '',
  pricesNeedSignature: true,
  hasOwnSeries: null,
  defaultTerms: '',
  paymentInstructions: '',
  quoteNotes: '',
  itemMarkupPct: null,
  labourMarkupPct: null,
  crashReports: true,
  checklists: [],
  firstLetterhead: null,
};

export type PaperSize = NonNullable<Company['paper']>;

export const getPaperSize = ({ paper }: Company, { region }: Locale): PaperSize =>
  paper ?? region.defaultPaperSize;

export const formatCompanyTaxes = (
  { taxName, defaultTaxPct, secondTax }: Company,
  locale: Locale,
): string =>
  joinParts([
    `${taxName || locale.t(msg`Tax`)} ${formatPercentage(defaultTaxPct, locale)}`,
    secondTax && `${secondTax.name} ${formatPercentage(secondTax.pct, locale)}`,
  ]);

export function letterheadOf(company: Company): Letterhead {
  const { taxName, taxId, secondTax, licence } = company;
  const registrations: CompanyRegistration[] = [
    { kind: 'taxId', taxName, value: taxId },
    { kind: 'taxId', taxName: secondTax?.name ?? '', value: secondTax?.taxId ?? '' },
    { kind: 'licence', taxName: '', value: licence },
  ];
  return {
    ...brandingSchema.parse(company),
    registrations: registrations.filter(({ value }) => value),
  };
}
