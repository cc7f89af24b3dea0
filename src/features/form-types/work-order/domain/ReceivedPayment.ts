import { msg } from '@lingui/core/macro';
import { z } from 'zod';
import { daySchema, idSchema } from '../../../../domain/entities/primitives';
import { formatCalendarDate, type Locale } from '../../../../domain/locale';
import { joinParts } from '../../../../domain/services/text';

export const paymentMethodNames = {
  cheque: msg({ message: 'Cheque', context: 'payment method' }),
  transfer: msg({ message: 'Transfer', context: 'payment method' }),
  card: msg({ message: 'Card', context: 'payment method' }),
  cash: msg({ message: 'Cash', context: 'payment method' }),
  other: msg({ message: 'Other', context: 'payment method' }),
} as const;

/** A payment is never edited: it is added, moved to another form, or removed. */
export const receivedPaymentSchema = z.object({
  id: idSchema,
  date: daySchema,
  /** In the form's currency, with at most two decimals. */
  amount: z.number().positive(),
  method: z.enum(['cheque', 'transfer', 'card', 'cash', 'other']).nullable(),
  reference: z.string(),
});
export type ReceivedPayment = z.infer<typeof receivedPaymentSchema>;

export const formatPaymentMethod = ({ method }: ReceivedPayment, { t }: Locale): string =>
  method ? t(paymentMethodNames[method]) : '';

/** "Mar 10, 2027 · Cheque · 1042". */
export const describePayment = (payment: ReceivedPayment, locale: Locale): string =>
  joinParts([
    formatCalendarDate(payment.date, locale),
    formatPaymentMethod(payment, locale),
    payment.reference,
  ]);
