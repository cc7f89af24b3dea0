import { act, render, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Text } from 'react-native';
import { ActionBar, TextBox } from '../../src/components';
import { TestLocaleProvider } from '../standIns/TestLocaleProvider';

const emitKeyboardEvent = (eventName, remainingHeight = 0) =>
  act(() =>
    DeviceEventEmitter.emit(eventName, {
      endCoordinates: { height: Dimensions.get('window').height - remainingHeight },
    }),
  );

describe('the footer', () => {
  beforeEach(() =>
    render(
      <ActionBar>
        <Text>Save</Text>
      </ActionBar>,
    ),
  );

  test('stays above the keyboard on a tall screen', () => {
    emitKeyboardEvent('keyboardDidShow', 510);

    expect(screen.getByText('Save')).toBeOnTheScreen();
  });

  test('is hidden while the keyboard is open on a short screen', () => {
    emitKeyboardEvent('keyboardDidShow', 310);

    expect(screen.queryByText('Save')).toBeNull();
  });

  test('returns when the keyboard closes', () => {
    emitKeyboardEvent('keyboardDidShow', 310);
    emitKeyboardEvent('keyboardDidHide');

    expect(screen.getByText('Save')).toBeOnTheScreen();
  });
});

describe('a soft-wrapped input', () => {
  test('replaces pasted line breaks with a space', async () => {
    const onChangeText = jest.fn();
    render(<TextBox wraps label="Subject" value="" onChangeText={onChangeText} />, {
      wrapper: TestLocaleProvider,
    });

    await userEvent.paste(screen.getByLabelText('Subject'), 'Duct\r\nclash');

    expect(onChangeText).toHaveBeenCalledWith('Duct clash');
  });

  test.each([
    [undefined, 'blurAndSubmit'],
    [false, 'submit'],
  ])('maps blurOnSubmit=%s to submitBehavior=%s', (blurOnSubmit, expected) => {
    render(
      <TextBox
        wraps
        label="Subject"
        value=""
        onChangeText={jest.fn()}
        blurOnSubmit={blurOnSubmit}
      />,
      { wrapper: TestLocaleProvider },
    );

    expect(screen.getByLabelText('Subject')).toHaveProp('submitBehavior', expected);
  });
});
