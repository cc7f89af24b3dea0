import { acceptingPrompts } from '../../../../../dev/standIns/acceptingPrompts';
import { createAttachmentActions, createPdfFile } from '../../../../../test/attachmentActions';
import { launchTestApp, renderPdfText } from '../../../../../test/launchTestApp';
import { deleteFormToken } from '../../../forms/application/DeleteFormUseCase';
import { openAttachmentToken } from '../../application/OpenAttachmentUseCase';

const drawing = createPdfFile('M-201.pdf');
let phone, services, actions, attachFiles, removeFile, formId;

beforeEach(async () => {
  ({ phone, services, actions } = launchTestApp());
  ({ attachFiles, removeFile } = createAttachmentActions({ phone, services }));
  formId = (await actions.start('workOrder', { jobDesc: 'Replace belts' })).id;
});

test('an attached file is stored byte for byte', async () => {
  const { form } = await attachFiles(formId, [drawing]);

  expect(Buffer.from(await phone.files.readBytes(form.attachments[0].path))).toEqual(drawing.bytes);
});

test('the PDF lists each file with its size', async () => {
  await attachFiles(formId, [drawing, createPdfFile('Specs.pdf', 'x'.repeat(2_440_000))]);

  expect(await renderPdfText(phone, formId)).toContain(
    'Attached files File Size M-201.pdf 1 kB Specs.pdf 2.4 MB',
  );
});

describe.each([
  ['an empty file', { bytes: Buffer.alloc(0) }, 'empty'],
  ['an empty file of unknown size', { bytes: Buffer.alloc(0), reportedSize: null }, 'empty'],
  ['an oversized file', { bytes: null, reportedSize: 100_000_001 }, 'tooLarge'],
  ['an unreadable file', { bytes: null }, 'unreadable'],
])('%s', (_name, properties, reason) => {
  const pickedFiles = [{ name: 'Bad.pdf', ...properties }, drawing];

  test(`is rejected as ${reason}`, async () => {
    expect((await attachFiles(formId, pickedFiles)).rejectedFiles).toEqual([
      { name: 'Bad.pdf', reason },
    ]);
  });

  test('leaves only the other picked file in storage', async () => {
    const { form } = await attachFiles(formId, pickedFiles);

    expect([...phone.stored.keys()]).toEqual([form.attachments[0].path]);
  });
});

test('a file whose size was understated is rejected after the copy', async () => {
  const file = { name: 'Model.rvt', bytes: Buffer.alloc(100_000_001), reportedSize: 1 };

  expect((await attachFiles(formId, [file])).rejectedFiles).toMatchObject([{ reason: 'tooLarge' }]);
});

test('a copy that fails on a full device is rejected for lack of space', async () => {
  phone.files.freeBytes = async () => 10;

  const { rejectedFiles } = await attachFiles(formId, [
    { name: 'Specs.pdf', bytes: null, reportedSize: 11 },
  ]);

  expect(rejectedFiles).toMatchObject([{ reason: 'noSpace' }]);
});

test('the same file is not attached twice', async () => {
  await attachFiles(formId, [drawing]);

  expect((await attachFiles(formId, [drawing])).rejectedFiles).toMatchObject([
    { reason: 'duplicate' },
  ]);
});

test('a 21st file is rejected by name', async () => {
  const files = Array.from({ length: 21 }, (_, index) => createPdfFile(`${index + 1}.pdf`));

  expect((await attachFiles(formId, files)).rejectedFiles).toEqual([
    { name: '21.pdf', reason: 'limitReached' },
  ]);
});

test('attaching to a signed form clears its signature', async () => {
  await actions.sign(formId);

  expect((await attachFiles(formId, [drawing])).form).toMatchObject({
    status: 'draft',
    signatures: [],
  });
});

test('declining that question keeps the signature and stores no file', async () => {
  await actions.sign(formId);

  const { form } = await attachFiles(formId, [drawing], {
    ...acceptingPrompts,
    confirmLoss: async () => false,
  });

  expect(form.status).toBe('signed');
  expect(await phone.files.list('attachments')).toEqual([]);
});

test.each([
  ['removing an attachment', () => removeFile(formId)],
  ['deleting the form', () => services(deleteFormToken).execute(formId)],
])('%s deletes the file', async (_name, runAction) => {
  await attachFiles(formId, [drawing]);

  await runAction();

  expect(await phone.files.list('attachments')).toEqual([]);
});

test('a file with no viewer can be shared instead', async () => {
  const { form } = await attachFiles(formId, [{ ...drawing, name: 'M-201.dwg' }]);
  phone.viewResult = 'unsupported';

  await services(openAttachmentToken).execute(form.attachments[0], async () => true);

  expect(phone.shared).toMatchObject([{ name: 'M-201.dwg' }]);
});

describe('removing a file from a sent form', () => {
  let sentForm, editedForm;

  beforeEach(async () => {
    await attachFiles(formId, [drawing]);
    await actions.sign(formId);
    sentForm = await actions.send(formId);
    editedForm = await removeFile(formId);
  });

  test('is a change of content', () => {
    expect(editedForm).toMatchObject({ status: 'draft', signatures: [], revision: 1 });
  });

  test('is undone by restoring the earlier version', async () => {
    const { attachments, signatures } = sentForm;
    expect(await actions.restoreVersion(formId)).toMatchObject({
      status: 'sent',
      attachments,
      signatures,
    });
  });
});
