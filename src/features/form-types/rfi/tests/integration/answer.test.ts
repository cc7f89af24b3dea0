import { createAttachmentActions, createPdfFile } from '../../../../../../test/attachmentActions';
import { createBackup, restoreBackup } from '../../../../../../test/backupActions';
import { launchTestApp, renderPdfText } from '../../../../../../test/launchTestApp';

const sketch = createPdfFile('SK-4.pdf');
const responseBoxText = 'Response Answered by Signature Date';
let phone, services, actions, attachFiles, removeFile, formId;

beforeEach(async () => {
  ({ phone, services, actions } = launchTestApp());
  ({ attachFiles, removeFile } = createAttachmentActions({ phone, services }, 'answer'));
  formId = (
    await actions.start('rfi', { subject: 'Duct clash', estimatedCost: 1250, estimatedDays: 1.5 })
  ).id;
  await actions.sign(formId);
  await actions.send(formId);
});

test('the PDF prints the estimates', async () => {
  expect(await renderPdfText(phone, formId)).toContain(
    'Estimated cost Estimated days $1,250.00 1.5',
  );
});

test('an unanswered RFI prints a box for the response', async () => {
  expect(await renderPdfText(phone, formId)).toContain(responseBoxText);
});

test('an answer replaces that box', async () => {
  await actions.edit(formId, { answer: 'Flatten it.', answeredBy: 'Omar Haddad' });

  const text = await renderPdfText(phone, formId);

  expect(text).toContain('Answer received Flatten it. Answered by Omar Haddad');
  expect(text).not.toContain(responseBoxText);
});

test('a file attached to the answer keeps the signature, status and revision', async () => {
  expect((await attachFiles(formId, [sketch])).form).toMatchObject({
    status: 'sent',
    revision: 0,
    signatures: [{}],
  });
});

test('the first file dates the answer', async () => {
  expect((await attachFiles(formId, [sketch])).form.data.answeredOn).toBe('2027-03-10');
});

test('removing the only file removes that date', async () => {
  await attachFiles(formId, [sketch]);

  expect((await removeFile(formId)).data.answeredOn).toBeNull();
});

test('the next copy carries and keeps the answer’s file', async () => {
  await attachFiles(formId, [sketch]);

  const { sentCopies } = await actions.send(formId);

  expect(phone.mailed[1].additionalAttachments).toMatchObject([{ name: 'SK-4.pdf' }]);
  expect(sentCopies.map(({ attachments }) => attachments.length)).toEqual([0, 1]);
});

test('a backup carries the answer’s file', async () => {
  const { form } = await attachFiles(formId, [sketch]);
  const target = launchTestApp();

  await restoreBackup(target.phone, target.services, await createBackup(phone, services));

  expect(
    Buffer.from(await target.phone.files.readBytes(form.data.answerAttachments[0].path)),
  ).toEqual(sketch.bytes);
});
