import { acceptingPrompts } from '../../../dev/standIns/acceptingPrompts';
import { deleteFormToken } from '../../../src/features/forms/application/DeleteFormUseCase';
import { moveFormToken } from '../../../src/features/forms/application/MoveFormUseCase';
import { resolveMergeToken } from '../../../src/features/forms/application/ResolveMergeUseCase';
import { createFormOperation } from '../support/createFormOperation';

const textFields = { workOrder: 'jobDesc', rfi: 'question', toolbox: 'actions' };
const isKnownType = form => form.type in textFields;
const hasPendingCopy = copy => copy.attempts.some(({ state }) => state === 'pending');

export const weights = {
  startForm: 8,
  editContent: 2,
  sign: 4,
  answerRfi: 2,
  resolveCopy: 3,
  deleteForm: 3,
};

export const operations = {
  startForm: ({ startForm, pick }) => startForm(pick(Object.keys(textFields))),

  editContent: createFormOperation(isKnownType, (form, { device, createText }) =>
    device.edit(form.id, { [textFields[form.type]]: createText() }),
  ),

  sign: createFormOperation(isKnownType, (form, { device, pick }) =>
    device.sign(form.id, pick(['Ana', 'Ben', 'Cy'])),
  ),

  listWorker: createFormOperation(
    form => form.type === 'toolbox',
    (form, { device, createText, pick }) => {
      const member = {
        signatureId: device.core.newId(),
        name: pick(['Ana', 'Ben', 'Cy']),
        company: createText(),
      };
      return device.edit(form.id, { attendees: [...form.data.attendees, member] });
    },
  ),

  removeWorker: createFormOperation(
    ({ data }) => (data.attendees ?? data.workers)?.some(member => member.signatureId),
    ({ id, data }, { device }) => {
      const fieldName = data.attendees ? 'attendees' : 'workers';
      return device.edit(id, { [fieldName]: data[fieldName].slice(1) });
    },
  ),

  answerRfi: createFormOperation(
    form => form.type === 'rfi',
    (form, { device, createText, pick }) =>
      device.edit(form.id, { answer: pick([createText(), createText(), '']) }),
  ),

  send: createFormOperation(
    form => form.status !== 'draft' || form.type === 'rfi',
    (form, { device, pick }) => pick([device.send, device.share])(form.id),
  ),

  resolveCopy: createFormOperation(
    form => form.sentCopies.some(hasPendingCopy),
    (form, { device, pick }) =>
      device.resolveCopy(
        form.id,
        pick(['confirmed', 'withdrawn']),
        form.sentCopies.findIndex(hasPendingCopy),
      ),
  ),

  chooseRecipients: createFormOperation(isKnownType, async (form, { device, pick }) => {
    const contact = pick((await device.projectStore.get(form.projectId)).contacts);
    await device.edit(
      form.id,
      {},
      contact ? pick([{ to: contact }, { copyTo: [contact.id] }]) : { copyTo: [] },
    );
  }),

  moveForm: createFormOperation(isKnownType, async (form, { device, pickProjectId }) =>
    device.services(moveFormToken).execute(form.id, await pickProjectId()),
  ),

  toggleVoid: createFormOperation(isKnownType, (form, { device }) =>
    device.setVoid(form.id, !form.voidedOn),
  ),

  restoreVersion: createFormOperation(
    form => form.versions.length > 0,
    (form, { device, pick }) => device.restoreVersion(form.id, pick([...form.versions.keys()])),
  ),

  resolveConflict: createFormOperation(
    form => form.conflicts.length > 0,
    (form, { device, pick }) => {
      const method = pick(['keepCurrentVersion', 'takeOtherVersion']);
      return device
        .services(resolveMergeToken)
        [method](form.id, form.conflicts[0], acceptingPrompts);
    },
  ),

  deleteForm: createFormOperation(
    form => form.versions.length > 1,
    (form, { device }) => device.services(deleteFormToken).execute(form.id),
  ),
};
