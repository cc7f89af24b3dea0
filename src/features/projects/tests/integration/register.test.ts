import { formActions } from '../../../../../test/formActions';
import { testPhone } from '../../../../../test/standIns/testPhone';
import { formSessionsToken } from '../../../../application/sharedTokens';
import { editFields } from '../../../../domain/commands/editCommands';
import { shareRegisterToken } from '../../application/ShareRegisterUseCase';

let phone, services, actions, project;

beforeEach(async () => {
  phone = testPhone();
  phone.time = new Date(2027, 2, 10, 9);
  services = phone.launch();
  actions = formActions(services);
  project = await actions.addProject();
});

const parseCsvLine = line =>
  [...line.matchAll(/(?:^|,)(?:"((?:[^"]|"")*)"|([^,]*))/g)].map(
    ([, quoted, bare]) => quoted?.replaceAll('""', '"') ?? bare,
  );

/** Shares the register, and parses the shared bytes into one object per row. */
async function readRegister() {
  await services(shareRegisterToken).execute(project.id, '.');
  const text = new TextDecoder().decode(phone.shared[0].bytes);
  const [columns, ...rows] = text.trim().split('\r\n').map(parseCsvLine);
  return rows.map(cells => Object.fromEntries(cells.map((cell, index) => [columns[index], cell])));
}

test("lists only this project's forms, oldest first", async () => {
  await actions.start('workOrder', {}, project.id);
  await actions.start('workOrder');
  await actions.start('rfi', {}, project.id);
  expect(await readRegister()).toMatchObject([{ Number: 'WO-0001' }, { Number: 'RFI-0001' }]);
});

test('the file starts with the UTF-8 byte order mark', async () => {
  await readRegister();
  expect([...phone.shared[0].bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('keeps a long accented title whole', async () => {
  const jobDesc = 'Réparer la gaine de 23⅝", Łódź. '.repeat(10).trim();
  await actions.start('workOrder', { jobDesc }, project.id);
  expect(await readRegister()).toMatchObject([{ Title: jobDesc }]);
});

test("gives an invoice's amounts as numbers", async () => {
  const data = {
    kind: 'invoice',
    items: [{ desc: 'Fan', qty: 2, unit: 'ea', rate: 600 }],
    discount: 200,
    taxPct: 5,
    secondTax: { name: 'PST', pct: 7, onLabour: false },
  };
  await actions.start('workOrder', data, project.id);
  expect(await readRegister()).toMatchObject([
    {
      Type: 'Invoice',
      Currency: '$',
      Subtotal: '1200.00',
      Discount: '200.00',
      Tax: '50.00',
      'Second tax': '70.00',
      Total: '1120.00',
    },
  ]);
});

test('records who signed a sent form and who received it', async () => {
  const form = await actions.start('workOrder', {}, project.id);
  await actions.edit(form.id, {}, { to: project.contacts[0] });
  await actions.sign(form.id, 'Omar Haddad');
  await actions.send(form.id);
  expect(await readRegister()).toMatchObject([
    {
      Status: 'Sent',
      'Signed by': 'Omar Haddad',
      'Sent on': '2027-03-10',
      'Sent to': 'dana@client.example',
    },
  ]);
});

test.each([
  ['Open', { neededBy: '2027-03-10' }],
  ['Overdue', { neededBy: '2027-03-09' }],
  ['Answered', { neededBy: '2027-03-09', answer: 'Approved' }],
])('marks a sent RFI as %s', async (expected, data) => {
  await actions.send((await actions.start('rfi', data, project.id)).id);
  expect(await readRegister()).toMatchObject([{ 'Follow-up': expected }]);
});

test('still lists a form whose record is corrupt', async () => {
  const form = await actions.start('workOrder', {}, project.id);
  phone.values.set(`form/${form.id}`, '{');
  expect(await readRegister()).toMatchObject([
    { Number: 'WO-0001', Details: 'This form could not be read on the device.' },
  ]);
});

test('a void invoice is listed with no amounts', async () => {
  const items = [{ desc: 'Fan', qty: 2, unit: 'ea', rate: 600 }];
  await actions.setVoid(
    (await actions.start('workOrder', { kind: 'invoice', items }, project.id)).id,
  );
  expect(await readRegister()).toMatchObject([{ Status: 'Void', Subtotal: '', Total: '' }]);
});

test('includes an edit that is not saved yet', async () => {
  const { id } = await actions.start('rfi', {}, project.id);
  await services(formSessionsToken).runInSession(id, session =>
    session.applyCommand(editFields({ 'data.subject': 'Beam clash' })),
  );
  expect(await readRegister()).toMatchObject([{ Title: 'Beam clash' }]);
});
