import {
  describeOnBothPlatforms,
  device,
  nativeModules,
} from '../../../../test/standIns/nativeModules';
import { createDevicePorts } from '../createDevicePorts';

describeOnBothPlatforms(platform => {
  test('writes entries to the "triplicate" database', async () => {
    const entries = { forms: '[]', counters: '{}' };
    await createDevicePorts().keyValue.setMany(entries);
    expect(Object.fromEntries(device.getDatabase('triplicate'))).toEqual(entries);
  });

  test('writes all entries in one native call', async () => {
    const setValues = jest.spyOn(nativeModules.RNAsyncStorage, 'setValues');
    await createDevicePorts().keyValue.setMany({ forms: '[]', counters: '{}' });
    expect(setValues).toHaveBeenCalledTimes(1);
  });

  test('reads stored entries as a record', async () => {
    device.getDatabase().set('forms', '[]');
    expect(await createDevicePorts().keyValue.getMany(['forms', 'company'])).toEqual({
      forms: '[]',
      company: null,
    });
  });

  test('rejects a failed read', async () => {
    jest
      .spyOn(nativeModules.RNAsyncStorage, 'getValues')
      .mockRejectedValue(new Error('disk I/O error'));
    await expect(createDevicePorts().keyValue.getMany(['forms'])).rejects.toThrow('disk I/O error');
  });

  test("selects the platform's date picker", () => {
    expect(createDevicePorts().dayPicker.presentation).toBe(
      platform === 'ios' ? 'inline' : 'dialog',
    );
  });
});
