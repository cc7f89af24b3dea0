import type { OutgoingMessage } from '../../../nativeModules/fakeDevice';
import type { AppDriver } from '../../driver/AppDriver';
import { createScreenError } from '../../driver/findElement';

export const zigzag: [number, number][] = [
  [0.1, 0.6],
  [0.3, 0.3],
  [0.5, 0.7],
  [0.7, 0.3],
  [0.9, 0.6],
];

export async function tapIfPresent(app: AppDriver, name: string): Promise<void> {
  if (app.hasElement(name, 'button')) {
    await app.tap(name);
  }
}

/** Starts on any tab and ends on Forms. */
export async function setCompany(app: AppDriver, name = 'Northline Mechanical'): Promise<void> {
  await app.tap('Settings', 'tab');
  await app.tap('Company');
  await app.fill({ 'Company name': name });
  await app.tap('Save');
  await app.tap('Forms', 'tab');
}

/** Adds Harbour View, with two contacts. Starts on any tab and ends on Forms. */
export async function addProject(app: AppDriver): Promise<void> {
  await app.tap('Projects', 'tab');
  await app.tap('New project');
  await app.fill({ 'Project name': 'Harbour View', 'Job number': '2614' });
  await app.tap('Add contact');
  await app.fill({ 'Contact 1 name': 'Dana Whitfield', 'Contact 1 e-mail': 'dana@client.example' });
  await app.tap('Add contact');
  await app.fill({ 'Contact 2 name': 'Raj Patel', 'Contact 2 e-mail': 'raj@builder.example' });
  await app.tap('Save');
  await app.tap('Forms', 'tab');
}

/** From the Forms tab, on the last project, or on a new one if there is none. */
export async function createForm(app: AppDriver, typeName: string): Promise<void> {
  await app.tap('New form');
  if (app.hasElement('Project name', 'textbox')) {
    await app.fill({ 'Project name': 'Harbour View' });
  }
  await app.tap(typeName);
}

/** From the editor of the form to bill. */
export async function createInvoice(app: AppDriver): Promise<void> {
  await app.tap('More');
  await app.tap('Create invoice');
  await tapIfPresent(app, 'Use separate numbers');
}

export async function expandDetails(app: AppDriver): Promise<void> {
  for (const name of app.listNames('button').filter(each => /more.* details/i.test(each))) {
    if (!app.getElement(name, 'button').props.accessibilityState?.expanded) {
      await app.tap(name);
    }
  }
}

/** Signs on the open pad. */
export async function signPad(app: AppDriver, signerName = 'Dana Whitfield'): Promise<void> {
  await app.fill({ 'Signer name': signerName });
  await app.draw('Signature pad', zigzag);
  await app.tap('Done');
}

/**
 * Removes and returns the only message that reached the mail library: react-native-mail on iOS,
 * and react-native-share on Android, where the app then asks whether it was sent.
 */
export async function takeSentMail(app: AppDriver): Promise<OutgoingMessage> {
  const messages = (app.device.isIos ? app.device.mails : app.device.shares).splice(0);
  if (messages.length !== 1) {
    throw createScreenError(app.host.rootView, `The composer opened ${messages.length} times.`);
  }
  if (!app.device.isIos) {
    await app.answerAlert('Yes');
  }
  return messages[0] as OutgoingMessage;
}
