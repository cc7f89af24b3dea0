import { AppState } from 'react-native';
import { deriveLocalePreferences } from '../../../../dev/standIns/deriveLocalePreferences';
import { describeOnBothPlatforms, device } from '../../../../test/standIns/nativeModules';
import { deviceLocalePreferences } from '../deviceLocalePreferences';

const { getPreferences, subscribe } = deviceLocalePreferences;

describeOnBothPlatforms(() => {
  test("reads the phone's settings", () => {
    device.locale = deriveLocalePreferences(['fr-CA', 'en']);
    expect(getPreferences()).toEqual({
      languageTags: ['fr-CA', 'en-CA'],
      country: 'CA',
      decimalSeparator: ',',
      groupingSeparator: '\u00a0',
      uses24HourClock: true,
    });
  });

  test('restores the region 419, which the library reports as UN', () => {
    device.locale = deriveLocalePreferences(['es-419']);
    expect(getPreferences()).toMatchObject({ languageTags: ['es-419'], country: '419' });
  });

  test('returns the same object while the settings are unchanged', () => {
    expect(getPreferences()).toBe(getPreferences());
  });

  test('reads a setting that changed after the first read', () => {
    expect(getPreferences().uses24HourClock).toBe(false);
    device.locale.uses24HourClock = true;
    expect(getPreferences().uses24HourClock).toBe(true);
  });

  test.each([
    ['active', 1],
    ['background', 0],
  ])('on becoming %s, calls the listener %i times', (state, callCount) => {
    const listener = jest.fn();
    subscribe(listener);
    const [, onStateChange] = jest.mocked(AppState.addEventListener).mock.calls[0];
    onStateChange(state);
    expect(listener).toHaveBeenCalledTimes(callCount);
  });

  test('unsubscribes from AppState', () => {
    const unsubscribe = subscribe(jest.fn());
    unsubscribe();
    expect(jest.mocked(AppState.addEventListener).mock.results[0].value.remove).toHaveBeenCalled();
  });
});
