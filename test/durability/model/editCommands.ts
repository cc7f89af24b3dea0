import { updateDetails } from '../../../src/domain/commands/editCommands';
import { operations } from '../support/operations';
import {
  createFormCommand,
  draftState,
  formTypes,
  getUnsentStatus,
  isAnyForm,
  toModelState,
} from './modelState';

const isSigned = ({ state }) => state.signerNames.length > 0;
const isFrozen = ({ state }) => state.status !== 'draft';

const editText = (app, { id, type }, text) =>
  operations.editForm(app, id, { [`data.${formTypes[type].textField}`]: text });

export const editCommands = {
  edit: createFormCommand(isAnyForm, (form, { stepIndex }) => ({
    operation: app => editText(app, form, `Text${stepIndex}`),
    change: { ...draftState, text: `Text${stepIndex}` },
  })),

  declineEdit: createFormCommand(isFrozen, (form, { stepIndex }) => ({
    operation: app =>
      editText({ ...app, prompts: { confirmLoss: async () => false } }, form, `Text${stepIndex}`),
    change: {},
  })),

  addPhoto: createFormCommand(
    ({ type, state }) => type === 'rfi' && state.photoCount < 3,
    ({ id, state }) => ({
      operation: app => operations.addPhoto(app, id),
      change: { ...draftState, photoCount: state.photoCount + 1 },
    }),
  ),

  removePhotos: createFormCommand(
    ({ state }) => state.photoCount > 0,
    ({ id }) => ({
      operation: app => operations.editForm(app, id, { photos: [] }),
      change: { ...draftState, photoCount: 0 },
    }),
  ),

  sign: createFormCommand(isAnyForm, ({ id, type, state }, { stepIndex }) => {
    const signerName = `Signer${stepIndex}`;
    const otherNames = ['toolbox', 'hazard'].includes(type) ? state.signerNames : [];
    return {
      operation: app => operations.signForm(app, id, signerName),
      change: { status: 'signed', signerNames: [...otherNames, signerName].sort() },
      signerName,
    };
  }),

  replaceSignature: createFormCommand(isSigned, ({ id, state }, { pick }) => {
    const signerName = pick(state.signerNames);
    return {
      operation: app => operations.signForm(app, id, signerName),
      change: { status: 'signed' },
      signerName,
    };
  }),

  removeSignature: createFormCommand(
    form => form.type === 'toolbox' && isSigned(form),
    ({ id, state, record }, { pick }) => {
      const removedName = pick(state.signerNames);
      const attendees = record.data.attendees.filter(({ name }) => name !== removedName);
      const signerNames = state.signerNames.filter(name => name !== removedName);
      return {
        operation: app => operations.editForm(app, id, { 'data.attendees': attendees }),
        change: { signerNames, status: getUnsentStatus({ signerNames }) },
      };
    },
  ),

  changeTo: createFormCommand(isAnyForm, ({ id, state, printout }, { pick }, { projects }) => {
    const to = pick(projects[state.projectId].contacts.filter(({ name }) => name !== printout.to));
    return {
      operation: app => operations.editForm(app, id, { to }),
      change: { toId: to.id, ...(printout.to ? draftState : { status: getUnsentStatus(state) }) },
    };
  }),

  toggleTick: createFormCommand(isAnyForm, ({ id, state }, { pick }, { projects }) => {
    const contactId = pick(projects[state.projectId].contacts).id;
    const copyTo = state.copyTo.includes(contactId)
      ? state.copyTo.filter(other => other !== contactId)
      : [...state.copyTo, contactId];
    return { operation: app => operations.editForm(app, id, { copyTo }), change: { copyTo } };
  }),

  updateDetails: createFormCommand(isFrozen, ({ id, state, printout }, _input, model) => {
    const { jobNumber } = model.projects[state.projectId];
    const isContentCurrent =
      printout.content.split(',').includes(jobNumber) && printout.to === (state.toId ?? '');
    const status =
      printout.letterhead === model.companyName ? state.status : getUnsentStatus(state);
    return {
      operation: app => operations.changeForm(app, id, updateDetails),
      change: isContentCurrent ? { status } : draftState,
    };
  }),

  answer: createFormCommand(
    ({ type }) => type === 'rfi',
    ({ id }, { pick, stepIndex }) => {
      const answer = pick([`Answer${stepIndex}`, '']);
      return {
        operation: app => operations.editForm(app, id, { 'data.answer': answer }),
        change: { answer },
      };
    },
  ),

  toggleVoid: createFormCommand(isAnyForm, ({ id, state }) => ({
    operation: app => operations.voidForm(app, id, !state.isVoid),
    change: { isVoid: !state.isVoid },
  })),

  move: createFormCommand(isAnyForm, ({ id, state }, _input, { projects }) => {
    const projectId = Object.keys(projects).find(other => other !== state.projectId);
    return {
      operation: app => operations.moveForm(app, id, projectId),
      change: { projectId, toId: null, copyTo: [] },
    };
  }),

  restoreVersion: createFormCommand(
    ({ versions }) => versions.length > 0,
    ({ id, state, versions }, { pick }) => {
      const version = pick(versions);
      const { text, photoCount, signerNames, addenda, addendumSigners, projectId, toId } =
        toModelState(version.record);
      const restored = {
        text,
        photoCount,
        signerNames,
        addenda,
        addendumSigners,
        toId: projectId === state.projectId ? toId : null,
      };
      return {
        operation: app => operations.restoreVersion(app, id, version.id),
        change: { ...restored, status: getUnsentStatus(restored) },
        alternative: { ...restored, status: 'sent' },
      };
    },
  ),
};
