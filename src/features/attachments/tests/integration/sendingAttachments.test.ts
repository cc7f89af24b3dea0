import { createAttachmentActions, createPdfFile } from '../../../../../test/attachmentActions';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { formHistoryToken } from '../../../delivery/application/FormHistoryUseCase';

const drawing = createPdfFile('M-201.pdf');
let phone, services, actions, attachFiles, removeFile, formId;

beforeEach(async () => {
  ({ phone, services, actions } = launchTestApp());
  ({ attachFiles, removeFile } = createAttachmentActions({ phone, services }));
  formId = (await actions.start('transmittal')).id;
});

const listMailedNames = () => phone.mailed[0].additionalAttachments.map(({ name }) => name);

test.each([
  ['Duct 3/4 👷‍♀️.pdf', 'Duct 3/4 👷‍♀️.pdf', 'Duct 3-4 👷‍♀️.pdf'],
  ['../../forms\\a.pdf', '../../forms\\a.pdf', '-..-forms-a.pdf'],
  ['RFI #12, 50% set.PDF', 'RFI #12, 50% set.PDF', 'RFI #12, 50% set.PDF'],
  ['Plan\r\nRev 1.2', 'Plan Rev 1.2.pdf', 'Plan Rev 1.2.pdf'],
  ['E\u0301le\u0301vation.pdf', 'Élévation.pdf', 'Élévation.pdf'],
  ['', 'File.pdf', 'File.pdf'],
  [`${'図'.repeat(100)}.pdf`, `${'図'.repeat(100)}.pdf`, `${'図'.repeat(66)}.pdf`],
])(
  'a file picked as %j is listed as %j and mailed as %j',
  async (pickedName, expectedName, expectedMailedName) => {
    await attachFiles(formId, [createPdfFile(pickedName)]);

    const { attachments } = await actions.send(formId);

    expect([attachments[0].name, ...listMailedNames()]).toEqual([expectedName, expectedMailedName]);
  },
);

test('files with the same name as each other or as the PDF go out under distinct names', async () => {
  await attachFiles(formId, [drawing, createPdfFile('m-201.pdf'), createPdfFile('TR-0001.pdf')]);

  await actions.send(formId);

  expect(listMailedNames()).toEqual(['M-201.pdf', 'm-201 (2).pdf', 'TR-0001 (2).pdf']);
});

test('a file of unknown type gets a MIME type, without which iOS would drop it', async () => {
  const { form } = await attachFiles(formId, [{ ...drawing, name: 'M-201.dwg', mimeType: null }]);

  expect(form.attachments[0].mimeType).toBe('application/octet-stream');
});

test('the body names the files', async () => {
  await attachFiles(formId, [drawing]);

  await actions.send(formId);

  expect(phone.mailed[0].body).toContain('Attached files: M-201.pdf');
});

test('the 20 MB warning counts the files', async () => {
  await attachFiles(formId, [{ ...drawing, bytes: Buffer.alloc(20_000_000) }]);

  await actions.send(formId, { confirmLargeFiles: async () => false });

  expect(phone.mailed).toHaveLength(0);
});

test('a missing file stops the e-mail, by name', async () => {
  const { form } = await attachFiles(formId, [drawing]);
  await phone.files.remove(form.attachments[0].path);

  await expect(actions.send(formId)).rejects.toThrow('M-201.pdf is missing from this device');
});

test.each(['sentCopies', 'versions'])(
  'an entry of %s keeps a file that was removed later',
  async listName => {
    await attachFiles(formId, [drawing]);
    await actions.send(formId);
    const form = await removeFile(formId);

    const { attachments } = await services(formHistoryToken).openEntry(
      formId,
      form[listName][0].id,
    );

    expect(Buffer.from(await phone.files.readBytes(attachments[0].path))).toEqual(drawing.bytes);
  },
);
