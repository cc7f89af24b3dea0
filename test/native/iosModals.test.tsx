import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { DialogHost, DialogOutlet, useAskUser } from '../../src/components';
import { openEditor, waitForPadToClose } from '../../src/features/signatures/tests/padActions';
import { TestLocaleProvider } from '../standIns/TestLocaleProvider';

describe('a question asked while a sheet is closing', () => {
  function AskButton() {
    const ask = useAskUser();
    return <Button title="Ask" onPress={() => ask({ title: 'Edit this form?' })} />;
  }

  const buildTree = ({ hasClosingSheet }) => (
    <DialogHost>
      <AskButton />
      {hasClosingSheet && <DialogOutlet isClosing />}
    </DialogHost>
  );

  beforeEach(() => {
    render(buildTree({ hasClosingSheet: true }), { wrapper: TestLocaleProvider });
    fireEvent.press(screen.getByText('Ask'));
  });

  test('is not presented during the dismissal', () => {
    expect(screen.queryByText('Edit this form?')).toBeNull();
  });

  test('is presented after the dismissal', () => {
    screen.rerender(buildTree({ hasClosingSheet: false }));

    expect(screen.getByText('Edit this form?')).toBeOnTheScreen();
  });
});

describe('after "Sign now" and Done', () => {
  const nextQuestion = 'Add your company?';

  async function emitEditorScreenEvent(eventName) {
    const editorContent = screen.getByTestId('form-number', { includeHiddenElements: true });
    let nativeScreen = editorContent;
    while (nativeScreen.type !== 'RNSScreen') {
      nativeScreen = nativeScreen.parent;
    }
    await act(async () => nativeScreen.props[eventName]({ nativeEvent: {} }));
  }

  beforeEach(async () => {
    const { tap, fill, signPad } = await openEditor(actions => actions.start('workOrder'));
    await tap('E-mail');
    await tap('Sign now');
    await fill('Signer name', 'Dana Reyes');
    await emitEditorScreenEvent('onDisappear');
    await signPad();
    await waitForPadToClose();
  });

  test('sending waits while the pad is being dismissed', () => {
    expect(screen.queryByText(nextQuestion)).toBeNull();
  });

  test('sending continues when the editor has appeared', async () => {
    await emitEditorScreenEvent('onAppear');

    expect(await screen.findByText(nextQuestion)).toBeOnTheScreen();
  });
});
