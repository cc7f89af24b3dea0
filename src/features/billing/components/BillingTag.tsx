import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { TintTag, type Tint } from '../../../components';
import type { FormRow } from '../../../domain/entities/FormRow';
import { useLocale } from '../../../hooks';
import { billingStatusNames, getBillingStatus, type BillingStatus } from '../domain/billingStatus';
import { useSourceInvoices } from '../hooks/useSourceInvoices';

const statusTints: Record<BillingStatus, Tint> = {
  due: 'caution',
  overdue: 'alarm',
  paid: 'success',
  accepted: 'success',
  declined: 'alarm',
  billedElsewhere: 'success',
};

/** A chip such as Due or Invoiced. `today` is a local `YYYY-MM-DD` date. */
export function BillingTag({ row, today }: { row: FormRow; today: string }): ReactNode {
  const { t } = useLocale();
  const status = getBillingStatus(row, today);
  if (useSourceInvoices(row).length > 0) {
    return <TintTag label={t(msg`Invoiced`)} tint="success" />;
  }
  return status && <TintTag label={t(billingStatusNames[status])} tint={statusTints[status]} />;
}
