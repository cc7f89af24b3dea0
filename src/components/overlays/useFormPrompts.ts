import { msg } from '@lingui/core/macro';
import { useCallback, useMemo } from 'react';
import type { FormPrompts } from '../../application/ports/FormPrompts';
import type { ChangeLoss } from '../../domain/commands/FormCommand';
import type { FieldForm } from '../../domain/entities/FieldForm';
import type { Locale } from '../../domain/locale';
import type { ReviewItem } from '../../domain/services/review';
import { listSignerNames } from '../../domain/services/signing';
import { joinParts, shorten } from '../../domain/services/text';
import { useLocale } from '../../hooks';
import { waitForModalDismissal } from '../../infrastructure/waitForModalDismissal';
import { useStack } from '../../navigation';
import { useAskUser, useShowDialog, type Question } from './DialogHost';
import type { DialogOption } from './DialogQueue';

const maxNameListLength = 200;

function buildLossQuestion(
  { status }: FieldForm,
  { reason, signatures, sectionTitle }: ChangeLoss,
  { t }: Locale,
): Question {
  const names = shorten(listSignerNames(signatures).join(', '), maxNameListLength);
  const historyNote = t(msg`The form as it is now stays in History.`);
  if (sectionTitle) {
    return {
      title: t(msg`${{ sectionTitle: t(sectionTitle) }} has been signed`),
      message: joinParts(
        [
          t(msg`Editing it clears its own signatures. The form’s other signatures stay.`),
          historyNote,
        ],
        ' ',
      ),
      yes: t(msg`Edit anyway`),
    };
  }
  switch (reason) {
    case 'edited':
      return {
        title:
          status === 'sent' ? t(msg`This form has been sent`) : t(msg`This form has been signed`),
        message: joinParts(
          [
            names
              ? t(msg`Editing it puts it back to Draft and clears its signatures.`)
              : t(msg`Editing it puts it back to Draft.`),
            historyNote,
          ],
          ' ',
        ),
        yes: t(msg`Edit anyway`),
      };
    case 'signatureReplaced':
      return {
        title: t(msg`Replace the signature of ${names}?`),
        message: historyNote,
        yes: t(msg`Replace`),
      };
    case 'signatureRemoved':
      return {
        title: t(msg`Remove the signature of ${names}?`),
        message: historyNote,
        yes: t(msg`Remove`),
      };
    case 'versionRestored':
      return {
        title: t(msg`Restore this version?`),
        message: joinParts(
          [names && t(msg`These signatures are not on it: ${names}.`), historyNote],
          ' ',
        ),
        yes: t(msg`Restore`),
      };
  }
}

function useShowField(): FormPrompts['showField'] {
  const stack = useStack();
  return useCallback(
    (formId, fieldName) =>
      stack.navigate('FormEditor', { formId, focusRequest: { fieldName } }, { pop: true }),
    [stack],
  );
}

type ReviewQuestion<Answer> = Omit<Question, 'destructive'> & {
  yes: string;
  otherButtons?: DialogOption<Answer>[];
};

/** Asks `question` over a form's review. Tapping an item goes to its field, and answers no. */
export function useReviewDialog(): <Answer extends string = never>(
  formId: string,
  items: ReviewItem[],
  question: ReviewQuestion<Answer>,
) => Promise<boolean | Answer> {
  const { t } = useLocale();
  const showDialog = useShowDialog();
  const showField = useShowField();
  return useCallback(
    async <Answer extends string>(
      formId: string,
      items: ReviewItem[],
      { title, message, yes, no, otherButtons = [] }: ReviewQuestion<Answer>,
    ) => {
      const answer = await showDialog<ReviewItem | Answer | true>({
        title,
        message,
        links: items.map(item => ({ label: t(item.message), answer: item })),
        buttons: [{ label: yes, answer: true }, ...otherButtons],
        dismissLabel: no,
      });
      if (typeof answer === 'object') {
        showField(formId, answer.fieldName);
        return false;
      }
      return answer ?? false;
    },
    [showDialog, showField, t],
  );
}

/** The dialogs and navigation behind `FormPrompts`. */
export function useFormPrompts(): FormPrompts {
  const locale = useLocale();
  const { t } = locale;
  const ask = useAskUser();
  const showReview = useReviewDialog();
  const showField = useShowField();
  return useMemo(
    () => ({
      showField,
      confirmLoss: async (form, loss) => {
        // A dropdown reports its change while its own modal is still presented.
        await waitForModalDismissal({ animated: false });
        return ask({ ...buildLossQuestion(form, loss, locale), destructive: true });
      },
      confirmReview: ({ id, number }, items, nextStep) =>
        showReview<never>(id, items, {
          message: t(msg`Check these on ${number}. Tap one to go to it.`),
          ...(nextStep === 'sign'
            ? { title: t(msg`Before you sign`), yes: t(msg`Sign anyway`) }
            : { title: t(msg`Before you send`), yes: t(msg`Send anyway`) }),
        }),
    }),
    [ask, showField, showReview, locale, t],
  );
}
