import { msg } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { MenuChoice } from '../../../components';
import type { Locale } from '../../../domain/locale';
import { getQuoteOutcome, summarizeBilling, type WorkOrderForm } from '../../form-types/domain';
import type { BillingActions } from './useBillingActions';

function listOutcomeChoices(
  form: WorkOrderForm,
  { setMark }: BillingActions,
  { t }: Locale,
): (MenuChoice | false)[] {
  const outcome = getQuoteOutcome(form);
  const signatureId = form.signatures[0]?.id ?? null;
  return [
    outcome !== 'accepted' && {
      label: t(msg`Mark as accepted`),
      icon: CircleCheck,
      run: () => setMark('outcome', signatureId ? null : { value: 'accepted', signatureId }),
    },
    outcome !== 'declined' && {
      label: t(msg`Mark as declined`),
      icon: CircleX,
      run: () => setMark('outcome', { value: 'declined', signatureId }),
    },
    outcome !== undefined &&
      signatureId === null && {
        label: t(msg`Mark as undecided`),
        icon: Undo2,
        run: () => setMark('outcome', null),
      },
  ];
}

/** The billing entries of the editor's More menu, for a form that is not void. */
export function listBillingChoices(
  form: WorkOrderForm,
  actions: BillingActions,
  locale: Locale,
): (MenuChoice | false)[] {
  const { t } = locale;
  const stage = summarizeBilling(form)?.stage;
  return [
    { label: t(msg`Record payment`), icon: Banknote, run: actions.openPaymentSheet },
    stage === 'owed' && { label: t(msg`Send reminder`), icon: BellRing, run: actions.sendReminder },
    ...(stage && form.data.kind === 'quote' ? listOutcomeChoices(form, actions, locale) : []),
    (stage === 'unbilled' || stage === 'accepted') && {
      label: t(msg`Billed elsewhere`),
      icon: ReceiptText,
      run: () => actions.setMark('isBilledElsewhere', true),
    },
    stage === undefined && {
      label: t(msg`Track billing`),
      icon: ReceiptText,
      run: () => actions.setMark('isUntracked', false),
    },
  ];
}
