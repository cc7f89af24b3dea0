import { msg } from '@lingui/core/macro';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GlyphButton, PinnedTextScope, PushButton, Txt } from '../../../components';
import { formatMoney, type Message } from '../../../domain/locale';
import { useLocale } from '../../../hooks';
import {
  computeTotals,
  describePayment,
  summarizeBilling,
  type ReceivedPayment,
  type WorkOrderForm,
} from '../../form-types/domain';
import type { BillingActions } from '../hooks/useBillingActions';

interface PaymentLineProps {
  payment: ReceivedPayment;
  currency: string;
  onRemove(payment: ReceivedPayment): void;
}

function PaymentLine({ payment, currency, onRemove }: PaymentLineProps): ReactElement {
  const locale = useLocale();
  const amount = formatMoney(payment.amount, currency, locale);
  return (
    <View
      testID="payment-row"
      className="flex-row items-center border-t border-border py-2 pl-4 pr-2"
    >
      <View className="flex-1">
        <Txt variant="strong">{amount}</Txt>
        <Txt variant="small" tone="muted">
          {describePayment(payment, locale)}
        </Txt>
      </View>
      <GlyphButton
        name={locale.t(msg`Remove the payment of ${amount}`)}
        icon={Trash2}
        size={20}
        look="quiet"
        onPress={() => onRemove(payment)}
      />
    </View>
  );
}

function AmountBanner({ label, amount }: { label: Message; amount: string }): ReactElement {
  const { t } = useLocale();
  return (
    <View className="bg-primary px-4 py-3">
      <PinnedTextScope>
        <Txt variant="overline" tone="onPrimary">
          {t(label)}
        </Txt>
        <Txt variant="screenTitle" tone="onPrimary">
          {amount}
        </Txt>
      </PinnedTextScope>
    </View>
  );
}

/** What is owed or was received, over the payments. Absent until the form has either. */
export function BalanceCard({
  form,
  actions,
}: {
  form: WorkOrderForm;
  actions: BillingActions;
}): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { payments } = form.data;
  const isOwed = summarizeBilling(form)?.stage === 'owed';
  if (!isOwed && payments.length === 0) {
    return null;
  }
  const currency = form.currency ?? '';
  const { balance, paid } = computeTotals(form.data);

  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-card">
      <AmountBanner
        label={isOwed ? msg`Amount owed` : msg`Amount received`}
        amount={formatMoney(isOwed ? balance : paid, currency, locale)}
      />
      {payments.map(payment => (
        <PaymentLine
          key={payment.id}
          payment={payment}
          currency={currency}
          onRemove={actions.removePayment}
        />
      ))}
      {isOwed && (
        <View className="flex-row flex-wrap gap-2 border-t border-border p-3">
          <PushButton
            label={t(msg`Record payment`)}
            look="tinted"
            className="grow"
            onPress={actions.openPaymentSheet}
          />
          <PushButton
            label={t(msg`Send reminder`)}
            look="outline"
            className="grow"
            onPress={actions.sendReminder}
          />
        </View>
      )}
      {form.voidedOn !== null && (
        <View className="border-t border-border p-3">
          <PushButton label={t(msg`Move payments`)} look="tinted" onPress={actions.movePayments} />
        </View>
      )}
    </View>
  );
}
