import { msg } from '@lingui/core/macro';
import { useCallback } from 'react';
import { useAttempt, useShowDialog } from '../../../components';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { Locale } from '../../../domain/locale';
import { useLocale, useService } from '../../../hooks';
import { usePaymentTargetQuestion } from '../../billing';
import { deleteFormToken } from '../application/DeleteFormUseCase';
import { voidFormToken } from '../application/VoidFormUseCase';

const wasSignedOrSent = ({ status, sentCopies, versions }: FieldForm): boolean =>
  status !== 'draft' || sentCopies.length + versions.length > 0;

function describeDeletion(form: FieldForm, { t }: Locale): string {
  if (!wasSignedOrSent(form)) {
    return t(msg`The form and its images will be deleted. This cannot be undone.`);
  }
  return form.voidedOn
    ? t(msg`Its signatures, images and History will be deleted too. This cannot be undone.`)
    : t(
        msg`This form has been signed or sent. Void keeps it in your records, marked VOID. Delete removes it with its signatures, images and History, and cannot be undone.`,
      );
}

/** Asks, then deletes or voids a form. Resolves whether it is gone. */
export function useFormRemoval(): (formId: string) => Promise<boolean | undefined> {
  const locale = useLocale();
  const { t } = locale;
  const deleteForm = useService(deleteFormToken);
  const voidForm = useService(voidFormToken);
  const showDialog = useShowDialog();
  const askPaymentTarget = usePaymentTargetQuestion();
  const { attempt } = useAttempt();

  return useCallback(
    formId =>
      attempt(t(msg`Could not delete`), async () => {
        const form = await deleteForm.readForm(formId);
        const canVoid = wasSignedOrSent(form) && !form.voidedOn;
        const answer = await showDialog<'void' | 'delete'>({
          title: t(msg`Delete ${{ number: form.number }}?`),
          message: describeDeletion(form, locale),
          buttons: [
            ...(canVoid ? [{ label: t(msg`Void`), answer: 'void' as const }] : []),
            { label: t(msg`Delete`), answer: 'delete', destructive: true },
          ],
        });
        const paymentTargetId = answer && (await askPaymentTarget(form, answer));
        if (paymentTargetId === undefined) {
          return false;
        }
        if (answer === 'void') {
          await voidForm.execute(formId, true, paymentTargetId);
        } else {
          await deleteForm.execute(formId, paymentTargetId);
        }
        return answer === 'delete';
      }),
    [askPaymentTarget, attempt, deleteForm, showDialog, voidForm, locale, t],
  );
}
