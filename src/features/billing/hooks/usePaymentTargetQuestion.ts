import { msg } from '@lingui/core/macro';
import { useCallback } from 'react';
import { useShowDialog } from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { formatMoney } from '../../../domain/locale';
import { joinParts } from '../../../domain/services/text';
import { useLocale, useService } from '../../../hooks';
import { computeTotals, isWorkOrderForm } from '../../form-types/domain';
import { formPaymentsToken } from '../application/FormPaymentsUseCase';

/** Resolves the id of the form that takes the payments, `null` to leave them, or `undefined` on cancel. */
type PaymentTargetQuestion = (
  form: FieldForm,
  nextStep: 'void' | 'delete' | 'move',
) => Promise<string | null | undefined>;

/** Asks where a form's payments go. A form with none resolves `null` with no question. */
export function usePaymentTargetQuestion(): PaymentTargetQuestion {
  const locale = useLocale();
  const payments = useService(formPaymentsToken);
  const showDialog = useShowDialog();

  return useCallback(
    async (form, nextStep) => {
      if (!isWorkOrderForm(form) || form.data.payments.length === 0) {
        return null;
      }
      const { t } = locale;
      const amount = formatMoney(computeTotals(form.data).paid, form.currency ?? '', locale);
      const targets = await payments.listTargets(form);
      const buttonsByStep = {
        void: [{ label: t(msg`Keep them on the void form`), answer: null }],
        delete: [{ label: t(msg`Delete the payments too`), answer: null, destructive: true }],
        move: [],
      };
      return showDialog<string | null>({
        title: t(msg`Where do its payments go?`),
        message: joinParts(
          [
            t(msg`${amount} was received on ${{ number: form.number }}.`),
            targets.length === 0 && t(msg`This project has no other unpaid invoice to move it to.`),
          ],
          ' ',
        ),
        links: targets.map(({ id, number }) => ({ label: t(msg`Move to ${number}`), answer: id })),
        buttons: buttonsByStep[nextStep],
      });
    },
    [locale, payments, showDialog],
  );
}
