import { waitFor } from '@testing-library/react-native';
import { Alert, AppState, Linking } from 'react-native';
import { cachesDirectory } from '../../../../test/standIns/nativeFileSystem';
import {
  nativeModules,
  readFileUri,
  simulatePlatform,
} from '../../../../test/standIns/nativeModules';
import { createDevicePorts } from '../createDevicePorts';

const { RNMail, RNShare } = nativeModules;
const draft = {
  to: ['client@example.com', 'office@example.com'],
  subject: 'Work Order WO-0007 – Harbour Tower',
  body: 'Total: $210.00\n<b>plain text</b>',
  attachmentUri: 'tmp/built.pdf',
  attachmentName: 'WO-0007.pdf',
};
const composeDraft = (overrides = {}) =>
  createDevicePorts().mail.compose({ ...draft, ...overrides });

describe('on ios', () => {
  simulatePlatform('ios');
  const setComposerReply = (...reply: unknown[]) =>
    RNMail.mail.mockImplementation((_options, callback) => callback(...reply));

  test('fills in the composer and attaches the PDF by its absolute path', async () => {
    setComposerReply(null, 'sent');
    await composeDraft();
    expect(RNMail.mail.mock.calls[0][0]).toEqual({
      recipients: draft.to,
      subject: draft.subject,
      body: draft.body,
      isHTML: false,
      attachments: [
        {
          path: `${cachesDirectory}/tmp/built.pdf`,
          mimeType: 'application/pdf',
          name: 'WO-0007.pdf',
        },
      ],
    });
  });

  test.each([
    [[null, 'sent'], 'sent'],
    [[null, 'saved'], 'cancelled'],
    [[null, 'cancelled'], 'cancelled'],
    [['not_available'], 'unavailable'],
  ])('reads the reply %j as %s', async (reply, expected) => {
    setComposerReply(...reply);
    expect(await composeDraft()).toBe(expected);
  });

  test('rejects when the composer fails', async () => {
    setComposerReply('failed');
    await expect(composeDraft()).rejects.toThrow('Mail could not send the message (failed).');
  });
});

describe('on android', () => {
  simulatePlatform('android');
  const alert = jest.spyOn(Alert, 'alert');
  const setAlertAnswer = (label: string) =>
    alert.mockImplementation((_title, _message, buttons) =>
      buttons!.find(button => button.text === label)!.onPress!(),
    );

  beforeEach(async () => {
    AppState.currentState = 'active';
    jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
    RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });
    setAlertAnswer('No');
    await createDevicePorts().files.writeText(draft.attachmentUri, '%PDF');
  });

  test('fills in the send intent', async () => {
    await composeDraft();
    expect(RNShare.open).toHaveBeenCalledWith({
      title: 'Send with',
      url: expect.stringMatching(/^file:.*\/Caches\/.*\/WO-0007\.pdf$/),
      type: 'application/pdf',
      email: 'client@example.com,office@example.com',
      subject: draft.subject,
      message: draft.body,
      failOnCancel: false,
    });
  });

  test('sends no blank address when there are no recipients', async () => {
    await composeDraft({ to: [] });
    expect(RNShare.open.mock.calls[0][0].email).toBeUndefined();
  });

  test('leaves the attachment readable for a mail app that sends later', async () => {
    await composeDraft();
    expect(readFileUri(RNShare.open.mock.calls[0][0].url)).toBe('%PDF');
  });

  test.each([
    { success: false, answer: 'Yes', expected: 'sent' },
    { success: true, answer: 'No', expected: 'cancelled' },
  ])(
    'reads $answer as $expected when success is $success',
    async ({ success, answer, expected }) => {
      RNShare.open.mockResolvedValue({ success });
      setAlertAnswer(answer);
      expect(await composeDraft()).toBe(expected);
    },
  );

  test('reads a dismissed alert as cancelled', async () => {
    alert.mockImplementation((_title, _message, _buttons, options) => options!.onDismiss!());
    expect(await composeDraft()).toBe('cancelled');
  });

  test('asks "Did you send it?" only once the app is in the foreground', async () => {
    AppState.currentState = 'background';
    const result = composeDraft();
    await waitFor(() => expect(AppState.addEventListener).toHaveBeenCalled());
    expect(alert).not.toHaveBeenCalled();

    const [, onStateChange] = jest.mocked(AppState.addEventListener).mock.calls[0];
    onStateChange('active');
    await result;
    expect(alert.mock.calls[0][0]).toBe('Did you send it?');
  });

  test('is unavailable when no app handles mailto', async () => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
    expect(await composeDraft()).toBe('unavailable');
    expect(RNShare.open).not.toHaveBeenCalled();
  });

  test('rejects when the chooser cannot open', async () => {
    RNShare.open.mockRejectedValue(new Error('Something went wrong'));
    await expect(composeDraft()).rejects.toThrow('Something went wrong');
  });
});
