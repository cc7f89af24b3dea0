import type { Core } from '../../../application/Core';
import { acceptReview, listUnacceptedReview } from '../../../application/sessions/formChecks';
import type { FormSession } from '../../../application/sessions/FormSession';
import { editFields } from '../../../domain/commands/editCommands';
import { getPrintedDetails } from '../../../domain/services/printedDetails';
import { assignRecipients } from '../../../domain/services/recipients';
import { lacksSignature } from '../../../domain/services/signing';
import type { SendPrompts } from './SendPrompts';

function isUnsigned(session: FormSession): boolean {
  const { form, definition, company } = session.getState();
  return lacksSignature(form, definition, company);
}

/** Offers the pad if a required signature is missing. Resolves whether the form now has it. */
export async function checkSignature(
  { companyStore }: Pick<Core, 'companyStore'>,
  session: FormSession,
  prompts: SendPrompts,
): Promise<boolean> {
  const answer =
    isUnsigned(session) &&
    (await prompts.confirmSigning(session.getState(), listUnacceptedReview(session)));
  if (answer === 'sendUnsigned') {
    await companyStore.update(company => ({ ...company, pricesNeedSignature: false }));
  } else if (answer) {
    acceptReview(session);
    await prompts.collectSignature(session.getState().form.id);
  }
  return !isUnsigned(session);
}

/** Asks who gets a form that has no To or unconfirmed ticks. Resolves whether to go on. */
export async function checkRecipients(
  { projectStore }: Pick<Core, 'projectStore'>,
  session: FormSession,
  prompts: SendPrompts,
  { canSetTo = true } = {},
): Promise<boolean> {
  const opened = session.getState();
  const { form, project } = opened;
  if ((form.to && form.isCopyToConfirmed) || !project.contacts.some(({ email }) => email)) {
    return true;
  }
  const choice = await prompts.chooseRecipients(opened);
  if (!choice) {
    return false;
  }
  // A moved form has no To but may still print one, and changing that would clear its signatures.
  const recipients =
    getPrintedDetails(opened).to || !canSetTo
      ? { copyTo: choice.contactIds }
      : assignRecipients(project, choice.contactIds);
  session.applyCommand(editFields({ ...recipients, isCopyToConfirmed: true }));

  const choiceByType = {
    [form.type]: form.to ? [form.to.id, ...choice.contactIds] : choice.contactIds,
  };
  const isStanding = choice.isStanding && !opened.definition.isConfidential;
  await projectStore.update(project.id, latest => ({
    ...latest,
    lastRecipients: { ...latest.lastRecipients, ...choiceByType },
    standingRecipients: { ...latest.standingRecipients, ...(isStanding && choiceByType) },
  }));
  return true;
}
