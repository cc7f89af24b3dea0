import { coreToken } from '../../../../../dev/coreToken';
import { launchTestApp, renderPdfPages, renderPdfText } from '../../../../../test/launchTestApp';
import { jpegBytes } from '../../../../../test/standIns/scenePainter';
import { moveFormToken } from '../../application/MoveFormUseCase';

const createLabour = hours => ({ labour: [{ desc: 'Service', hours, rate: 40 }] });

let phone, services, actions, form;

beforeEach(async () => {
  ({ phone, services, actions } = launchTestApp());
  form = await actions.start('workOrder', createLabour(3));
});

async function saveCompany(name, addressLine, logoUri) {
  await phone.files.writeBytes(logoUri, jpegBytes(100, 100));
  await actions.saveCompany({ name, addressLines: [addressLine], logoUri });
}

describe('a signed form', () => {
  beforeEach(async () => {
    form = await actions.sign(form.id);
  });

  test('has the status signed', () => {
    expect(form.status).toBe('signed');
  });

  test('returns to draft without signatures when edited', async () => {
    expect(await actions.edit(form.id, createLabour(8))).toMatchObject({
      status: 'draft',
      signatures: [],
    });
  });

  test('keeps its signature file for History when edited', async () => {
    await actions.edit(form.id, createLabour(8));
    expect(await phone.files.exists(form.signatures[0].imageUri)).toBe(true);
  });

  test('is unchanged by a late autosave of the signed content', async () => {
    expect(await actions.edit(form.id, createLabour(3))).toEqual(form);
  });

  test('stays signed when its recipients change', async () => {
    const { contacts } = await services(coreToken).projectStore.get(form.projectId);
    const updated = await actions.edit(form.id, {}, { to: contacts[0], copyTo: [contacts[1].id] });
    expect(updated).toMatchObject({ status: 'signed', signatures: form.signatures });
  });

  test('prints the same pages after moving to another project', async () => {
    const expectedPages = await renderPdfPages(phone, form.id);
    const project = await actions.addProject({ name: 'Mill Road' });
    await services(moveFormToken).execute(form.id, project.id);
    expect(await renderPdfPages(phone, form.id)).toEqual(expectedPages);
  });

  test('uses the first company that is set if it had none', async () => {
    await saveCompany('Northline', '1 First Street', 'images/first.png');
    await saveCompany('Southline', '2 Second Street', 'images/second.png');
    expect(await renderPdfText(phone, form.id)).toContain('Northline 1 First Street');
  });
});

describe('a sent form', () => {
  beforeEach(async () => {
    await saveCompany('Northline', '1 First Street', 'images/first.png');
    await actions.sign(form.id);
    form = await actions.send(form.id);
  });

  test('builds an identical PDF after the company address and logo change', async () => {
    await saveCompany('Northline', '2 Second Street', 'images/second.png');
    await launchTestApp(phone).actions.send(form.id);
    expect(phone.mailed[1].bytes).toEqual(phone.mailed[0].bytes);
  });

  test('prints the current company once it is a draft again', async () => {
    await saveCompany('Northline', '2 Second Street', 'images/second.png');
    await actions.edit(form.id, createLabour(8));
    expect(await renderPdfText(phone, form.id)).toContain('2 Second Street');
  });

  test('keeps its revision when sent again', async () => {
    expect(await actions.send(form.id)).toMatchObject({ status: 'sent', revision: 0 });
  });

  test('gains one revision however many edits follow', async () => {
    await actions.edit(form.id, createLabour(8));
    expect((await actions.edit(form.id, createLabour(9))).revision).toBe(1);
  });

  test('returns to signed when its signature is replaced', async () => {
    expect((await actions.sign(form.id, 'Omar Haddad')).status).toBe('signed');
  });
});

test('a form with no required signature goes from draft to sent', async () => {
  const transmittal = await actions.start('transmittal');
  expect((await actions.send(transmittal.id)).status).toBe('sent');
});
