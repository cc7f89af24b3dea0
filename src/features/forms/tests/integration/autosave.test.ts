import { acceptingPrompts } from '../../../../../dev/standIns/acceptingPrompts';
import { launchTestApp } from '../../../../../test/launchTestApp';
import { UnsavedChangesError } from '../../../../domain/errors';
import { previewFormToken } from '../../../delivery/application/PreviewFormUseCase';
import { signFormToken } from '../../../signatures/application/SignFormUseCase';
import { deleteFormToken } from '../../application/DeleteFormUseCase';

let phone, services, core, actions, formId;

beforeEach(async () => {
  ({ phone, services, core, actions } = launchTestApp());
  formId = (await actions.start('workOrder')).id;
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

const typeFrom = (from, id = formId) =>
  core.sessions.runInSession(id, session => session.requestEdit({ from }, acceptingPrompts));

/** Reads through a new launch, so it sees only what would survive a kill. */
const readStoredFrom = async () => (await launchTestApp(phone).core.formStore.get(formId)).from;

async function flushWithFullStorage() {
  phone.beforeWrite = () => {
    throw new Error('ENOSPC');
  };
  await core.sessions.flushChanges();
  phone.beforeWrite = () => {};
}

test('saves the latest edit 1 s after it', async () => {
  await typeFrom('D');
  await jest.advanceTimersByTimeAsync(500);
  await typeFrom('Dana');
  await jest.advanceTimersByTimeAsync(999);
  expect(await readStoredFrom()).toBe('');
  await jest.advanceTimersByTimeAsync(1);
  expect(await readStoredFrom()).toBe('Dana');
});

test('a kill during 20 s of typing without a pause loses at most 2 s', async () => {
  const keystrokeIntervalMs = 200;
  for (let typedCount = 1; typedCount <= 100; typedCount++) {
    await typeFrom('x'.repeat(typedCount));
    await jest.advanceTimersByTimeAsync(keystrokeIntervalMs);
    const unsavedCount = typedCount - (await readStoredFrom()).length;
    expect(unsavedCount * keystrokeIntervalMs).toBeLessThanOrEqual(2000);
  }
});

test('retains the edits and the reason when a save fails', async () => {
  await typeFrom('Dana');
  await flushWithFullStorage();
  expect((await core.sessions.readForm(formId)).form.from).toBe('Dana');
  expect(core.sessions.getSaveFailure()).toBeInstanceOf(UnsavedChangesError);
});

test('retries a failed save when another form is edited', async () => {
  const otherForm = await actions.start('rfi');
  await typeFrom('Dana');
  await flushWithFullStorage();
  await typeFrom('Omar', otherForm.id);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await readStoredFrom()).toBe('Dana');
  expect(core.sessions.getSaveFailure()).toBeUndefined();
});

test('saves an edit that was made while a save was in progress', async () => {
  await typeFrom('Dana');
  phone.beforeWrite = jest.fn().mockImplementationOnce(() => typeFrom('Dana W'));
  await core.sessions.flushChanges();
  await jest.advanceTimersByTimeAsync(1000);
  expect(await readStoredFrom()).toBe('Dana W');
});

test('drops the edits of a deleted form', async () => {
  await typeFrom('Dana');
  await services(deleteFormToken).execute(formId);
  await jest.advanceTimersByTimeAsync(2000);
  expect(await core.formStore.allRows()).toEqual([]);
  expect(core.sessions.getSaveFailure()).toBeUndefined();
});

test.each([
  ['signing', signFormToken],
  ['previewing', previewFormToken],
])('saves at once before %s', async (_step, token) => {
  await typeFrom('Dana');
  await services(token).checkForm(formId, acceptingPrompts);
  expect(await readStoredFrom()).toBe('Dana');
});
