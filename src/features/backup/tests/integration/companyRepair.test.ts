import { createDevice, joinDevice } from '../support/testDevice';

test('a phone keeps its own number series after its company profile is repaired', async () => {
  const { phone } = await joinDevice(createDevice(), 'MK');
  phone.values.set('company', '{');
  const device = createDevice(phone);

  await device.companyStore.get().catch(error => error.repairData());

  expect((await device.start('workOrder')).number).toBe('WO-MK-0001');
});
