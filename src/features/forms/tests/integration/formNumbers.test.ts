import { launchTestApp } from '../../../../../test/launchTestApp';
import { deleteFormToken } from '../../application/DeleteFormUseCase';

test.each([
  ['order', 'ORD-0001'],
  ['workOrder', 'WO-0001'],
  ['rfi', 'RFI-0001'],
  ['transmittal', 'TR-0001'],
  ['hazard', 'HA-0001'],
  ['toolbox', 'TB-0001'],
  ['startup', 'SR-0001'],
])('the first %s is %s', async (type, expectedNumber) => {
  expect((await launchTestApp().actions.start(type)).number).toBe(expectedNumber);
});

test('numbers grow past 9999', async () => {
  const { actions } = launchTestApp();
  await actions.saveCompany({ startingNumbers: { rfi: 9999 } });
  await actions.start('rfi');
  expect((await actions.start('rfi')).number).toBe('RFI-10000');
});

test('a number that a form already has is skipped', async () => {
  const { actions } = launchTestApp();
  await actions.start('workOrder');
  await actions.saveCompany({ prefixes: { workOrder: 'SVC-', order: 'WO-' } });
  expect((await actions.start('order')).number).toBe('WO-0002');
});

test('a deleted form’s number is not reused', async () => {
  const { services, actions } = launchTestApp();
  await services(deleteFormToken).execute((await actions.start('rfi')).id);
  expect((await actions.start('rfi')).number).toBe('RFI-0002');
});
