import { coreToken } from '../../../../../dev/coreToken';
import { createBillingActions } from '../../../../../test/billingActions';
import { formActions } from '../../../../../test/formActions';
import { renderPdfText } from '../../../../../test/launchTestApp';
import { testPhone } from '../../../../../test/standIns/testPhone';
import { saveProjectToken } from '../../../projects/application/SaveProjectUseCase';
import { copyFormToken } from '../../application/CopyFormUseCase';
import { moveFormToken } from '../../application/MoveFormUseCase';

const items = [{ desc: 'Filter rack', qty: 2, unit: 'ea', rate: 50 }];

let phone, services, actions, copy, project, quote;

beforeEach(async () => {
  phone = testPhone();
  services = phone.launch();
  actions = formActions(services);
  copy = {
    duplicateForm: formId => services(copyFormToken).duplicateForm(formId),
    createInvoice: formId =>
      createBillingActions(services).startInvoice([formId], { offerOwnSeries: async () => false }),
  };
  project = await actions.addProject();
  const draft = await actions.start('workOrder', { kind: 'quote', items, taxPct: 5 }, project.id);
  await actions.edit(draft.id, {}, { to: project.contacts[0], from: 'Sam Okafor' });
  await actions.sign(draft.id);
  quote = await actions.send(draft.id);
  phone.time = new Date(2027, 2, 15, 9);
});

describe.each(['duplicateForm', 'createInvoice'])('%s', method => {
  test('creates a draft with the next number and the current date', async () => {
    expect(await copy[method](quote.id)).toMatchObject({
      number: 'WO-0002',
      date: '2027-03-15',
      status: 'draft',
    });
  });

  test('copies no signature or sent copy', async () => {
    expect(await copy[method](quote.id)).toMatchObject({
      signatures: [],
      sentCopies: [],
      frozen: null,
    });
  });

  test('keeps the lines', async () => {
    expect((await copy[method](quote.id)).data.items).toEqual(items);
  });

  test('leaves the content, signature and status of the source unchanged', async () => {
    const { data, signatures, status, revision } = quote;
    await copy[method](quote.id);
    expect(await services(coreToken).formStore.get(quote.id)).toMatchObject({
      data,
      signatures,
      status,
      revision,
    });
  });

  test('drops a To from the project that the source was moved out of', async () => {
    const otherProject = await actions.addProject({ name: 'Mill Street' });
    await services(moveFormToken).execute(quote.id, otherProject.id);
    expect(await copy[method](quote.id)).toMatchObject({ projectId: otherProject.id, to: null });
  });

  test('keeps From when Settings has no name', async () => {
    expect((await copy[method](quote.id)).from).toBe('Sam Okafor');
  });

  test('takes From from Settings when it has a name', async () => {
    await actions.saveCompany({ yourName: 'Lee Tran' });
    expect((await copy[method](quote.id)).from).toBe('Lee Tran');
  });
});

test('an invoice cites the kind, number and revision of its source', async () => {
  await actions.edit(quote.id, { discount: 10 });
  expect((await copy.createInvoice(quote.id)).data).toMatchObject({
    kind: 'invoice',
    sources: [{ kind: 'quote', number: 'WO-0001 Rev 1' }],
  });
});

test('an invoice cannot be created from an invoice', async () => {
  const invoice = await copy.createInvoice(quote.id);
  await expect(copy.createInvoice(invoice.id)).rejects.toThrow('already an invoice');
});

test('a duplicated invoice does not cite the original quote', async () => {
  const invoice = await copy.createInvoice(quote.id);
  expect((await copy.duplicateForm(invoice.id)).data).toMatchObject({
    kind: 'invoice',
    sources: [],
  });
});

test('an invoice keeps its source’s To, as the project lists them now', async () => {
  const renamed = { ...project.contacts[0], name: 'Dana Moreau' };
  await services(saveProjectToken).change(project.id, { contacts: [renamed] });
  expect((await copy.createInvoice(quote.id)).to).toEqual(renamed);
});

test('a duplicate starts with no recipients', async () => {
  await actions.edit(quote.id, {}, { copyTo: [project.contacts[1].id] });
  expect(await copy.duplicateForm(quote.id)).toMatchObject({ to: null, copyTo: [] });
});

test('a duplicate of a void form is not void', async () => {
  await actions.setVoid(quote.id);
  expect((await copy.duplicateForm(quote.id)).voidedOn).toBeNull();
});

describe('after the taxes and currency change in Settings', () => {
  const secondTax = { name: 'PST', pct: 7, onLabour: false };

  beforeEach(() =>
    actions.saveCompany({
      currency: '€',
      defaultTaxPct: 13,
      secondTax: { ...secondTax, taxId: '' },
    }),
  );

  test('a duplicate takes the current ones', async () => {
    expect(await copy.duplicateForm(quote.id)).toMatchObject({
      currency: '€',
      data: { taxPct: 13, secondTax },
    });
  });

  test('an invoice prints the total and currency of its quote', async () => {
    const invoice = await copy.createInvoice(quote.id);
    expect(await renderPdfText(phone, invoice.id)).toContain('Total $105.00');
  });
});
