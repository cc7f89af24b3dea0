import { msg } from '@lingui/core/macro';
import { isBuiltInText, type FormText } from '../../../../domain/entities/FormText';
import { daysAfter } from '../../../../domain/services/calendar';
import { defineVocabulary } from '../../../../domain/Vocabulary';
import type { WorkOrderData } from './WorkOrderData';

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

/** The due date that an invoice dated `date` prints: the chosen one, or that of its net terms. */
export function getPrintedDueDate({ dueDate, terms }: WorkOrderData, date: string): string | null {
  const netDays = getNetDays(terms);
  return dueDate ?? (netDays === undefined ? null : daysAfter(date, netDays));
}

/** Applies to an invoice that states no due date. */
const defaultNetDays = 30;

/** The last day on which an invoice dated `date` is not overdue. */
export function getEffectiveDueDate(data: WorkOrderData, date: string): string {
  const isDueOnReceipt =
    isBuiltInText(data.terms) && data.terms.key === termsVocabulary.entries.onReceipt.key;
  return getPrintedDueDate(data, date) ?? daysAfter(date, isDueOnReceipt ? 0 : defaultNetDays);
}
