import { screen } from '@testing-library/react-native';
import { coreToken } from '../../../../../dev/coreToken';
import { formActions } from '../../../../../test/formActions';
import { renderApp } from '../../../../../test/renderApp';
import { testPhone } from '../../../../../test/standIns/testPhone';
import { saveSettingsToken } from '../../application/SaveSettingsUseCase';

const provincialTax = { name: 'PST', pct: 7, onLabour: false, taxId: 'PST-1001' };

let phone;

beforeEach(() => {
  phone = testPhone();
});

const launchActions = () => formActions(phone.launch());
const readCompany = () => phone.launch()(coreToken).companyStore.get();
const saveCompany = change => phone.launch()(saveSettingsToken).saveCompany(change);

async function openSettingsPage(pageName) {
  const app = renderApp(phone);
  await app.tap('Settings', 'tab');
  await app.tap(pageName);
  return {
    ...app,
    /** Leaves the page by `buttonName`, then closes the app. */
    async leavePage(buttonName = 'Save') {
      await app.tap(buttonName);
      await screen.findByRole('button', { name: pageName });
      screen.unmount();
    },
  };
}

describe('Company', () => {
  test('saves the letterhead', async () => {
    const { fill, leavePage } = await openSettingsPage('Company');
    await fill('Company name', ' Northline Mechanical ');
    await fill('Address', '1840 Foundry Road\r\n\nBurnaby, BC');
    await fill('Phone', '604-555-0142');
    await fill('Company e-mail', 'office@northline.example');
    await fill('Tax ID', '123 RT0001');
    await leavePage();
    expect(await readCompany()).toMatchObject({
      name: 'Northline Mechanical',
      addressLines: ['1840 Foundry Road', 'Burnaby, BC'],
      phone: '604-555-0142',
      email: 'office@northline.example',
      taxId: '123 RT0001',
    });
  });

  test('"Your name" fills From on a new form', async () => {
    const { fill, leavePage } = await openSettingsPage('Company');
    await fill('Your name', 'Sam Okafor');
    await leavePage();
    expect((await launchActions().start('workOrder')).from).toBe('Sam Okafor');
  });
});

describe('Tax and currency', () => {
  test('saves two named taxes with their registration numbers', async () => {
    const { tap, fill, leavePage } = await openSettingsPage('Tax and currency');
    await fill('Tax name', 'GST');
    await fill('Default tax %', '5%');
    await fill('Tax registration number', '123 RT0001');
    await tap('Add a second tax');
    await fill('Second tax name', 'PST');
    await fill('Second tax %', '7');
    await fill('Second tax registration number', 'PST-1001');
    await tap('Second tax applies to labour', 'checkbox');
    await leavePage();
    expect(await readCompany()).toMatchObject({
      taxName: 'GST',
      defaultTaxPct: 5,
      taxId: '123 RT0001',
      secondTax: provincialTax,
    });
  });

  test('a second tax needs a name', async () => {
    const { tap } = await openSettingsPage('Tax and currency');
    await tap('Add a second tax');
    await tap('Save');
    expect(await screen.findByText('Name this tax, such as PST')).toBeOnTheScreen();
  });

  test.each(['Save', 'Back'])('removing the second tax is saved by %s', async buttonName => {
    await saveCompany({ secondTax: provincialTax });
    const { tap, leavePage } = await openSettingsPage('Tax and currency');
    await tap('Remove second tax');
    await leavePage(buttonName);
    expect((await readCompany()).secondTax).toBeNull();
  });

  test('a new rate applies only to new forms', async () => {
    await saveCompany({ defaultTaxPct: 5 });
    const earlierForm = await launchActions().start('workOrder');
    await saveCompany({ defaultTaxPct: 6, secondTax: provincialTax });
    const actions = launchActions();
    expect((await actions.edit(earlierForm.id, { po: '7' })).data).toMatchObject({
      taxPct: 5,
      secondTax: null,
    });
    expect((await actions.start('workOrder')).data).toMatchObject({
      taxPct: 6,
      secondTax: { pct: 7 },
    });
  });
});

describe('Form numbers', () => {
  test('the next form takes the new prefix and the raised number', async () => {
    const { fill, leavePage } = await openSettingsPage('Form numbers');
    await fill('Work Order prefix', 'SVC-');
    await fill('Work Order next number', '1501');
    await leavePage();
    expect((await launchActions().start('workOrder')).number).toBe('SVC-1501');
  });

  test('a mistyped next number can be lowered until a form takes it', async () => {
    await phone
      .launch()(saveSettingsToken)
      .saveNumbering({ workOrder: { prefix: 'WO-', next: 45160 } });
    const { fill, leavePage } = await openSettingsPage('Form numbers');
    await fill('Work Order next number', '4516');
    await leavePage();
    expect((await launchActions().start('workOrder')).number).toBe('WO-4516');
  });

  test.each([
    ['Work Order next number', '1', 'Cannot go below 2'],
    ['Work Order next number', '', 'Cannot go below 2'],
    ['Work Order next number', '2.5', 'Enter a whole number'],
    ['Work Order prefix', 'rfi-', 'Another form type uses this prefix'],
  ])('%s rejects "%s"', async (label, text, expectedMessage) => {
    await launchActions().start('workOrder');
    const { tap, fill } = await openSettingsPage('Form numbers');
    await fill(label, text);
    await tap('Save');
    expect((await screen.findAllByText(expectedMessage))[0]).toBeOnTheScreen();
  });
});

describe('PDF and e-mail', () => {
  async function sendUnsigned(kind) {
    const actions = launchActions();
    return actions.send((await actions.start('workOrder', { kind })).id);
  }

  async function sendRfi() {
    const actions = launchActions();
    const project = await actions.addProject();
    const { id } = await actions.start('rfi', {}, project.id);
    await actions.edit(id, {}, { to: project.contacts[0], copyTo: [project.contacts[1].id] });
    await actions.send(id);
    return phone.mailed[0];
  }

  test('saves the paper size', async () => {
    const { tap, leavePage } = await openSettingsPage('PDF and e-mail');
    await tap('A4', 'radio');
    await leavePage();
    expect((await readCompany()).paper).toBe('a4');
  });

  test('the office copy is added to the recipients', async () => {
    const { fill, leavePage } = await openSettingsPage('PDF and e-mail');
    await fill('Office copy', 'office@northline.example ');
    await leavePage();
    expect((await sendRfi()).to).toEqual([
      'dana@client.example',
      'omar@consult.example',
      'office@northline.example',
    ]);
  });

  test('an office address that is already a recipient is not repeated', async () => {
    await saveCompany({ officeEmail: 'DANA@client.example' });
    expect((await sendRfi()).to).toEqual(['dana@client.example', 'omar@consult.example']);
  });

  test.each(['quote', 'invoice'])('an unsigned %s is blocked by default', async kind => {
    await sendUnsigned(kind);
    expect(phone.mailed).toEqual([]);
  });

  test.each(['quote', 'invoice'])('an unsigned %s is sent once the setting is off', async kind => {
    const { tap, leavePage } = await openSettingsPage('PDF and e-mail');
    await tap('Quotes and invoices need a signature', 'checkbox');
    await leavePage();
    expect((await sendUnsigned(kind)).status).toBe('sent');
  });

  test('a work order needs its signature even with the setting off', async () => {
    await saveCompany({ pricesNeedSignature: false });
    await sendUnsigned('workOrder');
    expect(phone.mailed).toEqual([]);
  });
});
