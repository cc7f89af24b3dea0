import { msg, plural } from '@lingui/core/macro';
import type { Locale } from '../../../domain/locale';
import { joinParts } from '../../../domain/services/text';
import {
  isSelected,
  type PlannedRecord,
  type RecordOutcome,
  type RestoreChoices,
  type RestorePlan,
} from './RestorePlan';

export interface PlanLine {
  label: string;
  count: number;
}

export interface NamedItem {
  name: string;
  detail?: string;
}

/** One kind of thing that needs the user's attention, with each record that it concerns. */
export interface RestoreWarning {
  title: string;
  advice: string;
  items: NamedItem[];
}

export function listPlanLines(
  { forms, projects, sections, changesCompany }: RestorePlan,
  choices: RestoreChoices,
  { t }: Locale,
): PlanLine[] {
  const countRecords = (records: PlannedRecord[], ...outcomes: RecordOutcome[]): number =>
    records.filter(
      record =>
        outcomes.includes(record.outcome) &&
        (record.outcome !== 'deleted' || isSelected(record, choices)),
    ).length;
  return [
    { label: t(msg`Forms added`), count: countRecords(forms, 'added', 'deleted') },
    { label: t(msg`Unreadable forms recovered`), count: countRecords(forms, 'repaired') },
    { label: t(msg`Forms updated from the backup`), count: countRecords(forms, 'updated') },
    { label: t(msg`Forms already up to date`), count: countRecords(forms, 'unchanged') },
    {
      label: t(msg`Forms skipped until you update the app`),
      count: countRecords(forms, 'skipped'),
    },
    {
      label: t(msg`Projects added`),
      count: countRecords(projects, 'added', 'deleted', 'repaired'),
    },
    { label: t(msg`Projects updated`), count: countRecords(projects, 'updated') },
    { label: t(msg`Company updated`), count: Number(changesCompany) },
    ...sections.map(({ label, changeCount }) => ({ label, count: changeCount })),
  ].filter(({ count }) => count > 0);
}

export function listWarnings(plan: RestorePlan, { t }: Locale): RestoreWarning[] {
  const toItems = (names: string[]): NamedItem[] => names.map(name => ({ name }));
  return [
    {
      title: t(msg`Damaged in this backup`),
      advice: t(
        msg`All the rest is restored. For these, try another copy of the backup, or an earlier one.`,
      ),
      items: [
        ...plan.lostRecordNames.map(name => ({
          name,
          detail: t(msg`It is missing, damaged or too large.`),
        })),
        ...plan.forms
          .filter(form => form.lostFileCount > 0)
          .map(({ name, title, lostFileCount }) => ({
            name: joinParts([name, title]),
            detail: t(
              msg`${plural(lostFileCount, { one: '# of its files is missing or damaged.', other: '# of its files are missing or damaged.' })}`,
            ),
          })),
      ],
    },
    {
      title: t(msg`Changed on two phones`),
      advice: t(msg`Both versions are kept. Open each form to choose between them.`),
      items: plan.forms
        .filter(form => form.conflictText)
        .map(({ name, title, conflictText }) => ({
          name: joinParts([name, title]),
          detail: conflictText,
        })),
    },
    {
      title: t(msg`Number used twice`),
      advice: t(
        msg`Different forms have these numbers, and all are kept. Open an unsent one to renumber it.`,
      ),
      items: toItems(plan.duplicateNumbers),
    },
    {
      title: t(msg`Invoiced twice`),
      advice: t(
        msg`Two phones billed the same work. All invoices are kept, so void any that is not needed.`,
      ),
      items: plan.doubleBillings.map(({ sourceNumber = t(msg`Form`), invoiceNumbers }) => ({
        name: sourceNumber,
        detail: invoiceNumbers.join(', '),
      })),
    },
    {
      title: t(msg`Payment on a void form`),
      advice: t(
        msg`One phone voided the form while another recorded a payment. Open it to move the payment.`,
      ),
      items: toItems(plan.forms.filter(form => form.hasVoidedPayment).map(({ name }) => name)),
    },
    {
      title: t(msg`Projects with one name`),
      advice: t(msg`Both are kept. You can rename one, or move its forms to the other.`),
      items: toItems(plan.duplicateProjectNames),
    },
  ].filter(({ items }) => items.length > 0);
}

export const describeSharedInitials = (initials: string, { t }: Locale): string =>
  initials
    ? t(
        msg`Two phones use the initials ${initials}, so they can issue the same numbers. Change them on one, under This phone.`,
      )
    : t(
        msg`Two phones have no initials, so they can issue the same numbers. Add initials on one, under This phone.`,
      );
