import { coreToken } from '../dev/coreToken';
import { acceptingPrompts } from '../dev/standIns/acceptingPrompts';
import { dayOf } from '../src/domain/services/calendar';
import { formPaymentsToken } from '../src/features/billing/application/FormPaymentsUseCase';
import { sendReminderToken } from '../src/features/billing/application/SendReminderUseCase';
import { listAttentionGroups } from '../src/features/billing/domain/attentionGroups';
import { startInvoiceToken } from '../src/features/forms/application/StartInvoiceUseCase';
import { testLocale } from './standIns/testLocale';

/** What a user does about billing, through the services of a launched test phone. */
export function createBillingActions(services) {
  const { formStore, newId, now } = services(coreToken);
  const billingPrompts = {
    ...acceptingPrompts,
    confirmRebilling: async () => true,
    offerOwnSeries: async () => true,
    confirmOutdatedCopy: async () => true,
  };

  return {
    startInvoice: (sourceIds, prompts = {}) =>
      services(startInvoiceToken).execute(sourceIds, { ...billingPrompts, ...prompts }),

    addPayment: (formId, amount, details = {}) =>
      services(formPaymentsToken).addPayment(formId, {
        id: newId(),
        date: dayOf(now()),
        amount,
        method: null,
        reference: '',
        ...details,
      }),

    sendReminder: (formId, prompts = {}) =>
      services(sendReminderToken).execute(formId, { ...billingPrompts, ...prompts }),

    /** By form number, the stored payment amounts of each form that has any. */
    async readPaymentAmounts() {
      const forms = await Promise.all(
        (await formStore.allRows()).map(({ id }) => formStore.get(id)),
      );
      return Object.fromEntries(
        forms
          .filter(({ data }) => data.payments?.length > 0)
          .map(({ number, data }) => [number, data.payments.map(({ amount }) => amount)]),
      );
    },

    /** By filter id, each count of "Needs attention" with its amount. */
    async readAttention() {
      const groups = listAttentionGroups(await formStore.allRows(), dayOf(now()), testLocale);
      return Object.fromEntries(
        groups.map(({ filter, rowCount, amount }) => [filter.id, `${rowCount} ${amount}`.trim()]),
      );
    },
  };
}
