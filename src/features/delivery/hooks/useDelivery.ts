import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAskUser, useAttempt } from '../../../components';
import { useService } from '../../../hooks';
import { useStack } from '../../../navigation';
import type { Parcel } from '../application/DeliverFormUseCase';
import { useSendingChecks, type RecipientQuestion } from './useSendingChecks';

const megabyte = 1_000_000;
const largePdf = 20 * megabyte;

export interface Delivery {
  preview(): void;
  email(): void;
  share(): void;
  markAsSent(): void;
  /** From 0 to 1 while the PDF is being made. */
  progress: number | undefined;
  recipientQuestion: RecipientQuestion | undefined;
}

/** The ways out for a form as it is stored. The caller saves any edits first. */
export function useDelivery(formId: string): Delivery {
  const stack = useStack();
  const { deliver } = useService('delivery');
  const ask = useAskUser();
  const { attempt } = useAttempt();
  // Its own attempt, so that Retry after a failed save does not open the composer again.
  const { attempt: attemptToRecord } = useAttempt();
  const checks = useSendingChecks(formId);
  const [progress, setProgress] = useState<number>();

  const pack = (): Promise<Parcel> => {
    Keyboard.dismiss();
    setProgress(0);
    return deliver.pack(formId, setProgress).finally(() => setProgress(undefined));
  };

  const packForSending = async (): Promise<Parcel | false> => {
    const parcel = await pack();
    const { bytes } = parcel.pdf;
    const message = `It is ${(bytes / megabyte).toFixed(1)} MB, and many mail servers refuse anything over 20 MB.`;
    return (
      stack.isFocused() &&
      (bytes <= largePdf ||
        (await ask({ title: 'This PDF is large', message, yes: 'Send anyway' }))) &&
      parcel
    );
  };

  const shareParcel = async (parcel: Parcel, { isMailFallback = false } = {}): Promise<void> => {
    if (await deliver.share(parcel, { isMailFallback })) {
      await attemptToRecord('Could not save', () => deliver.recordShared(parcel));
    }
  };

  return {
    progress,
    recipientQuestion: checks.recipientQuestion,
    preview: () =>
      attempt(
        'Could not open the preview',
        async () => (await checks.offerCompany()) && stack.navigate('Preview', { formId }),
      ),
    email: () =>
      attempt('Could not send', async () => {
        const parcel = (await checks.readyToMail()) && (await packForSending());
        const result = parcel && (await deliver.compose(parcel));
        if (parcel && result === 'sent') {
          await attemptToRecord('Could not save', () => deliver.recordSent(parcel));
        } else if (parcel && result === 'unavailable') {
          await ask({
            title: 'Cannot open mail',
            message: 'No mail account on this device. Use Share instead.',
            no: 'Share',
          });
          await shareParcel(parcel, { isMailFallback: true });
        }
      }),
    share: () =>
      attempt('Could not share', async () => {
        const parcel =
          (await checks.offerCompany()) &&
          (await checks.mentionNotice()) &&
          (await packForSending());
        return parcel && shareParcel(parcel);
      }),
    markAsSent: () => attempt('Could not save', async () => deliver.recordSent(await pack(), [])),
  };
}
