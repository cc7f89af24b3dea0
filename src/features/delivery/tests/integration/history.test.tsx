import { screen, waitFor } from '@testing-library/react-native';
import { createBackup, restoreBackup } from '../../../../../test/backupActions';
import { launchTestApp, renderPdfText } from '../../../../../test/launchTestApp';
import { renderApp } from '../../../../../test/renderApp';

let phone, services, actions, formId;

beforeEach(async () => {
  ({ phone, services, actions } = launchTestApp());
  const project = await actions.addProject();
  formId = (await actions.start('workOrder', { jobDesc: 'Three hours' }, project.id)).id;
  await actions.edit(formId, {}, { to: project.contacts[0] });
  await actions.sign(formId);
});

async function sendRevision(jobDesc) {
  await actions.edit(formId, { jobDesc });
  await actions.sign(formId);
  return actions.send(formId);
}

/** Restores the signed form over a later edit, and returns the resulting version entry. */
async function createSupersededVersion() {
  const zip = await createBackup(phone, services);
  await actions.edit(formId, { jobDesc: 'Eight hours' });
  await restoreBackup(phone, services, zip);
  return (await services('core').formStore.get(formId)).otherVersions[0];
}

async function selectMenuItem(label) {
  const app = renderApp(phone);
  await app.user.press(await screen.findByTestId('form-row'));
  await app.tap('More');
  await app.tap(label);
  return app;
}

describe('a form edited after sending', () => {
  beforeEach(async () => {
    await actions.send(formId);
    await sendRevision('Eight hours');
  });

  test('has "Rev 1" in the PDF', async () => {
    expect(await renderPdfText(phone, formId)).toContain('WO-0001 Rev 1');
  });

  test('has "Rev 1" in the file name and body, but not in the subject', () => {
    expect(phone.mailed[1]).toMatchObject({
      attachmentName: 'WO-0001 Rev 1.pdf',
      body: expect.stringContaining('Number: WO-0001 Rev 1'),
      subject: 'Work Order WO-0001 – Harbour View',
    });
  });

  test('keeps its revision when it is sent again unedited', async () => {
    expect((await actions.send(formId)).revision).toBe(1);
  });

  test('becomes "Rev 2" after another edit', async () => {
    await sendRevision('Nine hours');
    expect(phone.mailed[2].attachmentName).toBe('WO-0001 Rev 2.pdf');
  });

  test('lists each sent copy with its time and recipients, newest first', async () => {
    await selectMenuItem('History');
    const [newest, oldest] = await screen.findAllByRole('button', { name: /^WO-0001/ });
    expect(newest).toHaveTextContent(/^WO-0001 Rev 1/);
    expect(oldest).toHaveTextContent(/Mar 2027, \d\d:\d\d UTC\S+\sTo dana@client\.example$/);
  });

  test('shares the exact PDF that was first sent', async () => {
    const { tap } = await selectMenuItem('History');
    await tap('WO-0001');
    await screen.findByText('1 page');
    await tap('Share');
    await waitFor(() =>
      expect(phone.shared).toMatchObject([{ name: 'WO-0001.pdf', bytes: phone.mailed[0].bytes }]),
    );
  });

  test('warns on delete that its sent copies are deleted too', async () => {
    await selectMenuItem('Delete');
    expect(await screen.findByText(/2 signed or sent copies in its History/)).toBeOnTheScreen();
  });
});

test('an unsent form has an empty history', async () => {
  await selectMenuItem('History');
  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
});

test('a sent copy whose file is missing says so', async () => {
  const [copy] = (await actions.send(formId)).sentCopies;
  await phone.files.remove(copy.pdfUri);
  await expect(services('delivery').history.openEntry(formId, copy.id)).rejects.toThrow('missing');
});

test('a superseded version prints its own content and signature', async () => {
  const { signatures } = await services('core').formStore.get(formId);
  const version = await createSupersededVersion();

  await services('delivery').history.openEntry(formId, version.id);

  const { labels, images } = phone.painted.at(-1);
  expect(labels.map(({ text }) => text)).toContain('Three hours');
  expect(images.map(({ path }) => path)).toEqual([signatures[0].imageUri]);
});

test('a superseded version is shared under a dated file name', async () => {
  const version = await createSupersededVersion();
  await services('delivery').history.shareEntry(formId, version.id);
  expect(phone.shared[0].name).toMatch(/^WO-0001 as of 2027-03-1\d\.pdf$/);
});

test('a superseded version opens after its project is deleted', async () => {
  const version = await createSupersededVersion();
  const { projectId } = await services('core').formStore.get(formId);
  await services('forms').move.execute(formId, (await actions.addProject({ name: 'Depot' })).id);
  await services('projects').remove.execute(projectId);

  expect((await services('delivery').history.openEntry(formId, version.id)).pageCount).toBe(1);
});

test('deleting a draft warns about its signed superseded version', async () => {
  await createSupersededVersion();
  await selectMenuItem('Delete');
  expect(await screen.findByText(/1 signed or sent copy in its History/)).toBeOnTheScreen();
});
