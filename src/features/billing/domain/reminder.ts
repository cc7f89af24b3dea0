import { msg } from '@lingui/core/macro';
import Big from 'big.js';
import type { SentCopy } from '../../../domain/entities/SentCopy';
import { DomainError } from '../../../domain/errors';
import { formatCalendarDate, formatFact, formatMoney, type Locale } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { getRevisionDigest } from '../../../domain/services/formParts';
import { buildHeading, formatReference } from '../../../domain/services/presentation';
import { joinParts, oneLine } from '../../../domain/services/text';
import { buildMessage, buildSignOff } from '../../delivery/domain';
import {
  computeTotals,
  findSentInvoice,
  summarizeCopy,
  type WorkOrderForm,
} from '../../form-types/domain';

/** The figures are those of `copy`, so that a reminder never contradicts its attachment. */
export interface ReminderPlan {
  copy: SentCopy;
  /** True if the form has changed since `copy` went out. */
  isOutdated: boolean;
  total: Big;
  paid: Big;
  balance: Big;
  /** Blank if `copy` prints none. */
  dueDate: string;
}

export function planReminder(opened: OpenedForm): ReminderPlan {
  const form = opened.form as WorkOrderForm;
  const copy = form.voidedOn ? undefined : findSentInvoice(form);
  const isOutdated = copy?.revisionDigest !== getRevisionDigest(opened);
  const summary = isOutdated ? copy?.summary : summarizeCopy(form);
  const { paid } = computeTotals(form.data);
  const total = new Big(summary?.total ?? 0);
  if (!copy || total.lte(paid)) {
    throw new DomainError(
      msg`No sent copy of ${{ number: form.number }} is known to have a balance. Tap E-mail to send it as it is now.`,
    );
  }
  return {
    copy,
    isOutdated,
    total,
    paid,
    balance: total.minus(paid),
    dueDate: summary?.dueDate ?? '',
  };
}

export function buildReminderMessage(
  opened: OpenedForm,
  { copy, total, paid, balance, dueDate }: ReminderPlan,
  locale: Locale,
): { subject: string; body: string } {
  const { t } = locale;
  const heading = buildHeading(
    { ...opened, form: { ...opened.form, revision: copy.revision } },
    locale,
  );
  const formatAmount = (amount: Big): string =>
    formatMoney(amount, heading.letterhead.currency, locale);
  const facts = [
    { label: t(msg`Project`), value: oneLine(heading.project.name) },
    { label: t(msg`Job number`), value: oneLine(heading.project.jobNumber) },
    { label: t(msg`Payment due`), value: dueDate && formatCalendarDate(dueDate, locale) },
    { label: t(msg`Total`), value: formatAmount(total) },
    { label: t(msg`Payments received`), value: paid.eq(0) ? '' : formatAmount(paid) },
    { label: t(msg`Balance due`), value: formatAmount(balance) },
  ];
  return {
    // The invoice's own subject keeps the reminder in its thread.
    subject: buildMessage([{ ...opened, locale }]).subject,
    body: joinParts(
      [
        t(
          msg`This is a reminder that ${{ reference: formatReference(heading) }} has a balance of ${{ balance: formatAmount(balance) }}. It is attached as it was sent.`,
        ),
        joinParts(
          facts.map(fact => fact.value && formatFact(fact, locale)),
          '\n',
        ),
        buildSignOff(heading),
      ],
      '\n\n',
    ),
  };
}
