import { operations } from '../support/operations';
import { createFormCommand, getUnsentStatus } from './modelState';

const hasAddendum = ({ state }) => state.addenda.length > 0;

/** The change when the addendum `id` loses its signatures and the list becomes `addenda`. */
function clearAddendum(state, id, addenda) {
  const addendumSigners = state.addendumSigners.filter(entry => !entry.startsWith(`${id}/`));
  return { addenda, addendumSigners, status: getUnsentStatus({ ...state, addendumSigners }) };
}

export const addendumCommands = {
  addAddendum: createFormCommand(
    ({ type, state }) => type === 'hazard' && state.addenda.length < 2,
    ({ id: formId, state }, { stepIndex }) => {
      const [id, control] = [`addendum-${stepIndex}`, `Extra${stepIndex}`];
      const addendum = {
        id,
        addedAt: '2027-03-10T12:00:00Z',
        hazards: [{ hazard: 'Ice', risk: 'low', control }],
      };
      return {
        operation: app =>
          operations.editForm(app, formId, { [`data.addenda.${state.addenda.length}`]: addendum }),
        change: { addenda: [...state.addenda, { id, control }], status: getUnsentStatus(state) },
      };
    },
  ),

  /** The signer is a new person, or someone who signed the main part. */
  signAddendum: createFormCommand(hasAddendum, ({ id: formId, state }, { pick, stepIndex }) => {
    const { id: sectionId, control } = pick(state.addenda);
    const signerName = pick([...state.signerNames, `Signer${stepIndex}`]);
    const addendumSigners = [
      ...new Set([...state.addendumSigners, `${sectionId}/${signerName}`]),
    ].sort();
    return {
      operation: app => operations.signForm(app, formId, signerName, sectionId),
      change: { status: 'signed', addendumSigners },
      signerName,
      sectionId,
      signedAddendum: control,
    };
  }),

  editAddendum: createFormCommand(hasAddendum, ({ id: formId, state }, { pick, stepIndex }) => {
    const edited = pick(state.addenda);
    const control = `Extra${stepIndex}`;
    const fieldName = `data.addenda.${state.addenda.indexOf(edited)}.hazards.0.control`;
    const addenda = state.addenda.map(each => (each === edited ? { ...each, control } : each));
    return {
      operation: app => operations.editForm(app, formId, { [fieldName]: control }),
      change: clearAddendum(state, edited.id, addenda),
    };
  }),

  removeAddendum: createFormCommand(hasAddendum, ({ id: formId, state, record }, { pick }) => {
    const removedId = pick(state.addenda).id;
    const isKept = ({ id }) => id !== removedId;
    return {
      operation: app =>
        operations.editForm(app, formId, { 'data.addenda': record.data.addenda.filter(isKept) }),
      change: clearAddendum(state, removedId, state.addenda.filter(isKept)),
    };
  }),
};
