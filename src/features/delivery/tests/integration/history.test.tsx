import { screen, waitFor } from '@testing-library/react-native';
import { coreToken } from '../../../../../dev/coreToken';
import { launchTestApp, renderPdfText } from '../../../../../test/launchTestApp';
import { completeSceneLayout, pressFormRow, renderApp } from '../../../../../test/renderApp';
import { moveFormToken } from '../../../forms/application/MoveFormUseCase';
import { removeProjectToken } from '../../../projects/application/RemoveProjectUseCase';
import { formHistoryToken } from '../../application/FormHistoryUseCase';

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

/** Edits the signed form, and returns the resulting version entry. */
async function createSupersededVersion() {
  return (await actions.edit(formId, { jobDesc: 'Eight hours' })).versions[0];
}

async function selectMenuItem(label) {
  const app = renderApp(phone);
  await pressFormRow(await screen.findByTestId('form-row'));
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
    expect(oldest).toHaveTextContent(/2027, \d+:\d\d [ap]\.m\. UTC\S+\sTo dana@client\.example$/);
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
    expect(await screen.findByText(/Delete removes it with .* History/)).toBeOnTheScreen();
  });
});

test('an unsent form has an empty history', async () => {
  await selectMenuItem('History');
  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
});

test('a sent copy whose file is missing says so', async () => {
  const [copy] = (await actions.send(formId)).sentCopies;
  await phone.files.remove(copy.pdfUri);
  await expect(services(formHistoryToken).openEntry(formId, copy.id)).rejects.toThrow('missing');
});

test('a superseded version prints its own content and signature', async () => {
  const { signatures } = await services(coreToken).formStore.get(formId);
  const version = await createSupersededVersion();

  await services(formHistoryToken).openEntry(formId, version.id);

  const { labels, images } = phone.painted.at(-1);
  expect(labels.map(({ text }) => text)).toContain('Three hours');
  expect(images.map(({ path }) => path)).toEqual([signatures[0].imageUri]);
});

test('a superseded version opens after its project is deleted', async () => {
  const version = await createSupersededVersion();
  const { projectId } = await services(coreToken).formStore.get(formId);
  await services(moveFormToken).execute(formId, (await actions.addProject({ name: 'Depot' })).id);
  await services(removeProjectToken).execute(projectId);

  expect((await services(formHistoryToken).openEntry(formId, version.id)).pageCount).toBe(1);
});

test('deleting a draft warns about its signed superseded version', async () => {
  await createSupersededVersion();
  await selectMenuItem('Delete');
  expect(await screen.findByText(/Delete removes it with .* History/)).toBeOnTheScreen();
});

test('"Restore this version" returns to the editor with the signed content', async () => {
  await createSupersededVersion();
  const { tap } = await selectMenuItem('History');
  await tap('Before an edit');
  await completeSceneLayout();
  await tap('Restore this version');
  await tap('Restore');
  expect(await screen.findByLabelText('Signature of Dana Whitfield')).toBeOnTheScreen();
  expect(screen.getByLabelText('Job description')).toHaveDisplayValue('Three hours');
});

test('a withdrawn share is listed under "Not sent"', async () => {
  await actions.share(formId);
  await actions.resolveCopy(formId, 'withdrawn');
  await selectMenuItem('History');
  expect(await screen.findByRole('heading', { name: 'Not sent' })).toBeOnTheScreen();
});
