import { saveProjectToken } from '../../../src/features/projects/application/SaveProjectUseCase';
import { createBackup } from '../../backupActions';
import { operations } from '../support/operations';
import { draftState, formTypes } from './modelState';

/** Few forms, so that each gets a long history. */
const maxFormCount = 3;

const blankState = {
  ...draftState,
  text: '',
  answer: '',
  isVoid: false,
  photoCount: 0,
  addenda: [],
  toId: null,
  copyTo: [],
};

/** The id equals the name, so a printed To identifies its contact. */
export function createContact(index) {
  const name = `Contact${index}`;
  return { id: name, name, role: 'Client', email: `contact${index}@site.example` };
}

const createProjectCommand = getChange => (model, input) => {
  const project = input.pick(Object.values(model.projects));
  const change = getChange(project, input);
  return {
    operation: app => app.attempt(() => app.services(saveProjectToken).change(project.id, change)),
  };
};

export const storeCommands = {
  create(model, { pick }) {
    if (Object.keys(model.forms).length >= maxFormCount) {
      return undefined;
    }
    const type = pick(Object.keys(formTypes));
    const projectId = pick(Object.keys(model.projects));
    const { prefix } = formTypes[type];
    const issuedCount = Object.keys(model.formIds).filter(key => key.startsWith(prefix)).length;
    const number = prefix + String(issuedCount + 1).padStart(4, '0');
    return {
      operation: app => operations.createForm(app, type, projectId),
      expectedStates: { [number]: [{ ...blankState, projectId }] },
    };
  },

  delete(model, { pick }) {
    const form = pick(Object.values(model.forms));
    return (
      form && {
        operation: app => operations.deleteForm(app, form.id),
        expectedStates: { [form.number]: [undefined] },
      }
    );
  },

  changeJobNumber: createProjectCommand((_project, { stepIndex }) => ({
    jobNumber: `Job${stepIndex}`,
  })),

  changeAddress: createProjectCommand(({ contacts }, { pick, stepIndex }) => {
    const changed = pick(contacts);
    const email = changed.email ? '' : `address${stepIndex}@site.example`;
    return {
      contacts: contacts.map(contact => (contact === changed ? { ...contact, email } : contact)),
    };
  }),

  replaceContact: createProjectCommand(({ contacts }, { stepIndex }) => ({
    contacts: [...contacts.slice(1), createContact(stepIndex)],
  })),

  changeLetterhead: (_model, { stepIndex }) => ({
    operation: app => app.attempt(() => app.actions.saveCompany({ name: `Company${stepIndex}` })),
  }),

  backUp: model => ({
    async operation(app) {
      const zipBytes = await app.attempt(() => createBackup(app.phone, app.services));
      model.backups.push({ zipBytes, forms: model.forms });
    },
  }),

  /** A backup changes no form that is still on the phone, and brings back those that were deleted. */
  restore(model, { pick }) {
    const backup = pick(model.backups);
    if (!backup) {
      return undefined;
    }
    const deletedForms = Object.values(backup.forms).filter(({ number }) => !model.forms[number]);
    return {
      operation(app) {
        // A later backup could conflict with a restored form. `formMerge.test.ts` covers conflicts.
        model.backups.length = model.backups.indexOf(backup) + 1;
        return operations.restoreBackup(app, backup.zipBytes);
      },
      expectedStates: Object.fromEntries(
        deletedForms.map(({ number, state }) => [number, [state]]),
      ),
      restoredForms: backup.forms,
    };
  },

  cleanUp: () => ({ operation: operations.cleanUpFiles }),
};
