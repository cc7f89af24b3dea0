import { describeOnBothPlatforms, nativeModules } from '../../../../test/standIns/nativeModules';
import { createDevicePorts } from '../createDevicePorts';

const { RNAsyncStorage } = nativeModules;

describeOnBothPlatforms(platform => {
  test('writes all entries to the "triplicate" database in one call', async () => {
    await createDevicePorts().keyValue.setMany({ forms: '[]', counters: '{}' });
    expect(RNAsyncStorage.setValues.mock.calls).toEqual([
      [
        'triplicate',
        [
          { key: 'forms', value: '[]' },
          { key: 'counters', value: '{}' },
        ],
      ],
    ]);
  });

  test('reads stored entries as a record', async () => {
    RNAsyncStorage.getValues.mockResolvedValue([
      { key: 'forms', value: '[]' },
      { key: 'company', value: null },
    ]);
    expect(await createDevicePorts().keyValue.getMany(['forms', 'company'])).toEqual({
      forms: '[]',
      company: null,
    });
  });

  test('rejects a failed read', async () => {
    RNAsyncStorage.getValues.mockRejectedValue(new Error('disk I/O error'));
    await expect(createDevicePorts().keyValue.getMany(['forms'])).rejects.toThrow('disk I/O error');
  });

  test("selects the platform's date picker", () => {
    expect(createDevicePorts().dayPicker.presentation).toBe(
      platform === 'ios' ? 'inline' : 'dialog',
    );
  });
});
