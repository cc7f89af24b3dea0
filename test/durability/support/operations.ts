import { acceptingPrompts } from '../../../dev/standIns/acceptingPrompts';
import { cleanUpFilesToken } from '../../../src/application/maintenanceTokens';

import { attachFilesToken } from '../../../src/features/attachments/application/AttachFilesUseCase';
import { formAttachmentList } from '../../../src/features/attachments/domain/AttachmentList';
import { formHistoryToken } from '../../../src/features/delivery/application/FormHistoryUseCase';
import { sendFormsToken } from '../../../src/features/delivery/application/SendFormsUseCase';
import { deleteFormToken } from '../../../src/features/forms/application/DeleteFormUseCase';
import { moveFormToken } from '../../../src/features/forms/application/MoveFormUseCase';
import { startFormToken } from '../../../src/features/forms/application/StartFormUseCase';
import { voidFormToken } from '../../../src/features/forms/application/VoidFormUseCase';
import { addPhotoToken } from '../../../src/features/photos/application/AddPhotoUseCase';
import { signFormToken } from '../../../src/features/signatures/application/SignFormUseCase';
import { confirmRestore, inspectBackup } from '../../backupActions';
import { exportForms } from '../../exportActions';
import { injectWriteFault } from '../../standIns/faultInjector';
import { jpegBytes } from '../../standIns/scenePainter';

const ink = {
  width: 900,
  height: 300,
  images: [],
  labels: [],
  paths: [{ d: 'M0 0L90 30', stroke: '#000000' }],
};

/** A change is acknowledged once "Could not save" is not showing. */
async function runAndSave(app, step) {
  await app.attempt(step);
  await app.attempt(() => app.sessions.saveChanges());
}

/**
 * User operations, split into the same steps as in the screens. `app.attempt(step)` stands for one
 * failure dialog or banner, whose Retry repeats only that step. `app.prompts` answers questions.
 */
export const operations = {
  createForm: (app, type, projectId) =>
    app.attempt(() => app.services(startFormToken).execute({ type, projectId })),

  changeForm: (app, formId, command) =>
    runAndSave(app, () =>
      app.sessions.runInSession(formId, session => session.requestChange(command, app.prompts)),
    ),

  editForm: (app, formId, changes) =>
    runAndSave(app, () =>
      app.sessions.runInSession(formId, session => session.requestEdit(changes, app.prompts)),
    ),

  signForm: (app, formId, signerName, sectionId = undefined) =>
    runAndSave(app, () =>
      app
        .services(signFormToken)
        .execute({ formId, sectionId, signerName, language: 'en', ink }, app.prompts),
    ),

  async addPhoto(app, formId) {
    app.phone.nextPick = [jpegBytes(1600, 1200)];
    const { paths } = await app.attempt(() => app.photoSource.fromCamera());
    await runAndSave(app, () => app.services(addPhotoToken).execute(formId, paths[0], app.prompts));
  },

  attachFile(app, formId, file) {
    app.phone.nextFiles = [file];
    return runAndSave(app, async () => {
      const [rejected] = await app
        .services(attachFilesToken)
        .attachFiles(formId, formAttachmentList, app.prompts);
      if (rejected) {
        throw new Error(`File "${rejected.name}" was rejected with reason=${rejected.reason}`);
      }
    });
  },

  sendForm: (app, formId) =>
    runAndSave(app, () => app.services(sendFormsToken).emailForms([formId], app.prompts)),

  /** Resolves once the composer is open. The composer never returns, as when the app is killed. */
  async openComposer(app, formId) {
    const { mail } = app.phone.ports;
    const { compose } = mail;
    try {
      await new Promise((resolve, reject) => {
        mail.compose = draft => new Promise(() => compose(draft).then(resolve, reject));
        operations.sendForm(app, formId).then(resolve, reject);
      });
    } finally {
      mail.compose = compose;
    }
  },

  shareForm: (app, formId) =>
    runAndSave(app, () => app.services(sendFormsToken).shareForms([formId], app.prompts)),

  exportForm: (app, formId) => runAndSave(app, () => exportForms(app.services, [formId])),

  resolveCopy: (app, formId, copy, state) =>
    runAndSave(app, () => app.services(formHistoryToken).resolveCopy(formId, copy, state)),

  restoreVersion: (app, formId, versionId) =>
    runAndSave(app, () =>
      app.services(formHistoryToken).restoreVersion(formId, versionId, app.prompts),
    ),

  voidForm: (app, formId, isVoid) =>
    runAndSave(app, () => app.services(voidFormToken).execute(formId, isVoid)),

  moveForm: (app, formId, projectId) =>
    runAndSave(app, () => app.services(moveFormToken).execute(formId, projectId)),

  deleteForm: (app, formId) => app.attempt(() => app.services(deleteFormToken).execute(formId)),

  async restoreBackup(app, zipBytes) {
    const staged = await app.attempt(() => inspectBackup(app.phone, app.services, zipBytes));
    await app.attempt(() => confirmRestore(app.services, staged));
  },

  cleanUpFiles: app => app.attempt(() => app.services(cleanUpFilesToken).execute()),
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
    await operation({ prompts: acceptingPrompts, ...app, attempt });
  } catch (error) {
    if (!fault.failedWrite || mode === 'retry') {
      throw error;
    }
    isAcknowledged = false;
  }
  // After 'cancel', this stands for the next autosave. After a power cut it cannot write.
  await app.sessions.flushChanges();
  fault.remove();
  return { isAcknowledged, failedWrite: fault.failedWrite };
}
