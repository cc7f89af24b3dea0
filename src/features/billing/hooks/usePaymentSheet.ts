import { zodResolver } from '@hookform/resolvers/zod';
import { msg } from '@lingui/core/macro';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { clockToken, idGeneratorToken } from '../../../application/sharedTokens';
import { useAskUser, useAttempt, useDoubleTapGuard } from '../../../components';
import { dayOf } from '../../../domain/services/calendar';
import { useLocale, useService } from '../../../hooks';
import {
  computeDeposit,
  computeTotals,
  type ReceivedPayment,
  type WorkOrderForm,
} from '../../form-types/domain';
import { formPaymentsToken } from '../application/FormPaymentsUseCase';
import { createPaymentEntrySchema, type PaymentEntry } from '../domain/paymentEntry';

interface PaymentSheetModel {
  fields: UseFormReturn<PaymentEntry, unknown, ReceivedPayment>;
  isOpen: boolean;
  /** False at first, so that a double tap on "Record payment" cannot save the suggested amount. */
  canSave: boolean;
  isSaving: boolean;
  savePayment(): void;
  requestClose(): void;
}

function suggestAmount({ data }: WorkOrderForm): number | null {
  const { balance, paid } = computeTotals(data);
  const amount = data.kind === 'quote' ? computeDeposit(data).minus(paid) : balance;
  return amount.gt(0) ? amount.toNumber() : null;
}

export function usePaymentSheet(form: WorkOrderForm): PaymentSheetModel {
  const locale = useLocale();
  const { t } = locale;
  const payments = useService(formPaymentsToken);
  const now = useService(clockToken);
  const ask = useAskUser();
  const { attempt, busy: isSaving } = useAttempt();
  const isGuarded = useDoubleTapGuard();
  const [isOpen, setIsOpen] = useState(true);
  // Chosen once, so that a second tap on Save records no second payment.
  const [id] = useState(useService(idGeneratorToken));
  const fields = useForm<PaymentEntry, unknown, ReceivedPayment>({
    defaultValues: {
      id,
      date: dayOf(now()),
      amount: suggestAmount(form),
      method: null,
      reference: '',
    },
    resolver: zodResolver(createPaymentEntrySchema(locale)),
  });
  const { isDirty } = fields.formState;

  return {
    fields,
    isOpen,
    canSave: !isGuarded,
    isSaving,
    savePayment: fields.handleSubmit(payment =>
      attempt(t(msg`Could not save`), async () => {
        await payments.addPayment(form.id, payment);
        setIsOpen(false);
      }),
    ),
    requestClose: async () => {
      const question = {
        title: t(msg`Discard this payment?`),
        yes: t(msg`Discard`),
        no: t(msg`Keep editing`),
        destructive: true,
      };
      if (!isDirty || (await ask(question))) {
        setIsOpen(false);
      }
    },
  };
}
