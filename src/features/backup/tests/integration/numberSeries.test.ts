import { storeFormCopies } from '../../../../../test/durability/support/launchApp';
import { deleteFormToken } from '../../../forms/application/DeleteFormUseCase';
import { resolveMergeToken } from '../../../forms/application/ResolveMergeUseCase';
import { cloneDevice, createDevice, joinDevice } from '../support/testDevice';

let owner, firstForm;

beforeEach(async () => {
  owner = createDevice();
  await owner.saveCompany({ yourName: 'Pat Owner', startingNumbers: { workOrder: 4 } });
  firstForm = await owner.start('workOrder');
});

const issueNumber = async device => (await device.start('workOrder')).number;
const listMarks = async device =>
  (await device.formStore.allRows()).filter(row => row.hasDuplicateNumber).map(row => row.number);

test('two phones set up from one backup issue separate series', async () => {
  const devices = [owner, await joinDevice(owner, 'MK'), await joinDevice(owner, 'JL')];
  expect(await Promise.all(devices.map(issueNumber))).toEqual([
    'WO-0005',
    'WO-MK-0001',
    'WO-JL-0001',
  ]);
});

test("a restore takes neither the other phone's name nor its counters", async () => {
  const crew = await joinDevice(owner, 'MK');
  await crew.saveCompany({ startingNumbers: { workOrder: 70 } });
  await issueNumber(crew);
  await owner.restoreFrom(crew);
  expect(await owner.start('workOrder')).toMatchObject({ number: 'WO-0005', from: 'Pat Owner' });
});

test('a replacement phone shows the next numbers and continues them', async () => {
  const crew = await joinDevice(owner, 'MK');
  await issueNumber(crew);
  const replacement = createDevice();
  expect(await replacement.restoreFrom(crew)).toMatchObject({
    identityQuestion: 'joinOrReplace',
    nextNumbers: ['WO-MK-0002'],
  });
  expect(await replacement.start('workOrder')).toMatchObject({
    number: 'WO-MK-0002',
    from: 'Foreman MK',
  });
});

test("a restore points out another phone with this one's initials", async () => {
  const [first, second] = [await joinDevice(owner, 'MK'), await joinDevice(owner, 'MK')];
  expect((await first.restoreFrom(second)).sharedInitials).toBe('MK');
});

test('a restore points out two other phones with the same initials', async () => {
  const [first, second] = [await joinDevice(owner, 'MK'), await joinDevice(owner, 'MK')];
  const results = [];
  for (const source of [first, first, second]) {
    results.push((await owner.restoreFrom(source)).sharedInitials);
  }
  expect(results).toEqual([null, null, 'MK']);
});

test('creating a form reads only the newest index page', async () => {
  await storeFormCopies(owner.formStore, firstForm, 600);
  const getMany = jest.spyOn(owner.phone.ports.keyValue, 'getMany');
  await issueNumber(createDevice(owner.phone));
  expect(getMany.mock.calls.flat(2).filter(key => key.startsWith('forms/page/'))).toEqual([
    'forms/page/3',
  ]);
});

describe('two forms with one number', () => {
  let clone, unsentForm, sentForm, plan;

  beforeEach(async () => {
    clone = await cloneDevice(owner);
    unsentForm = await owner.start('workOrder');
    sentForm = await clone.createSentForm();
    plan = await owner.restoreFrom(clone);
  });

  test('are named in the summary', () => {
    expect(plan).toMatchObject({ duplicateNumbers: ['WO-0005'], sharedInitials: '' });
  });

  test('are both kept and marked', async () => {
    expect(await listMarks(owner)).toEqual(['WO-0005', 'WO-0005']);
  });

  test.each([
    ['one is renumbered', () => owner.services(resolveMergeToken).renumberForm(unsentForm.id)],
    [
      'the mark is dismissed',
      () => owner.services(resolveMergeToken).acceptDuplicateNumber('WO-0005'),
    ],
    ['one is deleted', () => owner.services(deleteFormToken).execute(unsentForm.id)],
  ])('are unmarked for good once %s', async (_name, resolveDuplicate) => {
    await resolveDuplicate();
    expect(await listMarks(owner)).toEqual([]);
    await owner.restoreFrom(clone);
    expect(await listMarks(owner)).toEqual([]);
  });

  test('refuse to renumber the one that was sent', async () => {
    await expect(owner.services(resolveMergeToken).renumberForm(sentForm.id)).rejects.toThrow(
      'keeps its number',
    );
  });

  test('keep the number under which one was sent while the other phone renumbered it', async () => {
    await clone.restoreFrom(owner);
    await owner.services(resolveMergeToken).renumberForm(unsentForm.id);
    await clone.sign(unsentForm.id);
    await clone.send(unsentForm.id);
    await owner.restoreFrom(clone);
    expect((await owner.formStore.get(unsentForm.id)).number).toBe('WO-0005');
  });
});
