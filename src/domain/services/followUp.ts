import type { FormRow } from '../entities/FormRow';

type FollowUpFields = Pick<FormRow, 'status' | 'awaiting'>;

/** Whether the form was sent and has no answer yet. */
export const isAwaitingAnswer = ({ status, awaiting }: FollowUpFields): boolean =>
  status === 'sent' && awaiting !== undefined;

/** Whether the answer was needed before `today`, a local `YYYY-MM-DD` date. */
export function isAnswerOverdue(row: FollowUpFields, today: string): boolean {
  const neededBy = row.awaiting?.by;
  return isAwaitingAnswer(row) && !!neededBy && neededBy < today;
}
