import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAskUser, useFormPrompts, useReviewDialog } from '../../../components';
import type { OpenedForm } from '../../../domain/OpenedForm';
import { useStack, waitForModalScreenDismissal } from '../../../navigation';
import type { RecipientChoice, SendPrompts } from '../application/SendPrompts';

const bytesPerMegabyte = 1_000_000;

export interface RecipientQuestion {
  opened: OpenedForm;
  /** `undefined` cancels. */
  onAnswer(choice: RecipientChoice | undefined): void;
}

/** What `DeliveryOverlays` shows. */
export interface SendOverlayState {
  /** From 0 to 1 while a PDF is being made. */
  progress: number | undefined;
  recipientQuestion: RecipientQuestion | undefined;
}

/** The dialogs, sheets and navigation behind `SendPrompts`. Leaving the screen aborts a build. */
export function useSendPrompts(): SendOverlayState & { prompts: SendPrompts } {
  const stack = useStack();
  const ask = useAskUser();
  const showReview = useReviewDialog();
  const formPrompts = useFormPrompts();
  const [progress, setProgress] = useState<number>();
  const [recipientQuestion, setRecipientQuestion] = useState<RecipientQuestion>();
  const [controller] = useState(() => new AbortController());
  useEffect(() => stack.addListener('beforeRemove', () => controller.abort()), [controller, stack]);

  const prompts: SendPrompts = {
    ...formPrompts,
    signal: controller.signal,
    confirmSigning: ({ form, definition }, items) =>
      showReview(form.id, items, {
        title: 'Signature required',
        message: `${form.number} must be signed before it is e-mailed. Signer: ${definition.signedBy.roleName}.`,
        yes: 'Sign now',
        no: 'Not now',
      }),
    collectSignature: formId => {
      stack.navigate('Sign', { formId });
      return waitForModalScreenDismissal(stack);
    },
    offerCompanySetup: async () => {
      const isLeaving = await ask({
        title: 'Add your company?',
        message:
          'Your PDFs have a plain header until you fill in your company and logo in Settings.',
        yes: 'Open Settings',
        no: 'Not now',
      });
      if (isLeaving) {
        stack.navigate('CompanyProfile');
      }
      return !isLeaving;
    },
    chooseRecipients: opened =>
      new Promise<RecipientChoice | undefined>(onAnswer =>
        setRecipientQuestion({ opened, onAnswer }),
      ).finally(() => setRecipientQuestion(undefined)),
    confirmLargeFiles: bytes =>
      ask({
        title: 'This PDF is large',
        message: `It is ${(bytes / bytesPerMegabyte).toFixed(1)} MB, and many mail servers refuse anything over 20 MB.`,
        yes: 'Send anyway',
      }),
    reportNoMailAccount: () =>
      ask({
        title: 'Cannot open mail',
        message: 'No mail account on this device. Use Share instead.',
        no: 'Share',
      }),
    showProgress: fraction => {
      Keyboard.dismiss();
      setProgress(fraction);
    },
  };
  return { prompts, progress, recipientQuestion };
}
