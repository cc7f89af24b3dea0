import { msg } from '@lingui/core/macro';
import { recordQueriesToken } from '../../../application/RecordQueries';
import { useAskUser } from '../../../components';
import { formatList } from '../../../domain/locale';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { useLocale, useService } from '../../../hooks';
import { findReplacementInvoices } from '../domain/invoiceLinks';

/** Resolves whether to undo a form's Void. It asks only if that would bill some work twice. */
export function useUndoVoidQuestion(): (opened: OpenedForm) => Promise<boolean> {
  const locale = useLocale();
  const { t } = locale;
  const queries = useService(recordQueriesToken);
  const ask = useAskUser();
  return async opened => {
    const invoices = findReplacementInvoices(await queries.listFormRows(), opened);
    const invoiceNumbers = formatList(
      invoices.map(({ number }) => number),
      locale,
    );
    return (
      invoices.length === 0 ||
      ask({
        title: t(msg`Bill this work twice?`),
        message: t(msg`Work on this invoice is also billed on ${invoiceNumbers}.`),
        yes: t(msg`Bill twice`),
        destructive: true,
      })
    );
  };
}
