import { getFormEdits } from '../../../src/domain/entities/FieldForm';
import { inspectBackup } from '../../backupActions';
import { injectWriteFault } from '../../standIns/faultInjector';
import { jpegBytes } from '../../standIns/scenePainter';

function holdEdits({ services }, form, data) {
  services('forms').drafts.hold(form.id, {
    ...getFormEdits(form),
    data: { ...form.data, ...data },
  });
}

async function flushDrafts({ services }) {
  const { drafts } = services('forms');
  await drafts.flush();
  if (drafts.failure() !== undefined) {
    throw new Error(drafts.failure());
  }
}

/**
 * User operations, split into the same steps as in the screens. `app.attempt(step)` stands for one
 * failure dialog or banner, whose Retry repeats only that step.
 */
export const operations = {
  createForm: (app, type, projectId) =>
    app.attempt(() => app.services('forms').start.execute({ type, projectId })),

  async editForm(app, formId, data) {
    holdEdits(app, await app.formStore.get(formId), data);
    await app.attempt(() => flushDrafts(app));
  },

  signForm: (app, formId, signerName) => app.attempt(() => app.actions.sign(formId, signerName)),

  async addPhoto(app, formId) {
    const form = await app.formStore.get(formId);
    let { photos } = form.data;
    const photoList = {
      getPhotos: () => photos,
      async appendPhoto(photo) {
        photos = [...photos, photo];
        holdEdits(app, form, { photos });
      },
    };
    app.phone.nextPick = [jpegBytes(1600, 1200)];
    const { paths } = await app.attempt(() => app.photoSource.fromCamera());
    await app.attempt(() => app.services('addPhoto').execute(paths[0], photoList));
    await app.attempt(() => flushDrafts(app));
  },

  async sendForm(app, formId) {
    const { deliver } = app.services('delivery');
    const parcel = await app.attempt(() => deliver.pack(formId));
    await deliver.compose(parcel);
    await app.attempt(() => deliver.recordSent(parcel));
  },

  moveForm: (app, formId, projectId) =>
    app.attempt(() => app.services('forms').move.execute(formId, projectId)),

  deleteForm: (app, formId) => app.attempt(() => app.services('forms').remove.execute(formId)),

  async restoreBackup(app, zipBytes) {
    const staged = await app.attempt(() => inspectBackup(app.phone, app.services, zipBytes));
    await app.attempt(() => app.services('backup').restore.execute(staged));
  },

  cleanUpFiles: app => app.attempt(() => app.services('cleanUpFiles').execute()),
};

/**
 * Runs `operation` with the write at `writeIndex` failing. `mode` is 'powerCut', 'retry' (the user
 * taps Retry) or 'cancel' (the user dismisses the error). Rejects on any error that the fault does
 * not explain, and if a retry fails. Without `writeIndex`, no write fails.
 */
export async function runOperation(app, operation, { mode, writeIndex } = {}) {
  const fault = injectWriteFault(app.phone, { writeIndex, isPowerCut: mode === 'powerCut' });
  const attempt = step =>
    step().catch(error => (mode === 'retry' && fault.failedWrite ? step() : Promise.reject(error)));
  let isAcknowledged = true;
  try {
    await operation({ ...app, attempt });
  } catch (error) {
    if (!fault.failedWrite || mode === 'retry') {
      throw error;
    }
    isAcknowledged = false;
  }
  // After 'cancel', this stands for the next autosave. After a power cut it cannot write.
  await app.services('forms').drafts.flush();
  fault.remove();
  return { isAcknowledged, failedWrite: fault.failedWrite };
}
