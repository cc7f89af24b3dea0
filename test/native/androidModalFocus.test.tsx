import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, TextInput } from 'react-native';
import { BottomSheet, DialogHost } from '../../src/components';
import { FocusContext, FocusRequests } from '../../src/components/inputs/focusRequests';
import { useFieldFocus } from '../../src/components/inputs/useFieldFocus';
import { LabelSheet } from '../../src/features/ink/components/LabelSheet';
import { TestLocaleProvider } from '../standIns/TestLocaleProvider';

function WidthInput() {
  return <TextInput {...useFieldFocus('width')} />;
}

function buildSheetWithFocusRequest({ isOpen = true } = {}) {
  const requests = new FocusRequests();
  requests.request('width');
  return (
    <FocusContext.Provider value={requests}>
      <BottomSheet open={isOpen} title="Fitting" onClose={jest.fn()}>
        <WidthInput />
      </BottomSheet>
    </FocusContext.Provider>
  );
}

function SheetProviders({ children }) {
  return (
    <TestLocaleProvider>
      <DialogHost>{children}</DialogHost>
    </TestLocaleProvider>
  );
}

const emitShowEvent = () => fireEvent(screen.UNSAFE_getAllByType(Modal)[0], 'show');
const { focus } = TextInput.prototype;

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  focus.mockClear();
});

// Android ignores a request for the keyboard from a window that does not have the focus yet.
describe.each([
  ['the label sheet', () => <LabelSheet initialText="" onSubmit={jest.fn()} />],
  ['a sheet with a pending focus request', buildSheetWithFocusRequest],
])('%s', (_name, buildSheet) => {
  beforeEach(() => {
    render(buildSheet(), { wrapper: SheetProviders });
  });

  test('does not focus its input before the modal is shown', () => {
    expect(screen.UNSAFE_getByType(TextInput).props.autoFocus).toBeFalsy();
    expect(focus).not.toHaveBeenCalled();
  });

  test('focuses its input when the modal is shown', () => {
    emitShowEvent();

    expect(focus).toHaveBeenCalledTimes(1);
  });
});

test('a reopened sheet waits until it is shown again', () => {
  render(buildSheetWithFocusRequest(), { wrapper: SheetProviders });
  emitShowEvent();
  screen.rerender(buildSheetWithFocusRequest({ isOpen: false }));
  focus.mockClear();

  screen.rerender(buildSheetWithFocusRequest());

  expect(focus).not.toHaveBeenCalled();
});
