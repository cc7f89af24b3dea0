import { msg } from '@lingui/core/macro';
import { useState } from 'react';
import { formSessionsToken } from '../../../application/sharedTokens';
import { useAskUser, useAttempt } from '../../../components';
import { editFields } from '../../../domain/commands/editCommands';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { formatMoney } from '../../../domain/locale';
import { useLocale, useService } from '../../../hooks';
import type { SendPrompts } from '../../delivery/application';
import {
  describePayment,
  type ReceivedPayment,
  type WorkOrderData,
  type WorkOrderForm,
} from '../../form-types/domain';
import { formPaymentsToken } from '../application/FormPaymentsUseCase';
import { sendReminderToken, type ReminderPrompts } from '../application/SendReminderUseCase';
import { usePaymentTargetQuestion } from './usePaymentTargetQuestion';

type MarkName = 'outcome' | 'isBilledElsewhere' | 'isUntracked';

export interface BillingActions {
  /** The form that `PaymentSheet` is open for. */
  payableForm: WorkOrderForm | undefined;
  openPaymentSheet(): void;
  closePaymentSheet(): void;
  removePayment(payment: ReceivedPayment): void;
  movePayments(): void;
  sendReminder(): void;
  setMark<Name extends MarkName>(name: Name, value: WorkOrderData[Name]): void;
}

/** What the editor can do about a form's billing. */
export function useBillingActions(form: FieldForm, sendPrompts: SendPrompts): BillingActions {
  const locale = useLocale();
  const { t } = locale;
  const sessions = useService(formSessionsToken);
  const payments = useService(formPaymentsToken);
  const reminder = useService(sendReminderToken);
  const ask = useAskUser();
  const askPaymentTarget = usePaymentTargetQuestion();
  const { attempt } = useAttempt();
  const [payableForm, setPayableForm] = useState<WorkOrderForm>();
  const currency = form.currency ?? '';
  const attemptSave = (job: () => Promise<void>): unknown => attempt(t(msg`Could not save`), job);

  const confirmOutdatedCopy: ReminderPrompts['confirmOutdatedCopy'] = ({ balance }) =>
    ask({
      title: t(msg`This invoice has changed since it was sent`),
      message: t(
        msg`The reminder attaches it as it was sent, with a balance of ${{ balance: formatMoney(balance, currency, locale) }}. To send the changes, tap E-mail instead.`,
      ),
      yes: t(msg`Send anyway`),
    });

  return {
    payableForm,
    openPaymentSheet: () =>
      attempt(t(msg`Could not open this form`), async () =>
        setPayableForm(await payments.readPayableForm(form.id)),
      ),
    closePaymentSheet: () => setPayableForm(undefined),
    removePayment: payment =>
      attemptSave(async () => {
        const isConfirmed = await ask({
          title: t(
            msg`Remove the payment of ${{ amount: formatMoney(payment.amount, currency, locale) }}?`,
          ),
          message: describePayment(payment, locale),
          yes: t(msg`Remove`),
          destructive: true,
        });
        if (isConfirmed) {
          await payments.removePayment(form.id, payment.id);
        }
      }),
    movePayments: () =>
      attemptSave(async () => {
        const targetId = await askPaymentTarget(form, 'move');
        if (targetId) {
          await payments.transferPayments(form.id, targetId);
        }
      }),
    sendReminder: () =>
      attempt(t(msg`Could not send`), () =>
        reminder.execute(form.id, { ...sendPrompts, confirmOutdatedCopy }),
      ),
    setMark: (name, value) =>
      attemptSave(() => sessions.runCommand(form.id, editFields({ [`data.${name}`]: value }))),
  };
}
