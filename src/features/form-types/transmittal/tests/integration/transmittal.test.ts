import { launchTestApp, renderPdfText } from '../../../../../../test/launchTestApp';

const items = [
  { desc: '', docNo: '', revision: '', copies: null },
  { desc: 'Duct shop drawings', docNo: 'M-201', revision: 'B', copies: 2 },
  { desc: 'Damper schedule', docNo: 'M-601', revision: '', copies: null },
];

let phone, core, actions, form;

beforeEach(async () => {
  ({ phone, core, actions } = launchTestApp());
  form = await actions.start('transmittal', { items });
});

test('the list title is the first non-blank item', async () => {
  expect(await core.formStore.allRows()).toMatchObject([{ title: 'Duct shop drawings' }]);
});

test('the e-mail lists the document numbers', async () => {
  await actions.send(form.id);

  expect(phone.mailed[0].body).toContain('Document numbers: M-201 (revision B), M-601');
});

test('the received-by box is omitted while unsigned', async () => {
  expect(await renderPdfText(phone, form.id)).not.toContain('Received by');
});

test('the received-by box prints once signed', async () => {
  await actions.sign(form.id, 'Omar Haddad');

  expect(await renderPdfText(phone, form.id)).toContain('Omar Haddad Received by');
});
