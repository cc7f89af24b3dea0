import { editFields } from '../../domain/commands/editCommands';
import { listFieldProblems } from '../../domain/services/problems';
import { listReviewItems, type ReviewItem } from '../../domain/services/review';
import type { FormPrompts } from '../ports/FormPrompts';
import type { FormSession } from './FormSession';

/** Returns true if no field is red, and otherwise shows the first one. */
export function checkFields(session: FormSession, prompts: FormPrompts): boolean {
  const { form, definition } = session.getState();
  const [problem] = listFieldProblems(form.data, definition);
  if (problem) {
    prompts.showField(form.id, `data.${problem.path}`);
  }
  return problem === undefined;
}

/** The whole review, unless the user has already accepted every item of it. */
export function listUnacceptedReview(session: FormSession): ReviewItem[] {
  const opened = session.getState();
  const items = listReviewItems(opened);
  return items.every(({ id }) => opened.form.acceptedReview.includes(id)) ? [] : items;
}

export function acceptReview(session: FormSession): void {
  const acceptedReview = listReviewItems(session.getState()).map(({ id }) => id);
  session.applyCommand(editFields({ acceptedReview }));
}

/** Shows the review if it has anything new, and resolves whether to go on. */
export async function checkReview(
  session: FormSession,
  prompts: FormPrompts,
  nextStep: 'sign' | 'send',
): Promise<boolean> {
  const items = listUnacceptedReview(session);
  if (
    items.length > 0 &&
    !(await prompts.confirmReview(session.getState().form, items, nextStep))
  ) {
    return false;
  }
  acceptReview(session);
  return true;
}
