import { MissingRecordError } from '../../../../domain/errors';
import { DraftKeeper } from '../../application/DraftKeeper';

let saveEdits, drafts;

beforeEach(() => {
  jest.useFakeTimers();
  saveEdits = jest.fn().mockResolvedValue(undefined);
  drafts = new DraftKeeper(saveEdits);
});
afterEach(() => jest.useRealTimers());

test('saves only the latest edits, 1 s after the last one', async () => {
  drafts.hold('form-1', { from: 'D' });
  await jest.advanceTimersByTimeAsync(999);
  drafts.hold('form-1', { from: 'Dana' });
  await jest.advanceTimersByTimeAsync(999);
  expect(saveEdits).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);

  expect(saveEdits.mock.calls).toEqual([['form-1', { from: 'Dana' }]]);
});

test('retains the edits and the reason when a save fails', async () => {
  saveEdits.mockRejectedValue(new Error('The storage is full.'));
  drafts.hold('form-1', { from: 'Dana' });

  await drafts.flush();

  expect(drafts.held('form-1')).toEqual({ from: 'Dana' });
  expect(drafts.failure()).toBe('The storage is full.');
});

test('retries a failed save when another form is edited', async () => {
  saveEdits.mockRejectedValueOnce(new Error('The storage is full.'));
  drafts.hold('form-1', { from: 'Dana' });
  await drafts.flush();

  drafts.hold('form-2', { from: 'Omar' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(drafts.held('form-1')).toBeUndefined();
  expect(drafts.failure()).toBeUndefined();
});

test('saves the other forms when one fails', async () => {
  saveEdits.mockRejectedValueOnce(new Error('The storage is full.'));
  drafts.hold('form-1', { from: 'Dana' });
  drafts.hold('form-2', { from: 'Omar' });

  await drafts.flush();

  expect(drafts.held('form-2')).toBeUndefined();
  expect(drafts.failure()).toBe('The storage is full.');
});

test('retains an edit made while a save is in progress', async () => {
  saveEdits.mockImplementationOnce(async () => drafts.hold('form-1', { from: 'Dana W' }));
  drafts.hold('form-1', { from: 'Dana' });

  await drafts.flush();

  expect(drafts.held('form-1')).toEqual({ from: 'Dana W' });
});

test('drops the edits of a deleted form', async () => {
  saveEdits.mockRejectedValue(new MissingRecordError('form'));
  drafts.hold('form-1', { from: 'Dana' });

  await drafts.flush();

  expect(drafts.held('form-1')).toBeUndefined();
  expect(drafts.failure()).toBeUndefined();
});
