import { listCopies } from '../../../src/domain/services/revisions';
import { operations } from '../support/operations';
import { createFormCommand, getUnsentStatus, isAnyForm } from './modelState';
import { describeRevision } from './printout';

const canEmail = ({ type, state }) =>
  !['workOrder', 'hazard'].includes(type) || state.signerNames.length > 0;
const hasPendingCopy = ({ record }) => listCopies(record, 'pending').length > 0;
const listIssuedCopies = ({ record }) => listCopies(record, 'pending', 'confirmed', 'enclosed');

/** Whether `copy` prints the form as it is, and none of `issuedCopies` has a higher revision. */
function isCurrentCopy({ printout, deliveries }, copy, issuedCopies) {
  const delivery = deliveries.find(({ path }) => path === copy.pdfUri);
  return (
    describeRevision(delivery.printout) === describeRevision(printout) &&
    issuedCopies.every(({ revision }) => revision <= copy.revision)
  );
}

/** The effect of answering "Who gets this e-mail?" with `contactIds`, if the app asks. */
function predictRecipients({ state, printout }, contacts, contactIds) {
  if (state.toId || contacts.length === 0) {
    return {};
  }
  if (printout.to || contactIds.length === 0) {
    return { copyTo: contactIds };
  }
  return { toId: contactIds[0], copyTo: contactIds.slice(1), status: getUnsentStatus(state) };
}

/** `mailResult` is the composer's, or 'killed' if it never returns. */
const createEmailCommand = mailResult =>
  createFormCommand(canEmail, (form, { pick }, { projects }) => {
    const contacts = projects[form.state.projectId].contacts.filter(({ email }) => email);
    const contactIds = contacts.filter(() => pick([true, false])).map(({ id }) => id);
    const chooseRecipients = async () => ({ contactIds, isStanding: false });
    const intermediate = predictRecipients(form, contacts, contactIds);
    const sendForm = mailResult === 'killed' ? operations.openComposer : operations.sendForm;
    return {
      operation(app) {
        app.phone.mailResult = mailResult;
        return sendForm({ ...app, prompts: { ...app.prompts, chooseRecipients } }, form.id);
      },
      intermediate,
      change: mailResult === 'sent' ? { ...intermediate, status: 'sent' } : intermediate,
      deliveryResult: mailResult,
    };
  });

export const deliveryCommands = {
  send: createEmailCommand('sent'),
  cancelInComposer: createEmailCommand('cancelled'),
  saveInComposer: createEmailCommand('saved'),
  killInComposer: createEmailCommand('killed'),

  share: createFormCommand(isAnyForm, ({ id }) => ({
    operation: app => operations.shareForm(app, id),
    change: {},
    deliveryResult: 'shared',
  })),

  export: createFormCommand(isAnyForm, ({ id }) => ({
    operation: app => operations.exportForm(app, id),
    change: {},
    deliveryResult: 'shared',
  })),

  markAsSent: createFormCommand(hasPendingCopy, (form, { pick }) => {
    const copy = pick(listCopies(form.record, 'pending'));
    return {
      operation: app => operations.resolveCopy(app, form.id, copy, 'confirmed'),
      change: isCurrentCopy(form, copy, listIssuedCopies(form)) ? { status: 'sent' } : {},
      alternative: { status: 'sent' },
    };
  }),

  markAsNotSent: createFormCommand(hasPendingCopy, (form, { pick }) => {
    const copy = pick(listCopies(form.record, 'pending'));
    const isEnclosed = copy.attempts.some(({ state }) => state === 'enclosed');
    const remainingCopies = listIssuedCopies(form).filter(other => other !== copy || isEnclosed);
    // A form that was restored to a sent version is that revision again.
    const isSent = listCopies(form.record, 'confirmed').some(confirmedCopy =>
      isCurrentCopy(form, confirmedCopy, remainingCopies),
    );
    return {
      operation(app) {
        form.deliveries = form.deliveries.map(delivery =>
          delivery.path === copy.pdfUri ? { ...delivery, isWithdrawn: true } : delivery,
        );
        return operations.resolveCopy(app, form.id, copy, 'withdrawn');
      },
      change: isSent ? { status: 'sent' } : {},
    };
  }),
};
