/** By form type: the number prefix, and the data field that edits write to. */
export const formTypes = {
  workOrder: { prefix: 'WO-', textField: 'jobDesc' },
  rfi: { prefix: 'RFI-', textField: 'question' },
  toolbox: { prefix: 'TB-', textField: 'topic' },
  hazard: { prefix: 'HA-', textField: 'task' },
};

/** Reduces a stored form to the fields that the model predicts. */
export const toModelState = form => ({
  projectId: form.projectId,
  status: form.status,
  text: form.data[formTypes[form.type].textField],
  answer: form.data.answer ?? '',
  isVoid: form.voidedOn !== null,
  photoCount: form.photos.length,
  signerNames: form.signatures.flatMap(each => (each.sectionId ? [] : each.signerName)).sort(),
  addenda: (form.data.addenda ?? []).map(({ id, hazards }) => ({
    id,
    control: hazards[0].control,
  })),
  addendumSigners: form.signatures
    .flatMap(({ sectionId, signerName }) => (sectionId ? `${sectionId}/${signerName}` : []))
    .sort(),
  toId: form.to?.id ?? null,
  copyTo: form.copyTo,
});

export const draftState = { status: 'draft', signerNames: [], addendumSigners: [] };

export const getUnsentStatus = ({ signerNames, addendumSigners = [] }) =>
  signerNames.length + addendumSigners.length > 0 ? 'signed' : 'draft';

export const isAnyForm = () => true;

/**
 * Builds a command on one form for which `isEligible` holds. `planChange` returns the `operation`
 * and its `change` of state. It may add an `alternative` change that is also right, and an
 * `intermediate` one that a fault may leave.
 */
export const createFormCommand = (isEligible, planChange) => (model, input) => {
  const form = input.pick(Object.values(model.forms).filter(isEligible));
  if (!form) {
    return undefined;
  }
  const { change, alternative = change, intermediate, ...plan } = planChange(form, input, model);
  const applyChange = fields => ({ ...form.state, ...fields });
  return {
    ...plan,
    number: form.number,
    expectedStates: { [form.number]: [change, alternative].map(applyChange) },
    intermediateState: applyChange(intermediate),
  };
};
