import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { openForm, type FormOpenDeps } from '../../../application/openForm';
import { createServiceToken } from '../../../application/ServiceToken';
import { shareCsvToken, type ShareCsvUseCase } from '../../../application/ShareCsvUseCase';
import type { FormRow } from '../../../domain/entities/FormRow';
import { DomainError, ignoreDomainError } from '../../../domain/errors';
import type { Locale } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { dayOf } from '../../../domain/services/calendar';
import { isInDateRange, type DateRange } from '../../../domain/services/dateRange';
import { joinParts } from '../../../domain/services/text';
import {
  buildInvoiceEntry,
  buildInvoiceTable,
  isSaleRow,
  type InvoiceEntry,
} from '../domain/invoiceTable';
import {
  buildPaymentTable,
  listPaymentEntries,
  type PaymentTableEntry,
} from '../domain/paymentTable';
import { compareByDate, unreadableFormNote } from '../domain/tableCells';
import { formPaymentsToken, type FormPaymentsUseCase } from './FormPaymentsUseCase';

const buildBaseName = (title: string, { start, end }: DateRange): string =>
  joinParts([title, start, end], ' ');

/** Shares the invoices or the payments of every project as a CSV file, in the company's language. */
export class ShareBookkeepingUseCase {
  constructor(
    private readonly deps: FormOpenDeps & Pick<Core, 'locales' | 'now'>,
    private readonly payments: FormPaymentsUseCase,
    private readonly shareCsv: ShareCsvUseCase,
  ) {}

  async shareInvoices(range: DateRange): Promise<void> {
    const locale = await this.getLocale();
    const rows = (await this.listRows()).filter(
      row => isSaleRow(row) && isInDateRange(row.date, range),
    );
    if (rows.length === 0) {
      throw new DomainError(msg`No invoice is dated in this range.`);
    }
    const entries: InvoiceEntry[] = [];
    for (const row of rows.sort(compareByDate)) {
      const opened = await this.readForm(row);
      entries.push(
        opened
          ? buildInvoiceEntry(row, opened, dayOf(this.deps.now()), locale)
          : { cells: { number: row.number, status: locale.t(unreadableFormNote) }, taxes: [] },
      );
    }
    await this.shareCsv.execute(
      buildBaseName(locale.t(msg`Invoices`), range),
      buildInvoiceTable(entries, locale),
      locale,
    );
  }

  async sharePayments(range: DateRange): Promise<void> {
    const locale = await this.getLocale();
    const entries: PaymentTableEntry[] = [];
    for (const row of (await this.listRows()).filter(({ billing }) =>
      billing?.paymentDates?.some(date => isInDateRange(date, range)),
    )) {
      const opened = await this.readForm(row);
      entries.push(
        ...(opened
          ? listPaymentEntries(opened, locale).filter(({ date }) => isInDateRange(date, range))
          : [{ date: '', cells: { number: row.number, note: locale.t(unreadableFormNote) } }]),
      );
    }
    if (entries.length === 0) {
      throw new DomainError(msg`No payment is dated in this range.`);
    }
    await this.shareCsv.execute(
      buildBaseName(locale.t(msg`Payments`), range),
      buildPaymentTable(entries, locale),
      locale,
    );
  }

  /** Oldest first. */
  private async listRows(): Promise<FormRow[]> {
    await this.payments.reconcilePayments();
    return [...(await this.deps.formStore.allRows())].reverse();
  }

  private async getLocale(): Promise<Locale> {
    const { language } = await this.deps.companyStore.get();
    return this.deps.locales.getReportLocale(language);
  }

  /** Resolves `undefined` if the form or its project cannot be read. */
  private readForm({ id }: FormRow): Promise<OpenedForm | undefined> {
    return openForm(this.deps, id).catch(ignoreDomainError);
  }
}

export const shareBookkeepingToken = createServiceToken(
  'shareBookkeeping',
  (core, resolve) =>
    new ShareBookkeepingUseCase(core, resolve(formPaymentsToken), resolve(shareCsvToken)),
);
