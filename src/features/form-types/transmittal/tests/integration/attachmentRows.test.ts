import { createAttachmentActions, createPdfFile } from '../../../../../../test/attachmentActions';
import { launchTestApp, renderPdfText } from '../../../../../../test/launchTestApp';
import { copyFormToken } from '../../../../forms/application/CopyFormUseCase';

const drawing = createPdfFile('M-201.pdf');
let phone, services, actions, attachFiles, removeFile, formId;

beforeEach(async () => {
  ({ phone, services, actions } = launchTestApp());
  ({ attachFiles, removeFile } = createAttachmentActions({ phone, services }));
  formId = (await actions.start('transmittal', { returnBy: '2027-03-19' })).id;
});

test('each attached file adds an item row', async () => {
  const { form } = await attachFiles(formId, [drawing, createPdfFile('Damper schedule.pdf')]);

  expect(form.data.items).toMatchObject([
    { desc: 'M-201', copies: 1 },
    { desc: 'Damper schedule', copies: 1 },
  ]);
});

test('a file that a row already names adds no row', async () => {
  const items = [{ desc: 'Level 2 duct', docNo: 'm-201', revision: 'B', copies: 2 }];
  await actions.edit(formId, { items });

  expect((await attachFiles(formId, [drawing])).form.data.items).toEqual(items);
});

test('removing a file removes its unedited row', async () => {
  await attachFiles(formId, [drawing]);

  expect((await removeFile(formId)).data.items).toEqual([]);
});

test('removing a file keeps its edited row', async () => {
  const { form } = await attachFiles(formId, [drawing]);
  await actions.edit(formId, { items: [{ ...form.data.items[0], revision: 'B' }] });

  expect((await removeFile(formId)).data.items).toHaveLength(1);
});

test('a row stays while another format of its document is attached', async () => {
  await attachFiles(formId, [drawing, createPdfFile('M-201.dwg')]);

  expect((await removeFile(formId)).data.items).toHaveLength(1);
});

test('the PDF prints the return date', async () => {
  expect(await renderPdfText(phone, formId)).toContain('Return by Mar 19, 2027');
});

test('Duplicate drops the return date and the files', async () => {
  await attachFiles(formId, [drawing]);

  expect(await services(copyFormToken).duplicateForm(formId)).toMatchObject({
    attachments: [],
    data: { returnBy: null },
  });
});
