import { startCrewForm } from '../../../../../test/crewActions';
import { findPreviousCrew } from '../../../signatures/application/findPreviousCrew';
import { createDevice, joinDevice } from '../support/testDevice';

describe.each([365, -365])('after one day with the clock off by %i days', offsetDays => {
  let device, projectId;

  async function startWithWrongClock(target) {
    target.advanceDays(offsetDays);
    await target.addProject({ name: 'Wrong clock' });
    await startCrewForm(target, { names: ['Wrong clock'], projectId });
    target.advanceDays(1 - offsetDays);
  }

  beforeEach(async () => {
    device = createDevice();
    ({ projectId } = await startCrewForm(device, { names: ['First'] }));
    await startWithWrongClock(device);
    await device.addProject({ name: 'Latest' });
    await startCrewForm(device, { names: ['Latest'], projectId });
  });

  test('forms are listed in the order made, so the last one gives the default project', async () => {
    expect(await createDevice(device.phone).listNumbers()).toEqual([
      'TB-0003',
      'TB-0002',
      'TB-0001',
    ]);
  });

  test('the latest project is listed first', async () => {
    expect((await device.projectStore.allRows())[0].name).toBe('Latest');
  });

  test('the previous crew is that of the last form made', async () => {
    const form = await startCrewForm(device, { projectId });
    expect((await findPreviousCrew(device.core, form)).members).toMatchObject([{ name: 'Latest' }]);
  });

  test('a new phone lists the forms in the same order', async () => {
    const target = createDevice();
    target.advanceDays(5);
    await target.restoreFrom(device);
    expect(await target.listNumbers()).toEqual(await device.listNumbers());
  });

  test("another phone's later work is listed above that day's form", async () => {
    const crew = await joinDevice(device, 'MK');
    await startWithWrongClock(device);
    crew.advanceDays(2);
    await crew.start('rfi');
    await device.restoreFrom(crew);
    expect((await device.listNumbers())[0]).toBe('RFI-MK-0001');
  });
});
