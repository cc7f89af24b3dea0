import { screen, waitFor } from '@testing-library/react-native';
import { coreToken } from '../../../../../dev/coreToken';
import { createRfi, openRfiEditor } from '../../../../../test/rfiEditor';
import { jpegBytes } from '../../../../../test/standIns/scenePainter';
import { testPhone } from '../../../../../test/standIns/testPhone';

afterEach(() => jest.restoreAllMocks());

const photoBytes = jpegBytes(1600, 1200);

async function waitForPhotoCount(readForm, expectedCount) {
  await screen.findByLabelText(`Photo ${expectedCount}`);
  await waitFor(async () => expect((await readForm()).photos).toHaveLength(expectedCount));
}

/** Blocks writes of image files until the returned function is called. */
function blockImageWrites(phone) {
  let unblock;
  const unblocked = new Promise(resolve => (unblock = resolve));
  phone.beforeWrite = write => write.startsWith('write images/') && unblocked;
  return unblock;
}

test('text typed just before the camera opens survives the process being killed', async () => {
  const { phone, formId } = await createRfi();
  let valuesAtKill;
  phone.ports.photoSource.fromCamera = () => {
    valuesAtKill = new Map(phone.values);
    return new Promise(() => {});
  };
  const { tap, fill } = await openRfiEditor(phone);
  await fill('Question', 'May the duct drop?');
  await tap('Add photo');
  await waitFor(() => expect(valuesAtKill).toBeDefined());

  const { formStore } = testPhone({ values: valuesAtKill }).launch()(coreToken);
  expect((await formStore.get(formId)).data.question).toBe('May the duct drop?');
});

test.each([
  ['Add photo', 'Camera access is off'],
  ['From library', 'Photo access is off'],
])('%s with access denied leads to the system settings', async (button, expectedTitle) => {
  const { phone } = await createRfi();
  phone.nextPick = 'denied';
  const { tap } = await openRfiEditor(phone);
  await tap(button);
  await screen.findByText(expectedTitle);
  await tap('Open Settings');
  await waitFor(() => expect(phone.settingsOpened).toBe(1));
});

test('the user is told how many photos could not be loaded, and the others are added', async () => {
  const { phone, readForm } = await createRfi();
  phone.nextPick = [null, photoBytes, null];
  const { tap } = await openRfiEditor(phone);
  await tap('From library');
  await screen.findByText('2 photos could not be loaded');
  await tap('OK');
  await waitForPhotoCount(readForm, 1);
});

test('the library still works after the camera was denied', async () => {
  const { phone, readForm } = await createRfi();
  phone.nextPick = 'denied';
  const { tap } = await openRfiEditor(phone);
  await tap('Add photo');
  await tap('Not now');
  phone.nextPick = [photoBytes];
  await tap('From library');
  await waitForPhotoCount(readForm, 1);
});

test('an unreadable file is reported, and the rest of the selection is added', async () => {
  const { phone, readForm } = await createRfi();
  phone.nextPick = [photoBytes, Buffer.from('plain text'), photoBytes];
  const { tap } = await openRfiEditor(phone);
  await tap('From library');

  expect(await screen.findByText('Could not add photo 2 of 3')).toBeVisible();
  expect(screen.getByText(/not an image that Triplicate can read/)).toBeVisible();
  await tap('OK');
  await waitForPhotoCount(readForm, 2);
});

test('Retry after a storage error adds the photo without a second pick', async () => {
  const { phone, readForm } = await createRfi();
  phone.nextPick = [photoBytes];
  const { tap } = await openRfiEditor(phone);
  phone.beforeWrite = write => {
    if (write.startsWith('write images/')) {
      throw new Error('ENOSPC');
    }
  };
  await tap('Add photo');
  await screen.findByText('Could not add the photo');

  phone.beforeWrite = () => {};
  phone.nextPick = 'cancelled';
  await tap('Retry');
  await waitForPhotoCount(readForm, 1);
});

test('a form with 10 photos states the limit and does not open the camera', async () => {
  const { phone } = await createRfi({ captions: Array(10).fill('') });
  const fromCamera = jest.spyOn(phone.ports.photoSource, 'fromCamera');
  const { tap } = await openRfiEditor(phone);
  await tap('Add photo');
  expect(await screen.findByText(/can hold up to 10 photos/)).toBeVisible();
  expect(fromCamera).not.toHaveBeenCalled();
});

test('the library’s selection limit is the number of photos that still fit', async () => {
  const { phone } = await createRfi({ captions: ['North', 'South'] });
  const fromLibrary = jest.spyOn(phone.ports.photoSource, 'fromLibrary');
  const { tap } = await openRfiEditor(phone);
  await tap('From library');
  await waitFor(() => expect(fromLibrary).toHaveBeenCalledWith(8));
});

test('text typed during an import is saved together with the photo', async () => {
  const { phone, readForm } = await createRfi();
  phone.nextPick = [photoBytes];
  const unblockWrites = blockImageWrites(phone);
  const { tap, fill } = await openRfiEditor(phone);
  await tap('Add photo');
  await fill('Subject', 'Duct clash');
  unblockWrites();

  await waitForPhotoCount(readForm, 1);
  expect((await readForm()).data.subject).toBe('Duct clash');
});

test('an import goes on after Back, and saves every photo', async () => {
  const { phone, readForm } = await createRfi();
  phone.nextPick = [photoBytes, photoBytes];
  const unblockWrites = blockImageWrites(phone);
  const { tap } = await openRfiEditor(phone);
  await tap('From library');
  await tap('Back');

  unblockWrites();
  await waitFor(async () => expect((await readForm()).photos).toHaveLength(2));
});

test('E-mail during an import attaches a PDF with the photo', async () => {
  const { phone } = await createRfi();
  phone.nextPick = [photoBytes];
  const unblockWrites = blockImageWrites(phone);
  const { tap } = await openRfiEditor(phone);
  await tap('Add photo');
  await tap('E-mail');
  unblockWrites();
  await tap('Not now');

  await tap('Continue');
  await screen.findByText('Sent');
  expect(phone.painted.at(-1).photos).toHaveLength(1);
});

test('adding a photo to a sent RFI returns it to Draft once confirmed', async () => {
  const { phone, actions, formId, readForm } = await createRfi();
  await actions.send(formId);
  phone.nextPick = [photoBytes];
  const { tap } = await openRfiEditor(phone);
  await tap('Add photo');
  await tap('Edit anyway');

  await waitForPhotoCount(readForm, 1);
  expect((await readForm()).status).toBe('draft');
});

test('declining to edit a sent RFI discards the whole selection', async () => {
  const { phone, actions, formId, readForm, listFiles } = await createRfi();
  const sentForm = await actions.send(formId);
  phone.nextPick = [photoBytes, photoBytes];
  const { tap } = await openRfiEditor(phone);
  await tap('From library');
  await tap('Cancel');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add photo' })).toBeEnabled());

  expect(await readForm()).toEqual(sentForm);
  expect(await listFiles('images')).toEqual([]);
});
