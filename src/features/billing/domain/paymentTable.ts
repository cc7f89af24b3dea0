import { msg } from '@lingui/core/macro';
import Big from 'big.js';
import type { Locale } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import type { CsvCell } from '../../../domain/services/csv';
import { formatPaymentMethod, type WorkOrderForm } from '../../form-types/domain';
import {
  buildFormCells,
  compareByDate,
  formHeadings,
  selectCells,
  translateHeadings,
} from './tableCells';

const paymentHeadings = {
  date: msg`Date`,
  currency: msg`Currency`,
  amount: msg`Amount`,
  method: msg`Method`,
  reference: msg`Reference`,
  ...formHeadings,
  note: msg`Notes`,
};

export interface PaymentTableEntry {
  date: string;
  cells: Partial<Record<keyof typeof paymentHeadings, CsvCell>>;
}

/** A payment that was kept on a void form is listed too, since the money was received. */
export function listPaymentEntries(opened: OpenedForm, locale: Locale): PaymentTableEntry[] {
  const { data, voidedOn } = opened.form as WorkOrderForm;
  return data.payments.map(payment => ({
    date: payment.date,
    cells: {
      ...buildFormCells(opened, locale),
      date: { isoDate: payment.date },
      amount: { amount: new Big(payment.amount) },
      method: formatPaymentMethod(payment, locale),
      reference: payment.reference,
      note: voidedOn ? locale.t(msg`On a void form`) : '',
    },
  }));
}

export const buildPaymentTable = (entries: PaymentTableEntry[], locale: Locale): CsvCell[][] => [
  translateHeadings(paymentHeadings, locale),
  ...[...entries].sort(compareByDate).map(({ cells }) => selectCells(paymentHeadings, cells)),
];
