import { msg } from '@lingui/core/macro';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { Callout, PushButton } from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { useLocale } from '../../../hooks';
import { useStack } from '../../../navigation';
import { isBillingTracked, isWorkOrderForm, type WorkOrderForm } from '../../form-types/domain';
import type { BillingActions } from '../hooks/useBillingActions';
import { useSourceInvoices } from '../hooks/useSourceInvoices';
import { BalanceCard } from './BalanceCard';

function InvoiceLinks({ form }: { form: WorkOrderForm }): ReactNode {
  const { t } = useLocale();
  const stack = useStack();
  return useSourceInvoices({ id: form.id, kind: form.data.kind }).map(({ id, number }) => (
    <Callout key={id} icon={ReceiptText} tint="success" text={t(msg`Invoiced as ${number}`)}>
      <PushButton
        label={t(msg`Open ${number}`)}
        look="outline"
        className="grow"
        onPress={() => stack.replace('FormEditor', { formId: id })}
      />
    </Callout>
  ));
}

/** A priced form's billing state, at the top of its editor. */
export function BillingNotices({
  form,
  actions,
}: {
  form: FieldForm;
  actions: BillingActions;
}): ReactNode {
  const { t } = useLocale();
  if (!isWorkOrderForm(form)) {
    return null;
  }
  const isInvoice = form.data.kind === 'invoice';
  return (
    <>
      {!isInvoice && <InvoiceLinks form={form} />}
      {!isInvoice && form.data.isBilledElsewhere && (
        <Callout
          icon={ReceiptText}
          text={t(msg`This form is billed elsewhere, so it is not counted as unbilled.`)}
        >
          <PushButton
            label={t(msg`Bill it here`)}
            look="outline"
            className="grow"
            onPress={() => actions.setMark('isBilledElsewhere', false)}
          />
        </Callout>
      )}
      {isInvoice && !form.voidedOn && !isBillingTracked(form.data) && (
        <Callout
          icon={ReceiptText}
          text={t(
            msg`This invoice is from before Triplicate recorded payments, so it is not counted as owed.`,
          )}
        >
          <PushButton
            label={t(msg`Track billing`)}
            look="outline"
            className="grow"
            onPress={() => actions.setMark('isUntracked', false)}
          />
        </Callout>
      )}
      <BalanceCard form={form} actions={actions} />
    </>
  );
}
