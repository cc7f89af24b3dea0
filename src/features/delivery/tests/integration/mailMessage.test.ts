import { launchTestApp } from '../../../../../test/launchTestApp';

let phone, actions;

beforeEach(() => {
  ({ phone, actions } = launchTestApp());
});

async function signAndSend(formId) {
  await actions.sign(formId);
  await actions.send(formId);
  return phone.mailed.at(-1);
}

test('a work order is addressed only to its To contact', async () => {
  const project = await actions.addProject();
  const form = await actions.start('workOrder', {}, project.id);
  await actions.edit(form.id, {}, { to: project.contacts[1] });
  expect((await signAndSend(form.id)).to).toEqual(['omar@consult.example']);
});

test('the subject of a work order names its kind', async () => {
  const form = await actions.start('workOrder', { kind: 'quote' });
  expect((await signAndSend(form.id)).subject).toBe('Quote WO-0001 – Harbour View');
});

test('line breaks in a project name do not reach the subject', async () => {
  const project = await actions.addProject({ name: 'Harbour\r\nView' });
  const form = await actions.start('transmittal', {}, project.id);
  expect((await signAndSend(form.id)).subject).toBe('Transmittal TR-0001 – Harbour View');
});

test.each(['workOrder', 'invoice', 'quote'])('an unsigned %s cannot be e-mailed', async kind => {
  const form = await actions.start('workOrder', { kind });
  await actions.send(form.id);
  expect(phone.mailed).toEqual([]);
});

test('the subject repeats "RFI", and the body’s first line does not', async () => {
  expect(await signAndSend((await actions.start('rfi')).id)).toMatchObject({
    subject: 'RFI RFI-0001 – Harbour View',
    body: expect.stringMatching(/^RFI-0001 is attached/),
  });
});

test('the body of a work order names its kind', async () => {
  const form = await actions.start('workOrder', { kind: 'invoice' });
  expect((await signAndSend(form.id)).body).toContain('Type: Invoice');
});

test('a prefix with path characters gives a plain attachment name', async () => {
  await actions.saveCompany({ prefixes: { workOrder: '../WO/27:' } });
  const form = await actions.start('workOrder');
  expect((await signAndSend(form.id)).attachmentName).toBe('WO-27-0001.pdf');
});
