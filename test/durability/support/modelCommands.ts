import equal from 'fast-deep-equal';
import { createBackup } from '../../backupActions';
import { operations } from './operations';

/** By form type: the number prefix, and the data field that edits write to. */
const formTypes = {
  workOrder: { prefix: 'WO-', textField: 'jobDesc' },
  rfi: { prefix: 'RFI-', textField: 'subject' },
  toolbox: { prefix: 'TB-', textField: 'topic' },
};
const maxFormCount = 8;

const sortTimes = times => [...times].sort((a, b) => a - b);

/** Reduces a stored form to the fields that the model predicts. */
export const toModelForm = form => ({
  type: form.type,
  content: {
    projectId: form.projectId,
    status: form.status,
    text: form.data[formTypes[form.type].textField],
    photoCount: form.data.photos?.length ?? 0,
    signerNames: form.signatures.map(signature => signature.signerName),
  },
  updatedAt: Date.parse(form.updatedAt),
  sentTimes: sortTimes(form.sentCopies.map(copy => Date.parse(copy.sentAt))),
});

function mergeModelForms(local, incoming) {
  const sentTimes = sortTimes(new Set([...local.sentTimes, ...incoming.sentTimes]));
  const newer = incoming.updatedAt > local.updatedAt ? incoming : local;
  return { ...newer, sentTimes };
}

const changeContent = (form, time, change) => ({
  ...form,
  updatedAt: time,
  content: { ...form.content, ...change },
});

const draftContent = { status: 'draft', signerNames: [] };

/** Builds a command on one form for which `isEligible` holds. */
const createFormCommand = (isEligible, planChange) => (model, input) => {
  const number = input.pick(Object.keys(model.forms).filter(key => isEligible(model.forms[key])));
  if (number === undefined) {
    return undefined;
  }
  const { operation, form } = planChange(model.forms[number], model.formIds[number], input, model);
  return { operation, changedForms: { [number]: form } };
};

const isAnyForm = () => true;

/**
 * Each command returns the operation to run and the forms that it should change, by number, or
 * `undefined` if it does not apply to `model`. `pick` selects an item of a list.
 */
export const commands = {
  create(model, { pick, time }) {
    if (Object.keys(model.forms).length >= maxFormCount) {
      return undefined;
    }
    const type = pick(Object.keys(formTypes));
    const { prefix } = formTypes[type];
    const issuedCount = Object.keys(model.formIds).filter(key => key.startsWith(prefix)).length;
    const content = { ...draftContent, projectId: pick(model.projectIds), text: '', photoCount: 0 };
    return {
      operation: app => operations.createForm(app, type, content.projectId),
      changedForms: {
        [prefix + String(issuedCount + 1).padStart(4, '0')]: {
          type,
          content,
          updatedAt: time,
          sentTimes: [],
        },
      },
    };
  },

  /** On a sent form, this is a revision. */
  edit: createFormCommand(isAnyForm, (form, id, { time }) => ({
    operation: app =>
      operations.editForm(app, id, { [formTypes[form.type].textField]: `Text ${time}` }),
    form: changeContent(form, time, { ...draftContent, text: `Text ${time}` }),
  })),

  sign: createFormCommand(isAnyForm, (form, id, { time }) => {
    const earlierSigners = form.type === 'toolbox' ? form.content.signerNames : [];
    const signerNames = [...earlierSigners, `Signer ${time}`];
    return {
      operation: app => operations.signForm(app, id, signerNames.at(-1)),
      form: changeContent(form, time, { status: 'signed', signerNames }),
    };
  }),

  addPhoto: createFormCommand(
    form => form.type === 'rfi' && form.content.photoCount < 10,
    (form, id, { time }) => ({
      operation: app => operations.addPhoto(app, id),
      form: changeContent(form, time, { ...draftContent, photoCount: form.content.photoCount + 1 }),
    }),
  ),

  removePhotos: createFormCommand(
    form => form.content.photoCount > 1,
    (form, id, { time }) => ({
      operation: app => operations.editForm(app, id, { photos: [] }),
      form: changeContent(form, time, { ...draftContent, photoCount: 0 }),
    }),
  ),

  send: createFormCommand(
    form => form.type !== 'workOrder' || form.content.signerNames.length > 0,
    (form, id, { time }) => ({
      operation: app => operations.sendForm(app, id),
      form: {
        ...changeContent(form, time, { status: 'sent' }),
        sentTimes: [...form.sentTimes, time],
      },
    }),
  ),

  move: createFormCommand(isAnyForm, (form, id, { time }, model) => {
    const projectId = model.projectIds.find(other => other !== form.content.projectId);
    return {
      operation: app => operations.moveForm(app, id, projectId),
      form: changeContent(form, time, { projectId }),
    };
  }),

  delete: createFormCommand(isAnyForm, (_form, id) => ({
    operation: app => operations.deleteForm(app, id),
    form: undefined,
  })),

  backUp: model => ({
    operation: async app => {
      const zipBytes = await app.attempt(() => createBackup(app.phone, app.services));
      model.backups.push({ zipBytes, forms: model.forms });
    },
    changedForms: {},
  }),

  restore(model, { pick }) {
    const backup = pick(model.backups);
    if (!backup) {
      return undefined;
    }
    const changedForms = {};
    const supersededTimes = {};
    for (const [number, incoming] of Object.entries(backup.forms)) {
      const local = model.forms[number] ?? incoming;
      changedForms[number] = mergeModelForms(local, incoming);
      if (!equal(local.content, incoming.content)) {
        supersededTimes[number] = Math.min(local.updatedAt, incoming.updatedAt);
      }
    }
    return {
      operation: app => operations.restoreBackup(app, backup.zipBytes),
      changedForms,
      supersededTimes,
    };
  },

  cleanUp: () => ({ operation: operations.cleanUpFiles, changedForms: {} }),
};
