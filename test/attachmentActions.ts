import { coreToken } from '../dev/coreToken';
import { acceptingPrompts } from '../dev/standIns/acceptingPrompts';
import { attachFilesToken } from '../src/features/attachments/application/AttachFilesUseCase';
import { formAttachmentList } from '../src/features/attachments/domain/AttachmentList';
import { createAnswerAttachmentList } from '../src/features/form-types/rfi/domain/answerChanges';

/** A file for a picker stand-in. Its bytes are not valid UTF-8, so a text round trip changes them. */
export const createPdfFile = (name, content = name) => ({
  name,
  mimeType: 'application/pdf',
  bytes: Buffer.concat([Buffer.from('255044462dff00fe', 'hex'), Buffer.from(`${content}\n%%EOF`)]),
});

/** Acts on a form's own attachments, or on those of an RFI's answer. */
export function createAttachmentActions({ phone, services }, listName: 'form' | 'answer' = 'form') {
  const { sessions, formStore, now } = services(coreToken);
  const list = listName === 'form' ? formAttachmentList : createAnswerAttachmentList(now);
  const readSavedForm = async formId => {
    await sessions.saveChanges();
    return formStore.get(formId);
  };
  return {
    async attachFiles(formId, files, prompts = acceptingPrompts) {
      phone.nextFiles = files;
      const rejectedFiles = await services(attachFilesToken).attachFiles(formId, list, prompts);
      return { rejectedFiles, form: await readSavedForm(formId) };
    },

    async removeFile(formId, index = 0) {
      const file = list.listFiles(await readSavedForm(formId))[index];
      await services(attachFilesToken).removeFile(formId, list, file, acceptingPrompts);
      return readSavedForm(formId);
    },
  };
}
