import type { FieldForm } from '../entities/FieldForm';
import type { DeliveryAttempt, SentCopy } from '../entities/SentCopy';
import type { OpenedForm } from '../OpenedForm';
import { freezeDetails } from '../services/printedDetails';
import { computeRevision, listCopies } from '../services/revisions';
import type { FormCommand } from './FormCommand';

/** Makes the form Sent if a confirmed copy prints it as it is now. */
export function markSentIfDelivered(opened: OpenedForm): FieldForm {
  const revision = computeRevision(opened);
  const attempt = listCopies(opened.form, 'confirmed')
    .filter(copy => copy.revision === revision)
    .flatMap(copy => copy.attempts)
    .filter(({ state }) => state === 'confirmed')
    .at(-1);
  return attempt
    ? {
        ...opened.form,
        status: 'sent',
        frozen: freezeDetails(opened, 'sent'),
        sentAt: attempt.time,
        sentTo: attempt.recipients,
      }
    : opened.form;
}

/** Adds `attempt` to `copy`, and `copy` to the form if it is new. */
export const addAttempt =
  (copy: SentCopy, attempt: DeliveryAttempt): FormCommand =>
  ({ form }) => {
    const copies = form.sentCopies.some(({ id }) => id === copy.id)
      ? form.sentCopies
      : [...form.sentCopies, copy];
    const sentCopies = copies.map(other =>
      other.id === copy.id ? { ...other, attempts: [...other.attempts, attempt] } : other,
    );
    return { form: { ...form, sentCopies } };
  };

/** For an attempt that the system reports as cancelled. A copy with no other attempt goes too. */
export const removeAttempt =
  (attemptId: string): FormCommand =>
  ({ form }) => {
    const sentCopies = form.sentCopies
      .map(copy => ({ ...copy, attempts: copy.attempts.filter(({ id }) => id !== attemptId) }))
      .filter(copy => copy.attempts.length > 0);
    return { form: { ...form, sentCopies } };
  };

/** Records whether pending attempts went out. A withdrawn copy stays in History. */
export const resolveAttempts =
  (attemptIds: string[], state: 'confirmed' | 'withdrawn'): FormCommand =>
  opened => {
    const sentCopies = opened.form.sentCopies.map(copy => ({
      ...copy,
      attempts: copy.attempts.map(attempt =>
        attempt.state === 'pending' && attemptIds.includes(attempt.id)
          ? { ...attempt, state }
          : attempt,
      ),
    }));
    const form = { ...opened.form, sentCopies };
    // A withdrawal can make an earlier, confirmed copy the latest one again.
    return { form: markSentIfDelivered({ ...opened, form }) };
  };
