import { msg } from '@lingui/core/macro';
import { isBuiltInText, type FormText } from '../../../../domain/entities/FormText';
import { defineVocabulary } from '../../../../domain/Vocabulary';

export const termsVocabulary = defineVocabulary('terms', {
  onReceipt: msg`On receipt`,
  net15: msg`Net 15`,
  net30: msg`Net 30`,
  net45: msg`Net 45`,
  net60: msg`Net 60`,
});

const typedNetPattern = /^\s*neto?[\s-]*(\d{1,3})(\s*(days|d[ií]as|jours))?\s*$/i;
const builtInNetPattern = /^terms\.net(\d+)$/;

/** The days until payment is due, if `terms` are net terms, picked or typed. */
export function getNetDays(terms: FormText): number | undefined {
  const match = isBuiltInText(terms)
    ? builtInNetPattern.exec(terms.key)
    : typedNetPattern.exec(terms);
  return match ? Number(match[1]) : undefined;
}
