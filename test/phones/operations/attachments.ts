import { listAttachments } from '../../../src/domain/services/attachments';
import { createAttachmentActions, createPdfFile } from '../../attachmentActions';
import { createFormOperation } from '../support/createFormOperation';
import { readStoredForms } from '../support/evidence';

/** The file's name is a text that no restore may lose. */
const createAttachOperation = (listName, isEligible) =>
  createFormOperation(isEligible, (form, { device, createText }) =>
    createAttachmentActions(device, listName).attachFiles(form.id, [
      createPdfFile(`${createText()}.pdf`),
    ]),
  );

const createRemoveOperation = (listName, isEligible) =>
  createFormOperation(isEligible, (form, { device }) =>
    createAttachmentActions(device, listName).removeFile(form.id),
  );

export const weights = { attachToAnswer: 3, removeAnswerFile: 3, removeFile: 2 };

export const operations = {
  attachFile: createAttachOperation('form', () => true),
  removeFile: createRemoveOperation('form', form => form.attachments.length > 0),
  attachToAnswer: createAttachOperation('answer', form => form.type === 'rfi'),
  removeAnswerFile: createRemoveOperation(
    'answer',
    form => form.data.answerAttachments?.length > 0,
  ),
};

/** The digest of each file of each form and sent copy. A missing file rejects. */
export function readSharedState({ phone, core }) {
  const files = readStoredForms(phone).flatMap(form => [
    ...listAttachments(form, core.catalog.of(form.type)),
    ...form.sentCopies.flatMap(copy => copy.attachments),
  ]);
  return Promise.all(
    files
      .map(({ path }) => path)
      .sort()
      .map(path => phone.files.hashFile(path)),
  );
}
