import { msg } from '@lingui/core/macro';
import type { Locale, Message } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import type { CsvCell } from '../../../domain/services/csv';
import { getPrintedDetails } from '../../../domain/services/printedDetails';
import { kindNames, type WorkOrderForm } from '../../form-types/domain';

/** The columns that identify a form, in the files of invoices and of payments alike. */
export const formHeadings = {
  number: msg`Number`,
  type: msg`Type`,
  customer: msg`Customer`,
  project: msg`Project`,
  jobNumber: msg`Job number`,
};

export const unreadableFormNote = msg`This form could not be read on the device.`;

export function buildFormCells(
  opened: OpenedForm,
  { t }: Locale,
): Record<keyof typeof formHeadings | 'currency', string> {
  const { number, data } = opened.form as WorkOrderForm;
  const { project, to, letterhead } = getPrintedDetails(opened);
  return {
    number,
    type: t(kindNames[data.kind]),
    customer: data.billTo.trim().split('\n')[0] || opened.project.clientCompany || (to?.name ?? ''),
    project: project.name,
    jobNumber: project.jobNumber,
    currency: letterhead.currency,
  };
}

export const translateHeadings = (headings: Record<string, Message>, { t }: Locale): string[] =>
  Object.values(headings).map(t);

/** The cells in the order of `headings`. A missing one is blank. */
export const selectCells = (
  headings: Record<string, Message>,
  cells: Partial<Record<string, CsvCell>>,
): CsvCell[] => Object.keys(headings).map(column => cells[column] ?? '');

/** For a stable sort by `YYYY-MM-DD` date, oldest first. */
export const compareByDate = (first: { date: string }, second: { date: string }): number =>
  Number(first.date > second.date) - Number(first.date < second.date);
