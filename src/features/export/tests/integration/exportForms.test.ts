import { unzipSync } from 'fflate';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { injectWriteFault } from '../../../../../test/standIns/faultInjector';
import { testPhone } from '../../../../../test/standIns/testPhone';
import { CancelledError } from '../../../../domain/errors';
import { listCopies } from '../../../../domain/services/revisions';
import { exportFormsToken } from '../../application/ExportFormsUseCase';

let phone, core, services, actions, project;

beforeEach(async () => {
  ({ phone, core, services, actions } = launchTestApp());
  phone.time = new Date(2027, 2, 10, 9);
  project = await actions.addProject();
});

const startRfi = (data = {}, projectId = project.id) =>
  actions.start('rfi', { subject: 'Beam clash', ...data }, projectId);
const readForm = ({ id }) => core.formStore.get(id);
const readBytes = async path => Buffer.from(await phone.files.readBytes(path));
const pdfName = '2027-03-10 RFI-0001 Harbour View.pdf';

/** Exports every form. Returns the zip's files by name, or `undefined` if nothing was shared. */
async function exportAll(prompts = {}) {
  const isShared = await services(exportFormsToken).execute(await core.formStore.allRows(), {
    showProgress: () => {},
    confirmProblems: async () => true,
    ...prompts,
  });
  const entries = isShared && Object.entries(unzipSync(phone.shared.at(-1).bytes));
  return entries
    ? Object.fromEntries(entries.map(([name, bytes]) => [name, Buffer.from(bytes)]))
    : undefined;
}

async function attachFiles(form, names) {
  const attachments = names.map(name => ({
    path: `attachments/${core.newId()}.pdf`,
    name,
    mimeType: 'application/pdf',
    bytes: 4,
  }));
  for (const { path, name } of attachments) {
    await phone.files.writeText(path, name);
  }
  return actions.edit(form.id, {}, { attachments });
}

