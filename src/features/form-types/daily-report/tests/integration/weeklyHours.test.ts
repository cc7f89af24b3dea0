import { launchTestApp } from '../../../../../../test/launchTestApp';
import { weeklyHoursToken } from '../../application/WeeklyHoursUseCase';

let phone, services, actions, projectId;

beforeEach(async () => {
  ({ phone, services, actions } = launchTestApp());
  projectId = (await actions.addProject()).id;
});

async function addReport(
  date,
  [name, regularHours, overtimeHours = null],
  reportProjectId = projectId,
) {
  const { id } = await actions.start('dailyReport', {}, reportProjectId);
  return actions.edit(id, { workers: [{ name, regularHours, overtimeHours }] }, { date });
}

/** The CSV's lines after its headings. */
async function shareWeek() {
  await services(weeklyHoursToken).shareWeek('2027-03-10');
  return Buffer.from(phone.shared[0].bytes).toString().trim().split('\r\n').slice(1);
}

test('a worker’s row has the week’s totals, each day and the source reports', async () => {
  await actions.sign((await addReport('2027-03-08', ['José Ortega', 8, 1.5])).id);
  await addReport('2027-03-14', ['jose  ortega', 4]);

  expect(await shareWeek()).toEqual([
    `"José Ortega","Harbour View","2614",12.00,1.50,13.50,8.00,1.50,${','.repeat(10)}4.00,0.00,"DR-0001, DR-0002 (Draft)"`,
  ]);
});

test('a worker has one row for each project', async () => {
  await addReport(
    '2027-03-09',
    ['Mei', 3],
    (await actions.addProject({ name: 'Ridge School' })).id,
  );
  await addReport('2027-03-09', ['Mei', 5]);

  expect(await shareWeek()).toEqual([
    expect.stringContaining('"Mei","Harbour View","2614",5.00'),
    expect.stringContaining('"Mei","Ridge School","2614",3.00'),
  ]);
});

test('void reports and other weeks are left out', async () => {
  await addReport('2027-03-07', ['Mei', 8]);
  await addReport('2027-03-15', ['Mei', 8]);
  await actions.setVoid((await addReport('2027-03-09', ['Mei', 8])).id);

  expect(await shareWeek()).toEqual([]);
});

test('weeks start on the weekday that the user chose', async () => {
  await services(weeklyHoursToken).saveWeekStart('2027-02-28');

  await shareWeek();

  expect(phone.shared[0].name).toBe('Hours 2027-03-07 to 2027-03-13.csv');
});

test('a worker on two reports of one day and project is pointed out', async () => {
  await addReport('2027-03-09', ['Mei', 8]);
  await addReport('2027-03-09', ['Mei', 8]);

  expect((await shareWeek()).at(-1)).toBe(
    '"Mei is counted more than once on Mar 9, 2027 (DR-0001, DR-0002)."',
  );
});

test('an unreadable report is pointed out', async () => {
  phone.values.set(`form/${(await addReport('2027-03-09', ['Mei', 8])).id}`, '{');

  expect(await shareWeek()).toEqual(['"DR-0001 could not be read, so its hours are missing."']);
});

test('a report with invalid hours is pointed out', async () => {
  await addReport('2027-03-09', ['Mei', { typed: '8x', problem: 'notNumber', held: null }]);

  expect(await shareWeek()).toEqual(['"DR-0001 has hours that need correcting."']);
});
