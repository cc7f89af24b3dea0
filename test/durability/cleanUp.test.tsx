import { act, screen } from '@testing-library/react-native';
import { cleanUpDelayMs } from '../../src/app/useMaintenanceTasks';
import { cleanUpFilesToken } from '../../src/application/maintenanceTokens';
import { previewFormToken } from '../../src/features/delivery/application/PreviewFormUseCase';
import { deleteFormToken } from '../../src/features/forms/application/DeleteFormUseCase';
import { confirmRestore, createBackup, inspectBackup } from '../backupActions';
import { renderApp } from '../renderApp';
import { jpegBytes } from '../standIns/scenePainter';
import { readVerifiedState } from './support/invariants';
import { advanceDays, launchApp, storeFormCopies } from './support/launchApp';
import { damageValue, failReadsOfKey, markValueAsNewer } from './support/storageFaults';

const orphanPaths = ['images/orphan.png', 'sent/orphan.pdf', 'versions/orphan.json', 'tmp/a/b.jpg'];

let phone, form;

beforeEach(async () => {
  const app = launchApp();
  phone = app.phone;
  await app.services(cleanUpFilesToken).execute();
  await app.actions.saveCompany({ name: 'Northline Mechanical' });
  const { id } = await app.actions.start('workOrder');
  await app.actions.sign(id);
  form = await app.actions.send(id);
  await Promise.all(orphanPaths.map(path => phone.files.writeText(path, 'orphan')));
});

const listRemainingOrphans = () => orphanPaths.filter(path => phone.stored.has(path));

function launchNextDay() {
  advanceDays(phone, 1);
  return launchApp(phone);
}

async function runDailyCleanUps(dayCount) {
  for (let day = 0; day < dayCount; day++) {
    await launchNextDay().services(cleanUpFilesToken).execute();
  }
}

test('the second run leaves only the files that records refer to', async () => {
  await runDailyCleanUps(2);

  expect([...phone.stored.keys()].sort()).toEqual([
    form.signatures[0].imageUri,
    form.sentCopies[0].pdfUri,
  ]);
});

test('two runs in one launch delete nothing', async () => {
  const cleanUpFiles = launchNextDay().services(cleanUpFilesToken);

  await cleanUpFiles.execute();
  advanceDays(phone, 1);
  await cleanUpFiles.execute();

  expect(listRemainingOrphans()).toEqual(orphanPaths);
});

test('a second launch on the same day reads no record', async () => {
  await runDailyCleanUps(1);
  const getMany = jest.spyOn(phone.ports.keyValue, 'getMany');

  await launchApp(phone).services(cleanUpFilesToken).execute();

  expect(getMany.mock.calls).toEqual([[['fileCleanUp']]]);
});

test('a file written in this launch and not yet saved in a record is preserved', async () => {
  await runDailyCleanUps(1);
  const { services } = launchNextDay();
  await phone.files.writeText('images/unsaved.jpg', 'photo');

  await services(cleanUpFilesToken).execute();

  expect(phone.stored.has('images/unsaved.jpg')).toBe(true);
});

test('cached pages and the built PDF are preserved', async () => {
  await runDailyCleanUps(1);
  const { services } = launchNextDay();
  const { pdf } = await services(previewFormToken).execute(form.id);
  phone.painted.length = 0;

  await services(cleanUpFilesToken).execute();

  expect((await services(previewFormToken).execute(form.id)).pdf).toEqual(pdf);
  expect(phone.painted).toEqual([]);
});

test('a candidate that a record has referred to since is preserved', async () => {
  await runDailyCleanUps(1);
  await launchApp(phone).actions.saveCompany({ logoUri: 'images/orphan.png' });

  await runDailyCleanUps(1);

  expect(listRemainingOrphans()).toEqual(['images/orphan.png']);
});

describe('a restore of a form whose files are clean-up candidates', () => {
  let app, stagedBackup;

  beforeEach(async () => {
    const { services, formStore } = launchApp(phone);
    const zipBytes = await createBackup(phone, services);
    await formStore.remove(form.id);
    await runDailyCleanUps(1);
    app = launchNextDay();
    stagedBackup = await inspectBackup(phone, app.services, zipBytes);
  });

  test('is complete when the clean-up runs while the backup is staged', async () => {
    await app.services(cleanUpFilesToken).execute();

    await confirmRestore(app.services, stagedBackup);

    expect((await readVerifiedState(app)).forms).toEqual([form]);
  });

  test('is complete when the clean-up starts just before the record is written', async () => {
    let pendingCleanUp;
    const putForms = app.formStore.put.bind(app.formStore);
    app.formStore.put = async forms => {
      pendingCleanUp = app.services(cleanUpFilesToken).execute();
      await new Promise(resolve => setTimeout(resolve, 0));
      await putForms(forms);
    };

    await confirmRestore(app.services, stagedBackup);
    await pendingCleanUp;

    expect((await readVerifiedState(app)).forms).toEqual([form]);
  });
});

