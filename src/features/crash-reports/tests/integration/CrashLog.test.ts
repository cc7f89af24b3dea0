import { testPhone } from '../../../../../test/standIns/testPhone';
import { crashLogToken } from '../../application/CrashLog';

const context = { environment: 'Triplicate 1.0.0 on android 35', isFatal: true };

let phone, crashLog;

beforeEach(() => {
  phone = testPhone();
  crashLog = phone.launch()(crashLogToken);
});

test('the last five reports survive a restart, newest first', async () => {
  for (const name of ['E1', 'E2', 'E3', 'E4', 'E5', 'E6']) {
    await crashLog.recordCrash(Object.assign(new Error('failure'), { name }), context);
  }

  const reports = await phone.launch()(crashLogToken).listReports();

  expect(reports.map(report => report.errorName)).toEqual(['E6', 'E5', 'E4', 'E3', 'E2']);
});

test('the error message is not stored', async () => {
  await crashLog.recordCrash(new Error('Dana owes 210.00'), context);

  expect(phone.values.get('crashReports')).not.toContain('Dana');
});

test('nothing is recorded with the setting off', async () => {
  await crashLog.setEnabled(false);

  await crashLog.recordCrash(new Error('failure'), context);

  expect(await crashLog.listReports()).toEqual([]);
});

test('turning the setting off deletes the reports', async () => {
  await crashLog.recordCrash(new RangeError('failure'), context);

  await crashLog.setEnabled(false);

  expect([...phone.values.values()].join()).not.toContain('RangeError');
});

test('the reports are shared as a text file', async () => {
  await crashLog.recordCrash(new RangeError('failure'), context);

  await crashLog.shareReports();

  const [{ name, bytes }] = phone.shared;
  expect(name).toBe('Triplicate crash reports.txt');
  expect(Buffer.from(bytes).toString()).toMatch(/on android 35\nRangeError \(fatal\)\n {2}at /);
});
