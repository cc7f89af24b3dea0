import { deleteFormToken } from '../../../src/features/forms/application/DeleteFormUseCase';
import { createPdfFile } from '../../attachmentActions';
import { createBackup } from '../../backupActions';
import { jpegBytes } from '../../standIns/scenePainter';
import { testPhone } from '../../standIns/testPhone';
import { advanceDays, clonePhone, launchApp, storeFormCopies } from './launchApp';
import { operations } from './operations';

/** A phone with a logo, a draft, a signed form, a sent form, an RFI with a photo and a deleted form. */
async function createUsedPhone() {
  const { phone, services, actions, formStore } = launchApp();
  await phone.files.writeBytes('images/logo.png', jpegBytes(200, 100));
  await actions.saveCompany({ name: 'Northline Mechanical', logoUri: 'images/logo.png' });
  const { id: projectId } = await actions.addProject();
  const startForm = async type => (await actions.start(type, {}, projectId)).id;
  const draftId = await startForm('workOrder');
  const signedId = await startForm('workOrder');
  const sentId = await startForm('workOrder');
  const rfiId = await startForm('rfi');
  await actions.sign(signedId);
  await actions.sign(sentId);
  await actions.send(sentId);
  await actions.addPhoto(rfiId);
  await services(deleteFormToken).execute(await startForm('workOrder'));
  return { phone, actions, formStore, projectId, draftId, signedId, sentId, rfiId };
}

/** Backs up a copy of the phone on which the sent form was revised and a new form was sent. */
async function createDivergedBackup({ phone, sentId }) {
  const other = launchApp(clonePhone(phone));
  advanceDays(other.phone, 1);
  await other.actions.edit(sentId, { jobDesc: 'Revised on the other phone' });
  for (const formId of [sentId, (await other.actions.start('workOrder')).id]) {
    await other.actions.sign(formId, 'Omar Haddad');
    await other.actions.send(formId);
  }
  return createBackup(other.phone, other.services);
}

async function fillIndexTo({ formStore, draftId, phone }, rowCount) {
  const template = { ...(await formStore.get(draftId)), sequence: 100 };
  const copies = await storeFormCopies(
    formStore,
    template,
    rowCount - (await formStore.allRows()).length,
  );
  advanceDays(phone, 1);
  return copies.at(-1).id;
}

/** Each builder prepares the used phone and returns the operation under test. */
const operationBuilders = {
  create: used => app => operations.createForm(app, 'workOrder', used.projectId),
  'create on a full index page': async used => {
    await fillIndexTo(used, 250);
    return app => operations.createForm(app, 'workOrder', used.projectId);
  },
  edit: used => app => operations.editForm(app, used.draftId, { 'data.jobDesc': 'Replace belts' }),
  sign: used => app => operations.signForm(app, used.draftId, 'Omar Haddad'),
  'sign again': used => app => operations.signForm(app, used.signedId, 'Omar Haddad'),
  'add photo': used => app => operations.addPhoto(app, used.rfiId),
  'remove photo': used => app => operations.editForm(app, used.rfiId, { photos: [] }),
  'attach a file': used => app =>
    operations.attachFile(app, used.signedId, createPdfFile('M-201.pdf')),
  send: used => app => operations.sendForm(app, used.signedId),
  revise: used => app => operations.editForm(app, used.sentId, { 'data.jobDesc': 'Replace belts' }),
  void: used => app => operations.voidForm(app, used.sentId, true),
  'mark as sent': async used => {
    const { sentCopies } = await used.actions.share(used.signedId);
    return app => operations.resolveCopy(app, used.signedId, sentCopies[0], 'confirmed');
  },
  'restore a version': async used => {
    const { versions } = await used.actions.edit(used.sentId, { jobDesc: 'Replace belts' });
    return app => operations.restoreVersion(app, used.sentId, versions[0].id);
  },
  move: async used => {
    const project = await used.actions.addProject({ name: 'Ridge School' });
    return app => operations.moveForm(app, used.sentId, project.id);
  },
  delete: used => app => operations.deleteForm(app, used.sentId),
  'delete the only form of an index page': async used => {
    const formId = await fillIndexTo(used, 251);
    return app => operations.deleteForm(app, formId);
  },
  'restore with conflicts': async used => {
    const zipBytes = await createDivergedBackup(used);
    await used.actions.edit(used.signedId, { jobDesc: 'Edited after the backup' });
    return app => operations.restoreBackup(app, zipBytes);
  },
  'restore on an empty phone': async used => {
    const zipBytes = await createDivergedBackup(used);
    used.phone = testPhone();
    return app => operations.restoreBackup(app, zipBytes);
  },
};

export const scenarioNames = Object.keys(operationBuilders);

export async function createScenario(name) {
  const used = await createUsedPhone();
  const operation = await operationBuilders[name](used);
  return { initialPhone: used.phone, operation };
}
