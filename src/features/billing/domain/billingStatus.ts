import { msg } from '@lingui/core/macro';
import type { FormRow } from '../../../domain/entities/FormRow';

export const billingStatusNames = {
  due: msg({ message: 'Due', context: 'invoice status' }),
  overdue: msg({ message: 'Overdue', context: 'invoice status' }),
  paid: msg({ message: 'Paid', context: 'invoice status' }),
  accepted: msg`Accepted`,
  declined: msg`Declined`,
  billedElsewhere: msg`Billed elsewhere`,
} as const;
export type BillingStatus = keyof typeof billingStatusNames;

/** `today` is a local `YYYY-MM-DD` date. */
export function getBillingStatus(
  { billing }: Pick<FormRow, 'billing'>,
  today: string,
): BillingStatus | undefined {
  if (!billing || billing.stage === 'open' || billing.stage === 'unbilled') {
    return undefined;
  }
  if (billing.stage === 'owed') {
    return billing.dueDate && billing.dueDate < today ? 'overdue' : 'due';
  }
  return billing.stage;
}
