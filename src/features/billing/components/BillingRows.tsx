import { msg } from '@lingui/core/macro';
import Calculator from 'lucide-react-native/icons/calculator';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { LinkRow } from '../../../components';
import { useLocale } from '../../../hooks';
import { useStack } from '../../../navigation';

/** Billing's rows in Settings. */
export function BillingRows(): ReactElement {
  const { t } = useLocale();
  const stack = useStack();
  return (
    <>
      <LinkRow
        icon={ReceiptText}
        label={t(msg`Quotes and invoices`)}
        value={t(msg`Terms, how to pay and markup`)}
        onPress={() => stack.navigate('BillingDefaults')}
      />
      <LinkRow
        icon={Calculator}
        label={t(msg`For the bookkeeper`)}
        value={t(msg`Invoices and payments as CSV files`)}
        onPress={() => stack.navigate('Bookkeeping')}
      />
    </>
  );
}
