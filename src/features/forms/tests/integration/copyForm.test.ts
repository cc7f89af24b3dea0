import { formActions } from '../../../../../test/formActions';
import { testPhone } from '../../../../../test/standIns/testPhone';

const items = [{ desc: 'Filter rack', qty: 2, unit: 'ea', rate: 50 }];

let phone, services, actions, copy, project, quote;

beforeEach(async () => {
  phone = testPhone();
  services = phone.launch();
  actions = formActions(services);
  copy = services('forms').copy;
  project = await actions.addProject();
  const draft = await actions.start('workOrder', { kind: 'quote', items, taxPct: 5 }, project.id);
  await actions.edit(draft.id, {}, { to: project.contacts[0], from: 'Sam Okafor' });
  await actions.sign(draft.id);
  quote = await actions.send(draft.id);
  phone.time = new Date(2027, 2, 15, 9);
});

describe.each(['duplicate', 'followOn'])('%s', method => {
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

  test('keeps the lines and tax rate after the default rate changes', async () => {
    await services('settings').company({ defaultTaxPct: 13 });
    expect((await copy[method](quote.id)).data).toMatchObject({ items, taxPct: 5 });
  });

  test('leaves the source unchanged', async () => {
    await copy[method](quote.id);
    expect(await services('core').formStore.get(quote.id)).toEqual(quote);
  });

  test('addresses the contact as the project lists them now', async () => {
    const renamed = { ...project.contacts[0], name: 'Dana Moreau' };
    await services('projects').save.change(project.id, { contacts: [renamed] });
    expect((await copy[method](quote.id)).to).toEqual(renamed);
  });

  test('drops a To from the project that the source was moved out of', async () => {
    const otherProject = await actions.addProject({ name: 'Mill Street' });
    await services('forms').move.execute(quote.id, otherProject.id);
    expect(await copy[method](quote.id)).toMatchObject({ projectId: otherProject.id, to: null });
  });

  test('keeps From when Settings has no name', async () => {
    expect((await copy[method](quote.id)).from).toBe('Sam Okafor');
  });

  test('takes From from Settings when it has a name', async () => {
    await services('settings').company({ yourName: 'Lee Tran' });
    expect((await copy[method](quote.id)).from).toBe('Lee Tran');
  });
});

test('an invoice cites the kind, number and revision of its source', async () => {
  await actions.edit(quote.id, { discount: 10 });
  expect((await copy.followOn(quote.id)).data).toMatchObject({
    kind: 'invoice',
    source: 'Quote WO-0001 Rev 1',
  });
});

test('an invoice cannot be created from an invoice', async () => {
  const invoice = await copy.followOn(quote.id);
  await expect(copy.followOn(invoice.id)).rejects.toThrow('No other form can be made');
});

test('a duplicated invoice does not cite the original quote', async () => {
  const invoice = await copy.followOn(quote.id);
  expect((await copy.duplicate(invoice.id)).data).toMatchObject({ kind: 'invoice', source: '' });
});
