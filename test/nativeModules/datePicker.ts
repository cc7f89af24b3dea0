import type { FakeDevice } from './fakeDevice';
import { defineAsyncMethods } from './nativeCalls';

/** @react-native-community/datetimepicker on Android: DatePickerModule.java. */
export function createDatePickerModules(device: FakeDevice) {
  return {
    RNCDatePicker: defineAsyncMethods(device, {
      /** The result has the picked day and the hour and minute of `value`. */
      open({ value }) {
        const { pickedDate } = device.user;
        if (!pickedDate) {
          return { action: 'dismissedAction' };
        }
        const initialDate = new Date(value);
        const date = new Date(pickedDate);
        date.setHours(initialDate.getHours(), initialDate.getMinutes(), 0, 0);
        return {
          action: 'dateSetAction',
          timestamp: date.getTime(),
          utcOffset: -date.getTimezoneOffset(),
        };
      },
      /** Resolves whether a dialog was open. The scripted user has always closed it. */
      dismiss: () => false,
    }),
    // The library requires these at import. The app calls none of them.
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
  };
}
