import { addendumActions, createAddendum } from '../../addendumActions';
import { createFormOperation } from '../support/createFormOperation';

const signerNames = ['Ana', 'Ben', 'Cy'];
const isAssessment = form => form.type === 'hazard';
const hasAddendum = form => form.data.addenda?.length > 0;

export const weights = {
  addAddendum: 2,
  signAddendum: 5,
  editAddendum: 3,
  removeAddendum: 2,
  signAssessment: 2,
};

export const operations = {
  startAssessment: ({ device, startForm, createText }) =>
    startForm('hazard', { addenda: [createAddendum(device.core.newId(), createText())] }),

  signAssessment: createFormOperation(isAssessment, (form, { device, pick }) =>
    device.sign(form.id, pick(signerNames)),
  ),

  addAddendum: createFormOperation(isAssessment, (form, { device, createText }) =>
    addendumActions(device).addAddendum(form.id, createAddendum(device.core.newId(), createText())),
  ),

  signAddendum: createFormOperation(hasAddendum, (form, { device, pick }) =>
    addendumActions(device).signAddendum(form.id, pick(form.data.addenda).id, pick(signerNames)),
  ),

  editAddendum: createFormOperation(hasAddendum, (form, { device, pick, createText }) => {
    const fieldName = `data.addenda.${pick([...form.data.addenda.keys()])}.hazards.0.hazard`;
    return addendumActions(device).editFields(form.id, { [fieldName]: createText() });
  }),

  removeAddendum: createFormOperation(hasAddendum, (form, { device }) =>
    device.edit(form.id, { addenda: form.data.addenda.slice(1) }),
  ),
};
