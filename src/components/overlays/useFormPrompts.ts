import { useCallback, useMemo } from 'react';
import type { FormPrompts } from '../../application/ports/FormPrompts';
import type { ChangeLoss } from '../../domain/commands/FormCommand';
import type { FieldForm } from '../../domain/entities/FieldForm';
import type { ReviewItem } from '../../domain/services/review';
import { joinParts, shorten } from '../../domain/services/text';
import { waitForModalDismissal } from '../../infrastructure/waitForModalDismissal';
import { useStack } from '../../navigation';
import { useAskUser, useShowDialog, type Question } from './DialogHost';

const maxNameListLength = 200;

function buildLossQuestion({ status }: FieldForm, { reason, signatures }: ChangeLoss): Question {
  const names = shorten(
    signatures.map(({ signerName }) => signerName).join(', '),
    maxNameListLength,
  );
  const historyNote = 'The form as it is now stays in History.';
  switch (reason) {
    case 'edited':
      return {
        title: status === 'sent' ? 'This form has been sent' : 'This form has been signed',
        message: joinParts(
          [
            names
              ? 'Editing it puts it back to Draft and clears its signatures.'
              : 'Editing it puts it back to Draft.',
            historyNote,
          ],
          ' ',
        ),
        yes: 'Edit anyway',
      };
    case 'signatureReplaced':
      return { title: `Replace the signature of ${names}?`, message: historyNote, yes: 'Replace' };
    case 'signatureRemoved':
      return { title: `Remove the signature of ${names}?`, message: historyNote, yes: 'Remove' };
    case 'versionRestored':
      return {
        title: 'Restore this version?',
        message: joinParts(
          [names && `These signatures are not on it: ${names}.`, historyNote],
          ' ',
        ),
        yes: 'Restore',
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

type ReviewQuestion = Omit<Question, 'destructive'> & { yes: string };

/** Asks `question` over a form's review. Tapping an item goes to its field, and answers no. */
export function useReviewDialog(): (
  formId: string,
  items: ReviewItem[],
  question: ReviewQuestion,
) => Promise<boolean> {
  const showDialog = useShowDialog();
  const showField = useShowField();
  return useCallback(
    async (formId, items, { title, message, yes, no }) => {
      const answer = await showDialog<ReviewItem | true>({
        title,
        message,
        links: items.map(item => ({ label: item.message, answer: item })),
        buttons: [{ label: yes, answer: true }],
        dismissLabel: no,
      });
      if (typeof answer === 'object') {
        showField(formId, answer.fieldName);
      }
      return answer === true;
    },
    [showDialog, showField],
  );
}

/** The dialogs and navigation behind `FormPrompts`. */
export function useFormPrompts(): FormPrompts {
  const ask = useAskUser();
  const showReview = useReviewDialog();
  const showField = useShowField();
  return useMemo(
    () => ({
      showField,
      confirmLoss: async (form, loss) => {
        // A dropdown reports its change while its own modal is still presented.
        await waitForModalDismissal({ animated: false });
        return ask({ ...buildLossQuestion(form, loss), destructive: true });
      },
      confirmReview: ({ id, number }, items, nextStep) =>
        showReview(id, items, {
          message: `Check these on ${number}. Tap one to go to it.`,
          ...(nextStep === 'sign'
            ? { title: 'Before you sign', yes: 'Sign anyway' }
            : { title: 'Before you send', yes: 'Send anyway' }),
        }),
    }),
    [ask, showField, showReview],
  );
}
