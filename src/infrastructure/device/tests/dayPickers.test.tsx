import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { testLocale } from '../../../../test/standIns/testLocale';
import { androidDayPicker, iosDayPicker } from '../dayPickers';

const props = {
  label: 'Date',
  day: '2027-03-14',
  locale: testLocale,
  onPick: jest.fn(),
  onDismiss: jest.fn(),
};
const localNoon = new Date(2027, 2, 14, 12);
const lateEvening = new Date(2027, 11, 31, 23, 30);

beforeEach(() => jest.clearAllMocks());

describe('on ios', () => {
  const { Calendar } = iosDayPicker;

  test('shows an inline calendar at local noon of the day', () => {
    render(<Calendar {...props} />);
    expect(screen.getByLabelText('Date').props).toMatchObject({
      date: localNoon.getTime(),
      displayIOS: 'inline',
      mode: 'date',
    });
  });

  test('reports the picked local day', () => {
    render(<Calendar {...props} />);
    fireEvent(screen.getByLabelText('Date'), 'change', {
      nativeEvent: { timestamp: lateEvening.getTime() },
    });
    expect(props.onPick).toHaveBeenCalledWith('2027-12-31');
  });
});

describe('on android', () => {
  const { Calendar } = androidDayPicker;
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  const getDialogOptions = () => openDialog.mock.calls[0][0];

  test('opens the dialog at local noon of the day', () => {
    render(<Calendar {...props} />);
    expect(getDialogOptions()).toMatchObject({ mode: 'date', value: localNoon });
  });

  test('does not reopen the dialog on a re-render', () => {
    render(<Calendar {...props} />);
    screen.rerender(<Calendar {...props} onPick={jest.fn()} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('reports the picked local day', () => {
    render(<Calendar {...props} />);
    getDialogOptions().onValueChange({}, lateEvening);
    expect(props.onPick).toHaveBeenCalledWith('2027-12-31');
  });

  test.each(['onDismiss', 'onError'])('reports %s as a dismissal', callbackName => {
    render(<Calendar {...props} />);
    getDialogOptions()[callbackName]();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    render(<Calendar {...props} />).unmount();
    expect(dismissDialog).toHaveBeenCalledWith('date');
  });
});