describe('a replaced logo', () => {
  const logoUri = 'images/logo.png';
  let app, signedForm;

  beforeEach(async () => {
    app = launchApp(phone);
    await phone.files.writeBytes(logoUri, jpegBytes(100, 100));
    await app.actions.saveCompany({ logoUri });
    signedForm = await app.actions.sign((await app.actions.start('workOrder')).id);
    await app.actions.saveCompany({ logoUri: null });
  });

  test('is preserved while a signed form prints it', async () => {
    await runDailyCleanUps(2);

    expect(phone.stored.has(logoUri)).toBe(true);
  });

  test('is deleted once no form prints it', async () => {
    await app.services(deleteFormToken).execute(signedForm.id);

    await runDailyCleanUps(2);

    expect(phone.stored.has(logoUri)).toBe(false);
  });
});

test('the files of a quarantined record are preserved', async () => {
  damageValue(phone, `form/${form.id}`);
  await launchApp(phone).formStore.put([{ ...form, signatures: [] }]);

  await runDailyCleanUps(2);

  expect(phone.stored.has(form.signatures[0].imageUri)).toBe(true);
});

test.each([
  ['a form is damaged', () => damageValue(phone, `form/${form.id}`)],
  ['a form is from a newer version', () => markValueAsNewer(phone, `form/${form.id}`)],
  ['a listed form is missing', () => phone.values.delete(`form/${form.id}`)],
  ['the read of a form fails', () => failReadsOfKey(phone, `form/${form.id}`)],
  ['the read of the index fails', () => failReadsOfKey(phone, 'forms')],
  ['a project is damaged', () => damageValue(phone, `project/${form.projectId}`)],
  ['the company is damaged', () => damageValue(phone, 'company')],
])('only temporary files are deleted when %s', async (_name, injectFault) => {
  await runDailyCleanUps(1);
  const expectedPaths = [...phone.stored.keys()].filter(path => !path.startsWith('tmp/'));
  await phone.files.writeText('tmp/later.jpg', 'page');
  injectFault();

  await runDailyCleanUps(2);

  expect([...phone.stored.keys()]).toEqual(expectedPaths);
});

describe('a store of 250 forms, which takes three runs to scan', () => {
  const getNewestFormId = async () => (await launchApp(phone).formStore.allRows())[0].id;

  beforeEach(() =>
    storeFormCopies(launchApp(phone).formStore, { ...form, signatures: [], sentCopies: [] }, 249),
  );

  async function referToOrphanImage(formId) {
    const signatures = [{ ...form.signatures[0], imageUri: 'images/orphan.png' }];
    await launchApp(phone).formStore.update(formId, latest => ({ ...latest, signatures }));
  }

  test('has 100 forms read in a run', async () => {
    const getMany = jest.spyOn(phone.ports.keyValue, 'getMany');

    await runDailyCleanUps(1);

    expect(getMany.mock.calls.flat(2).filter(key => key.startsWith('form/'))).toHaveLength(100);
  });

  test('has only the files that records refer to after two scans', async () => {
    await runDailyCleanUps(6);

    expect([...phone.stored.keys()].sort()).toEqual([
      form.signatures[0].imageUri,
      form.sentCopies[0].pdfUri,
    ]);
  });

  test('keeps a candidate that a form refers to after the scan has read that form', async () => {
    await runDailyCleanUps(4);
    await referToOrphanImage(await getNewestFormId());

    await runDailyCleanUps(2);

    expect(listRemainingOrphans()).toEqual(['images/orphan.png']);
  });

  test('keeps such a candidate when the change log is lost', async () => {
    await runDailyCleanUps(4);
    await referToOrphanImage(await getNewestFormId());
    damageValue(phone, 'changes/forms');

    await runDailyCleanUps(4);

    expect(listRemainingOrphans()).toEqual(['images/orphan.png']);
  });

  test('loses its orphans when a form is deleted before the scan reaches it', async () => {
    await runDailyCleanUps(4);
    await launchApp(phone).formStore.remove(form.id);

    await runDailyCleanUps(2);

    expect(listRemainingOrphans()).toEqual([]);
  });

  test('keeps its orphans when an earlier run of the scan met a damaged form', async () => {
    damageValue(phone, `form/${await getNewestFormId()}`);

    await runDailyCleanUps(6);

    expect(listRemainingOrphans()).toEqual(orphanPaths.slice(0, 3));
  });

  test('retains the files that its first scan finds unreferenced', async () => {
    await runDailyCleanUps(1);
    phone.values.delete('fileCleanUp');

    await runDailyCleanUps(9);

    expect(listRemainingOrphans()).toEqual(orphanPaths.slice(0, 3));
  });
});

test('a run marks a damaged form that was never opened', async () => {
  damageValue(phone, `form/${form.id}`);

  await runDailyCleanUps(1);

  expect(await launchApp(phone).formStore.allRows()).toMatchObject([{ damaged: true }]);
});

test('files are deleted when the key-value store is full', async () => {
  await runDailyCleanUps(1);
  phone.ports.keyValue.setMany = () => Promise.reject(new Error('The storage is full.'));

  await expect(runDailyCleanUps(1)).rejects.toThrow('storage is full');

  expect(listRemainingOrphans()).toEqual([]);
});

test('the app runs the clean-up from a timer, after the forms list has loaded', async () => {
  await runDailyCleanUps(1);
  advanceDays(phone, 1);
  const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
  renderApp(phone);
  const [fireTimer] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === cleanUpDelayMs);
  setTimeoutSpy.mockRestore();
  await screen.findByTestId('form-row', {}, { timeout: 10_000 });
  expect(listRemainingOrphans()).toEqual(orphanPaths);

  await act(fireTimer);

  expect(listRemainingOrphans()).toEqual([]);
});
