import { createForm, setCompany, takeSentMail } from './support/steps';
import { expect, test } from './support/test';

const drawings = ['M-201 Level 2.pdf', 'M-601 Dampers 🔥.pdf'].map((name, index) => ({
  name,
  mimeType: 'application/pdf',
  bytes: Buffer.from([0x25, 0x50, 0x44, 0x46, 0xff, 0x00, index]),
}));
const selectNameAndBytes = files => files.map(({ name, bytes }) => ({ name, bytes }));

test('a transmittal’s three files are mailed, and open from History after a restore', async ({
  app,
  launch,
}) => {
  await setCompany(app);
  await createForm(app, 'Transmittal');
  app.device.user.pickedDocuments = drawings;
  await app.doubleTap('Attach file');
  expect(app.getValue('Item 2 description')).toBe('M-601 Dampers 🔥');
  await app.tap('E-mail', 'button');
  const [pdf, ...mailedDrawings] = (await takeSentMail(app)).attachments;
  expect(selectNameAndBytes(mailedDrawings)).toEqual(selectNameAndBytes(drawings));

  await app.tap('Back');
  await app.tap('Settings', 'tab');
  await app.tap('Backup and restore');
  await app.tap('Save backup');
  const newPhone = await launch();
  newPhone.device.user.pickedDocuments = app.device.savedDocuments;
  await newPhone.tap('Settings', 'tab');
  await newPhone.tap('Backup and restore');
  await newPhone.tap('Choose a backup');
  await newPhone.tap('It replaces that phone', 'radio');
  await newPhone.tap('Restore');
  await newPhone.tap('Show forms');

  await newPhone.tap(/^TR-0001/);
  await newPhone.tap('More');
  await newPhone.tap('History');
  await newPhone.tap('TR-0001', 'button');
  await newPhone.tap('Share');
  expect(newPhone.device.shares[0].attachments).toEqual(selectNameAndBytes([pdf, ...drawings]));
  await newPhone.tap('2 attached files');
  for (const { name } of drawings) {
    await newPhone.doubleTap(`Open file ${name}`);
  }
  expect(selectNameAndBytes(newPhone.device.viewedDocuments)).toEqual(selectNameAndBytes(drawings));
});

test('an empty file is named, and the other is attached and can be removed', async ({ app }) => {
  await createForm(app, 'Work Order');
  await app.tap('More details: photos and files');
  app.device.user.pickedDocuments = [{ name: 'Blank.pdf', bytes: Buffer.alloc(0) }, drawings[0]];

  await app.tap('Attach file');
  expect(app.getScreenText()).toContain('Blank.pdf is empty.');
  await app.tap('OK');
  await app.tap(`Remove file ${drawings[0].name}`);
  await app.tap('Remove');

  expect(app.hasElement(/^Open file/)).toBe(false);
});

test('a file with no viewer answers an RFI, and offers Share', async ({ app }) => {
  await setCompany(app);
  await createForm(app, 'RFI');
  await app.fill({ Subject: 'Duct clash' });
  await app.tap('E-mail', 'button');
  await takeSentMail(app);
  app.device.user.pickedDocuments = [{ name: 'SK-4.dwg', bytes: Buffer.from('cad') }];

  await app.tap('Attach to answer');
  expect(app.hasElement('Answered')).toBe(true);
  await app.tap('Open file SK-4.dwg');
  await app.tap('Share');

  expect(app.device.shares[0].attachments).toMatchObject([{ name: 'SK-4.dwg' }]);
});
