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

test('the first form of a type is addressed to every project contact', async () => {
  const form = await actions.start('transmittal');
  expect((await signAndSend(form.id)).to).toEqual(['dana@client.example', 'omar@consult.example']);
});

test('a work order is addressed only to its To contact', async () => {
  const project = await actions.addProject();
  const form = await actions.start('workOrder', {}, project.id);
  await actions.edit(form.id, {}, { to: project.contacts[1] });
  expect((await signAndSend(form.id)).to).toEqual(['omar@consult.example']);
});

test('a new form inherits the recipients last selected for its type and project', async () => {
  const project = await actions.addProject();
  const first = await actions.start('transmittal', {}, project.id);
  await actions.edit(first.id, {}, { copyTo: [project.contacts[1].id] });
  const second = await actions.start('transmittal', {}, project.id);
  expect((await signAndSend(second.id)).to).toEqual(['omar@consult.example']);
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
  await expect(actions.send(form.id)).rejects.toThrow('Signature required');
});
