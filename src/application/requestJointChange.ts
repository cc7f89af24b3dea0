import type { FormCommand } from '../domain/commands/FormCommand';
import type { ChangePrompts, FormSession } from './sessions/FormSession';

export interface SessionChange {
  session: FormSession;
  command: FormCommand;
}

const confirmedPrompts: ChangePrompts = { confirmLoss: async () => true };

/**
 * Applies one person's change to all of several forms, or to none, and resolves whether it did.
 * The question names that person and no form, so it is asked once.
 */
export async function requestJointChange(
  changes: SessionChange[],
  prompts: ChangePrompts,
): Promise<boolean> {
  const { form, loss } =
    changes
      .map(({ session, command }) => ({
        form: session.getState().form,
        loss: command(session.getState()).loss,
      }))
      .find(planned => planned.loss) ?? {};
  if (form && loss && !(await prompts.confirmLoss(form, loss))) {
    return false;
  }
  await Promise.all(
    changes.map(({ session, command }) => session.requestChange(command, confirmedPrompts)),
  );
  return true;
}
