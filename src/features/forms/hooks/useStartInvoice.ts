import { msg } from '@lingui/core/macro';
import { useAskUser, useAttempt } from '../../../components';
import { formatList } from '../../../domain/locale';
import { useLocale, useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import type { SendPrompts } from '../../delivery/application';
import { startInvoiceToken, type InvoicePrompts } from '../application/StartInvoiceUseCase';

/** Makes an invoice for `sourceIds`, and opens it in place of the current screen. */
export function useStartInvoice(sendPrompts: SendPrompts): (sourceIds: string[]) => void {
  const locale = useLocale();
  const { t } = locale;
  const stack = useStack();
  const startInvoice = useService(startInvoiceToken);
  const ask = useAskUser();
  const { attempt } = useAttempt();

  const prompts: InvoicePrompts = {
    ...sendPrompts,
    confirmRebilling: (sourceNumber, invoiceNumbers) =>
      ask({
        title: t(msg`Invoice ${sourceNumber} again?`),
        message: t(
          msg`It is already invoiced as ${{ invoiceNumbers: formatList(invoiceNumbers, locale) }}, so the customer could be billed twice.`,
        ),
        yes: t(msg`Invoice again`),
        destructive: true,
      }),
    offerOwnSeries: () =>
      ask({
        title: t(msg`Number quotes and invoices separately?`),
        message: t(
          msg`They share the work orders’ numbers now. With their own series they start at Q-0001 and INV-0001. You can change this in Settings, under Form numbers.`,
        ),
        yes: t(msg`Use separate numbers`),
        no: t(msg`Not now`),
      }),
  };

  return sourceIds =>
    attempt(t(msg`Could not create the invoice`), async () => {
      const invoice = await startInvoice.execute(sourceIds, prompts);
      stack.replace('FormEditor', { formId: invoice.id });
    });
}
