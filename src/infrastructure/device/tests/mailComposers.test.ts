import { waitFor } from '@testing-library/react-native';
import { Alert, AppState, Linking } from 'react-native';
import {
  describeOnBothPlatforms,
  device,
  nativeModules,
  simulatePlatform,
} from '../../../../test/standIns/nativeModules';
import { testLocale } from '../../../../test/standIns/testLocale';
import { createDevicePorts } from '../createDevicePorts';

const pdfBytes = Buffer.from('%PDF');
const draft = {
  to: ['client@example.com', 'office@example.com'],
  subject: 'Work Order WO-0007 – Harbour Tower',
  body: 'Total: $210.00\n<b>plain text</b>',
  attachmentUri: 'tmp/built.pdf',
  attachmentName: 'WO-0007.pdf',
  onDraftSaved: () => undefined,
};
const composeDraft = (overrides = {}) =>
  createDevicePorts().mail.compose({ ...draft, ...overrides }, testLocale);
const writePdf = () => createDevicePorts().files.writeText(draft.attachmentUri, '%PDF');

const alert = jest.spyOn(Alert, 'alert');
const setAlertAnswer = (label: string) =>
  alert.mockImplementation((_title, _message, buttons) =>
    buttons!.find(button => button.text === label)!.onPress!(),
  );

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  setAlertAnswer('No');
});

describeOnBothPlatforms(platform => {
  test.each([
    ['saved', 'Saved as draft', 1],
    ['cancelled', 'No', 0],
    ['sent', 'Yes', 0],
  ] as const)(
    'reports a saved draft only if there is one: %s',
    async (mailResult, answer, expectedCount) => {
      const onDraftSaved = jest.fn();
      await writePdf();
      device.user.mailResult = mailResult;
      setAlertAnswer(answer);
      await composeDraft({ onDraftSaved });
      expect(onDraftSaved).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('attaches additional files after the PDF', async () => {
    const drawing = { path: 'images/a.png', name: 'Level 2 #3.png', mimeType: 'image/png' };
    await writePdf();
    await createDevicePorts().files.writeText(drawing.path, 'drawing');

    await composeDraft({ additionalAttachments: [drawing] });

    const [{ attachments }] = platform === 'ios' ? device.mails : device.shares;
    expect(attachments).toMatchObject([
      { name: 'WO-0007.pdf', bytes: pdfBytes },
      { name: drawing.name, bytes: Buffer.from('drawing') },
    ]);
  });
});

describe('only on ios', () => {
  simulatePlatform('ios');
  beforeEach(writePdf);

  test('fills in the composer and attaches the PDF', async () => {
    await composeDraft();
    expect(device.mails).toEqual([
      {
        to: draft.to,
        subject: draft.subject,
        body: draft.body,
        isHtml: false,
        attachments: [{ name: 'WO-0007.pdf', mimeType: 'application/pdf', bytes: pdfBytes }],
      },
    ]);
  });

  test.each([
    ['sent', 'sent'],
    ['saved', 'cancelled'],
    ['cancelled', 'cancelled'],
    ['not_available', 'unavailable'],
  ] as const)('reads the result %s as %s', async (mailResult, expected) => {
    device.user.mailResult = mailResult;
    expect(await composeDraft()).toBe(expected);
  });

  test('rejects when the composer fails', async () => {
    device.user.mailResult = 'failed';
    await expect(composeDraft()).rejects.toThrow('Mail could not send the message (failed).');
  });
});

describe('only on android', () => {
  simulatePlatform('android');
  beforeEach(writePdf);

  test('fills in the send intent', async () => {
    await composeDraft();
    expect(device.shares).toMatchObject([
      {
        intent: { action: 'SEND', type: 'application/pdf' },
        subject: draft.subject,
        body: draft.body,
        attachments: [{ name: 'WO-0007.pdf', bytes: pdfBytes }],
      },
    ]);
  });

  test('gives the intent one address for each recipient', async () => {
    await composeDraft();
    expect(device.shares[0].to).toEqual(['client@example.com', 'office@example.com']);
  });

  test('sends no blank address when there are no recipients', async () => {
    await composeDraft({ to: [] });
    expect(device.shares[0].to).toEqual([]);
  });

  test('leaves the attachment readable for a mail app that sends later', async () => {
    await composeDraft();
    expect(device.fileSystem.listFiles()).toContainEqual(expect.stringMatching(/WO-0007\.pdf$/));
  });

  test.each([
    { success: false, answer: 'Yes', expected: 'sent' },
    { success: true, answer: 'Saved as draft', expected: 'cancelled' },
    { success: true, answer: 'No', expected: 'cancelled' },
  ])(
    'reads $answer as $expected when success is $success',
    async ({ success, answer, expected }) => {
      jest.spyOn(nativeModules.RNShare, 'open').mockResolvedValue({ success });
      setAlertAnswer(answer);
      expect(await composeDraft()).toBe(expected);
    },
  );

  test('reads a dismissed alert as a saved draft', async () => {
    const onDraftSaved = jest.fn();
    alert.mockImplementation((_title, _message, _buttons, options) => options!.onDismiss!());
    expect(await composeDraft({ onDraftSaved })).toBe('cancelled');
    expect(onDraftSaved).toHaveBeenCalled();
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
    expect(device.shares).toEqual([]);
  });

  test('rejects when the chooser cannot open', async () => {
    device.user.shareResult = 'failed';
    await expect(composeDraft()).rejects.toThrow('Something went wrong');
  });
});
