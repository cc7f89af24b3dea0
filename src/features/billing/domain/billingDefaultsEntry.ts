import { z } from 'zod';
import type { Company } from '../../../domain/entities/Company';
import type { FormText } from '../../../domain/entities/FormText';
import type { Locale } from '../../../domain/locale';
import { createTextResolver } from '../../../domain/services/builtInText';
import { lineSchema } from '../../../domain/services/text';
import { createValidNumberSchema } from '../../company/domain';
import { termsVocabulary } from '../../form-types/domain';

export const formatTerms = (terms: FormText, { language }: Locale): string =>
  createTextResolver({ vocabularies: [termsVocabulary] }, language)(terms);

/** Terms that match a built-in entry are stored as its key, so that they print in any language. */
export function createBillingDefaultsSchema(
  locale: Locale,
): z.ZodType<Partial<Company>, Record<string, unknown>> {
  const markupSchema = createValidNumberSchema(locale).transform(percentage => percentage || null);
  return z.object({
    defaultTerms: lineSchema.transform(
      text => termsVocabulary.options.find(option => formatTerms(option, locale) === text) ?? text,
    ),
    paymentInstructions: z.string().trim(),
    quoteNotes: z.string().trim(),
    itemMarkupPct: markupSchema,
    labourMarkupPct: markupSchema,
  });
}
