import { coreToken } from '../dev/coreToken';
import { acceptingPrompts } from '../dev/standIns/acceptingPrompts';
import { saveSettingsToken } from '../src/features/company/application/SaveSettingsUseCase';
import { formHistoryToken } from '../src/features/delivery/application/FormHistoryUseCase';
import { sendFormsToken } from '../src/features/delivery/application/SendFormsUseCase';
import { startFormToken } from '../src/features/forms/application/StartFormUseCase';
import { voidFormToken } from '../src/features/forms/application/VoidFormUseCase';
import { addPhotoToken } from '../src/features/photos/application/AddPhotoUseCase';
import { saveProjectToken } from '../src/features/projects/application/SaveProjectUseCase';
import { signFormToken } from '../src/features/signatures/application/SignFormUseCase';
import { jpegBytes } from './standIns/scenePainter';

/**
 * What a user does, through the services of a launched test phone. The user goes on at every
 * question, unless `prompts` says otherwise. An action on a form returns it as stored afterwards.
 */
export function formActions(services) {
  const { formStore, sessions, files, newId } = services(coreToken);
  const readSavedForm = async formId => {
    await sessions.saveChanges();
    return formStore.get(formId);
  };
  const actions = {
    saveCompany: change => services(saveSettingsToken).saveCompany(change),

    addProject: (entry = {}) =>
      services(saveProjectToken).add({
        name: 'Harbour View',
        jobNumber: '2614',
        contacts: [
          {
            id: newId(),
            name: 'Dana Whitfield',
            role: 'Client',
            email: 'dana@client.example',
            phone: '',
          },
          {
            id: newId(),
            name: 'Omar Haddad',
            role: 'Consultant',
            email: 'omar@consult.example',
            phone: '',
          },
        ],
        ...entry,
      }),

    async start(type, data = {}, projectId = undefined) {
      const form = await services(startFormToken).execute({
        type,
        projectId: projectId ?? (await actions.addProject()).id,
      });
      return actions.edit(form.id, data);
    },

    async edit(formId, data, header = {}) {
      await sessions.runInSession(formId, session =>
        session.requestEdit(
          { ...header, data: { ...session.getState().form.data, ...data } },
          acceptingPrompts,
        ),
      );
      return readSavedForm(formId);
    },

    async addPhoto(formId, caption = '', bytes = jpegBytes(1600, 1200)) {
      const pickedPath = `tmp/${newId()}.jpg`;
      await files.writeBase64(pickedPath, Buffer.from(bytes).toString('base64'));
      await services(addPhotoToken).execute(formId, pickedPath, acceptingPrompts);
      const form = await readSavedForm(formId);
      return caption
        ? actions.edit(formId, {}, { [`photos.${form.photos.length - 1}.caption`]: caption })
        : form;
    },

    async sign(formId, signerName = 'Dana Whitfield', signatureId = undefined) {
      const ink = {
        width: 900,
        height: 300,
        images: [],
        labels: [],
        paths: [{ d: `M0 0L${[...Buffer.from(signerName)].join(' 9 ')} 9`, stroke: '#000000' }],
      };
      await services(signFormToken).execute(
        { formId, signerName, signatureId, language: 'en', ink },
        acceptingPrompts,
      );
      return readSavedForm(formId);
    },

    async send(formId, prompts = {}) {
      await services(sendFormsToken).emailForms([formId], { ...acceptingPrompts, ...prompts });
      return readSavedForm(formId);
    },

    /** Answers the banner about the copy at `copyIndex`, with 'confirmed' or 'withdrawn'. */
    async resolveCopy(formId, state, copyIndex = -1) {
      const { sentCopies } = await readSavedForm(formId);
      await services(formHistoryToken).resolveCopy(formId, sentCopies.at(copyIndex), state);
      return readSavedForm(formId);
    },

    async restoreVersion(formId, versionIndex = 0, prompts = acceptingPrompts) {
      const { versions } = await readSavedForm(formId);
      await services(formHistoryToken).restoreVersion(
        formId,
        versions.at(versionIndex).id,
        prompts,
      );
      return readSavedForm(formId);
    },

    async setVoid(formId, isVoid = true) {
      await services(voidFormToken).execute(formId, isVoid);
      return readSavedForm(formId);
    },

    async share(formId, prompts = {}) {
      await services(sendFormsToken).shareForms([formId], { ...acceptingPrompts, ...prompts });
      return readSavedForm(formId);
    },
  };
  return actions;
}
