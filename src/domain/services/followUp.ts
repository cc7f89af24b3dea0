import { msg } from '@lingui/core/macro';
import type { FieldForm } from '../entities/FieldForm';
import type { FormRow } from '../entities/FormRow';
import type { FormDefinition } from '../FormDefinition';
import { listCopies } from './revisions';

export const followUpNames = {
  open: msg`Open`,
  overdue: msg`Overdue`,
  answered: msg`Answered`,
} as const;

/** A request is open from its first confirmed copy until it has an answer, whatever its status. */
export function getFollowUp(form: FieldForm, definition: FormDefinition): FormRow['followUp'] {
  const followUp = form.voidedOn ? undefined : definition.getFollowUp?.(form.data);
  return followUp?.isAnswered || listCopies(form, 'confirmed').length > 0 ? followUp : undefined;
}

export const isAwaitingAnswer = ({ followUp }: FormRow): boolean => followUp?.isAnswered === false;

/** `today` is a local `YYYY-MM-DD` date. */
export function getFollowUpState(
  { isAnswered, neededBy }: NonNullable<FormRow['followUp']>,
  today: string,
): keyof typeof followUpNames {
  if (isAnswered) {
    return 'answered';
  }
  return neededBy !== null && neededBy < today ? 'overdue' : 'open';
}
