import { msg } from '@lingui/core/macro';
import Big from 'big.js';
import type { z } from 'zod';
import type { NumericInput } from '../../../domain/entities/NumericInput';
import type { Locale } from '../../../domain/locale';
import { toCents } from '../../../domain/services/money';
import { lineSchema } from '../../../domain/services/text';
import { createValidNumberSchema } from '../../company/domain';
import { receivedPaymentSchema, type ReceivedPayment } from '../../form-types/domain';

/** A payment as it is typed. */
export type PaymentEntry = Omit<ReceivedPayment, 'amount'> & { amount: NumericInput };

export const createPaymentEntrySchema = (
  locale: Locale,
): z.ZodType<ReceivedPayment, PaymentEntry> =>
  receivedPaymentSchema.extend({
    amount: createValidNumberSchema(locale)
      .refine(amount => amount > 0, locale.t(msg`Must be over 0`))
      .refine(
        amount => toCents(new Big(amount)).eq(amount),
        locale.t(msg`Use at most two decimals`),
      ),
    reference: lineSchema,
  });