describe('the zip', () => {
  test('names each PDF by date, number and project, beside an index', async () => {
    await startRfi();
    await actions.edit((await startRfi()).id, {}, { date: '2027-02-01' });
    expect(Object.keys(await exportAll()).sort()).toEqual([
      '2027-02-01 RFI-0002 Harbour View.pdf',
      pdfName,
      'Index.csv',
    ]);
    expect(phone.shared[0].name).toBe('Records 2027-02-01 2027-03-10 Harbour View.zip');
  });

  test('has an index line that names the form’s file and keeps a formula as text', async () => {
    await startRfi({ subject: '=1+1' });
    const [, line] = String((await exportAll())['Index.csv']).split('\r\n');
    expect(line).toContain(`"RFI-0001","0","RFI",2027-03-10,"Harbour View","'=1+1","Draft"`);
    expect(line).toContain(`"${pdfName}"`);
  });

  test('has only safe names, which differ by more than case', async () => {
    const { id } = await actions.addProject({ name: `../A/B: "C"\n${'é'.repeat(200)}` });
    const form = await attachFiles(await startRfi({}, id), ['Plan.pdf', 'plan.PDF', '../../x']);
    await core.formStore.put([{ ...form, id: 'same-number', attachments: [] }]);
    const names = Object.keys(await exportAll());
    expect(new Set(names.map(name => name.toLowerCase())).size).toBe(6);
    expect(
      names.filter(name => /[\\/:"\n]|^\./.test(name) || Buffer.byteLength(name) > 255),
    ).toEqual([]);
  });

  test('holds each attachment', async () => {
    await attachFiles(await startRfi(), ['Plan.pdf']);
    expect(String((await exportAll())['2027-03-10 RFI-0001 - Plan.pdf'])).toBe('Plan.pdf');
  });
});

describe('a sent form', () => {
  test('contributes its stored copy, even after the company changes', async () => {
    await actions.send((await startRfi()).id);
    await actions.saveCompany({ name: 'New name' });
    expect((await exportAll())[pdfName]).toEqual(Buffer.from(phone.mailed[0].bytes));
  });

  test('is not changed', async () => {
    const form = await actions.send((await startRfi()).id);
    await exportAll();
    expect(await readForm(form)).toEqual(form);
  });

  test('that was voided since gives a VOID PDF, and the copy that was sent', async () => {
    const form = await actions.send((await startRfi()).id);
    await actions.setVoid(form.id);
    const files = await exportAll();
    expect(files['2027-03-10 RFI-0001 (as sent) Harbour View.pdf']).toEqual(
      Buffer.from(phone.mailed[0].bytes),
    );
    expect(
      phone.painted
        .at(-1)
        .labels.map(label => label.text)
        .join(),
    ).toContain('VOID');
    expect(files[pdfName]).toEqual(await readBytes((await readForm(form)).sentCopies[1].pdfUri));
  });
});

describe('a form that was never sent', () => {
  test('has the exported PDF in History, byte for byte', async () => {
    const form = await startRfi();
    const files = await exportAll();
    const [copy] = listCopies(await readForm(form), 'enclosed');
    expect(await readBytes(copy.pdfUri)).toEqual(files[pdfName]);
  });

  test('stays a draft, with no copy to confirm and no answer awaited', async () => {
    const form = await startRfi();
    await exportAll();
    const [row] = await core.formStore.allRows();
    expect([row.status, row.followUp]).toEqual(['draft', undefined]);
    expect(listCopies(await readForm(form), 'pending', 'confirmed')).toEqual([]);
  });

  test('is not changed by a second export', async () => {
    const form = await startRfi();
    await exportAll();
    const exportedForm = await readForm(form);
    await exportAll();
    expect(await readForm(form)).toEqual(exportedForm);
  });

  test('is e-mailed later as the same PDF', async () => {
    const form = await actions.edit((await startRfi()).id, {}, { to: project.contacts[0] });
    const files = await exportAll();
    expect((await actions.send(form.id)).status).toBe('sent');
    expect(Buffer.from(phone.mailed[0].bytes)).toEqual(files[pdfName]);
  });

  test('takes the next revision once it is edited', async () => {
    const form = await startRfi();
    await exportAll();
    await actions.edit(form.id, { subject: 'Pipe clash' });
    expect(Object.keys(await exportAll())).toContain('2027-03-10 RFI-0001 Rev 1 Harbour View.pdf');
  });

  test('keeps the exported revision taken when an earlier share is answered "Not sent"', async () => {
    const form = await actions.share((await startRfi()).id);
    await exportAll();
    await actions.resolveCopy(form.id, 'withdrawn');
    expect((await actions.edit(form.id, { subject: 'Pipe clash' })).revision).toBe(1);
  });
});

describe('nothing is recorded', () => {
  test.each([0, 0.5, 1])('after Cancel at progress %d', async cancelFraction => {
    const forms = [await startRfi(), await startRfi()];
    const controller = new AbortController();
    const showProgress = fraction => fraction >= cancelFraction && controller.abort();
    await expect(exportAll({ signal: controller.signal, showProgress })).rejects.toThrow(
      CancelledError,
    );
    expect(phone.shared).toEqual([]);
    expect(await Promise.all(forms.map(readForm))).toEqual(forms);
    expect([...phone.stored.keys()].filter(path => !path.startsWith('tmp/forms/'))).toEqual([]);
  });

  test('after the share sheet is dismissed', async () => {
    const form = await startRfi();
    jest.spyOn(phone.ports.shareSheet, 'share').mockResolvedValue('dismissed');
    await exportAll();
    expect((await readForm(form)).sentCopies).toEqual([]);
    expect(await phone.files.list('sent')).toEqual([]);
  });
});

describe.each([
  [
    'a red field',
    form => actions.edit(form.id, { discount: { typed: 'x', problem: 'notNumber', held: null } }),
    'A field is marked in red',
  ],
  [
    'a damaged record',
    form => phone.values.set(`form/${form.id}`, '{'),
    'The stored form is damaged',
  ],
  [
    'a missing attachment',
    async form => phone.files.remove((await attachFiles(form, ['Plan.pdf'])).attachments[0].path),
    'Plan.pdf',
  ],
])('a form with %s', (_fault, breakForm, expectedText) => {
  beforeEach(async () => {
    await startRfi();
    await breakForm(await actions.start('workOrder', {}, project.id));
  });

  test('is named before anything is shared', async () => {
    const confirmProblems = jest.fn(async () => false);
    await exportAll({ confirmProblems });
    expect(confirmProblems.mock.calls[0][0].map(({ row }) => row.number)).toEqual(['WO-0001']);
    expect(phone.shared).toEqual([]);
  });

  test('is explained in the index, and the rest is exported', async () => {
    const files = await exportAll();
    expect(String(files['Index.csv'])).toMatch(new RegExp(`^"WO-0001".*${expectedText}`, 'm'));
    expect(Object.keys(files)).toContain(pdfName);
  });
});

test('after a power cut at any write, every PDF that was shared is in History', async () => {
  await startRfi();
  await startRfi();
  const { values, stored } = phone;
  let fault;
  for (let writeIndex = 0; writeIndex === 0 || fault.failedWrite; writeIndex++) {
    ({ phone, core, services } = launchTestApp(
      testPhone({ values: new Map(values), stored: new Map(stored) }),
    ));
    fault = injectWriteFault(phone, { writeIndex, isPowerCut: true });
    const files = (await exportAll().catch(() => undefined)) ?? {};
    fault.remove();
    ({ core } = launchTestApp(phone));
    const forms = await Promise.all((await core.formStore.allRows()).map(readForm));
    const keptPdfs = await Promise.all(
      forms.flatMap(form => form.sentCopies).map(copy => readBytes(copy.pdfUri)),
    );
    const sharedPdfs = Object.keys(files)
      .filter(name => name.endsWith('.pdf'))
      .map(name => files[name]);
    expect(sharedPdfs).toHaveLength(phone.shared.length * 2);
    expect(keptPdfs).toEqual(expect.arrayContaining(sharedPdfs));
  }
  expect(phone.shared).toHaveLength(1);
});

test.each([
  ['were never shown', false],
  ['were sent and then hidden', true],
])('a T&M ticket’s prices that %s are in no exported file', async (_history, showPrices) => {
  const items = [{ desc: 'Damper', qty: 1, unit: '', rate: 987.65 }];
  const { id } = await actions.start(
    'workOrder',
    { kind: 'ticket', items, showPrices },
    project.id,
  );
  await actions.sign(id);
  await actions.send(id);
  await actions.edit(id, { showPrices: false });
  const files = await exportAll();
  const pageText = phone.painted
    .at(-1)
    .labels.map(label => label.text)
    .join();

  expect(Object.keys(files)).toHaveLength(2);
  expect(pageText).toContain('Damper');
  expect(pageText + files['Index.csv']).not.toContain('987');
});
