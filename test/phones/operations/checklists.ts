import { customChecklistsToken } from '../../../src/features/form-types/checklist/application/CustomChecklistsUseCase';

const createChecklistOperation = changeChecklist => async context => {
  const { device, pick } = context;
  const checklist = pick((await device.companyStore.get()).checklists);
  return (
    checklist !== undefined &&
    changeChecklist(device.services(customChecklistsToken), checklist, context)
  );
};

export const operations = {
  addChecklist: ({ device, createText }) =>
    device
      .services(customChecklistsToken)
      .saveChecklist({ id: device.core.newId(), name: createText(), text: createText() }),

  editChecklist: createChecklistOperation((checklists, checklist, { pick, createText }) =>
    checklists.saveChecklist({ ...checklist, [pick(['name', 'text'])]: createText() }),
  ),

  deleteChecklist: createChecklistOperation((checklists, { id }) => checklists.deleteChecklist(id)),
};

export const readSharedState = async device => (await device.companyStore.get()).checklists;
