import { readPdf } from '../../e2e/support/readPdf';
import { addProject, createForm, setCompany, takeSentMail } from './support/steps';
import { expect, test } from './support/test';

async function createRfi(app) {
  await setCompany(app);
  await createForm(app, 'RFI');
  await app.fill({ Subject: 'Duct clash', Question: 'May the duct drop?' });
}

test('Share hands the PDF to the share sheet', async ({ app }) => {
  await createRfi(app);
  await app.tap('More');
  await app.tap('Share');

  expect(app.device.shares).toHaveLength(1);
  const [attachment] = app.device.shares[0].attachments;
  expect(attachment.name).toMatch(/^RFI-0001.*\.pdf$/);
  expect((await readPdf(attachment.bytes)).text).toContain('May the duct drop?');
});

test('a pinch enlarges the preview', async ({ app }) => {
  await createRfi(app);
  await app.tap('Preview PDF');
  const initialWidth = app.getElement('Page 1').frame.width;

  await app.pinch('Page 1', 2);

  expect(app.getElement('Page 1').frame.width).toBeGreaterThanOrEqual(initialWidth * 2);
});

test('a double tap on E-mail opens one composer', async ({ app }) => {
  await createRfi(app);
  await app.doubleTap('E-mail');

  expect((await takeSentMail(app)).subject).toContain('RFI-0001');
  expect([...app.device.mails, ...app.device.shares]).toEqual([]);
});

test('an e-mail that is saved as a draft can be marked as sent later', async ({ app }) => {
  await createRfi(app);
  app.device.user.mailResult = 'saved';
  await app.tap('E-mail');
  if (!app.device.isIos) {
    await app.answerAlert('Saved as draft');
  }
  await app.tap('Mark as sent');

  expect(app.listNames()).toContain('Sent');
});

test('each recipient reaches the composer as a separate address', async ({ app }) => {
  await addProject(app);
  await createRfi(app);
  await app.tap('To');
  await app.tap(/^Dana Whitfield/);
  await app.tap('Copy to');
  await app.tap('Raj Patel', 'checkbox');
  await app.tap('E-mail');

  expect((await takeSentMail(app)).to).toEqual(['dana@client.example', 'raj@builder.example']);
});

test('History shows the copy that was sent', async ({ app }) => {
  await addProject(app);
  await createRfi(app);
  await app.tap('To');
  await app.tap(/^Dana Whitfield/);
  await app.tap('E-mail');
  await takeSentMail(app);

  await app.tap('More');
  await app.tap('History');
  expect(app.getScreenText()).toContain('dana@client.example');
  await app.tap(/^RFI-0001/);

  expect(app.listNames()).toContain('Page 1');
});

test('a standing choice of recipients is changed in the project editor', async ({ app }) => {
  await addProject(app);
  await createRfi(app);
  await app.tap('E-mail');
  await app.tap(/^Raj Patel/, 'checkbox');
  await app.tap('Use for every RFI on this project', 'checkbox');
  await app.doubleTap('Continue');
  expect((await takeSentMail(app)).to).toEqual(['raj@builder.example']);

  await app.tap('Back');
  await app.tap('Projects', 'tab');
  await app.tap(/^Harbour View/);
  await app.tap('More');
  await app.tap('Edit project');
  await app.tap('Dana Whitfield', 'checkbox');
  await app.tap('Save');
  await createForm(app, 'RFI');
  await app.fill({ Subject: 'Curb height' });
  await app.tap('E-mail');

  expect((await takeSentMail(app)).to).toEqual(['raj@builder.example', 'dana@client.example']);
});

test('a kill in the composer leaves the attached PDF as a pending copy', async ({
  app,
  relaunch,
}) => {
  await createRfi(app);
  app.device.user.mailResult = 'left_open';
  await app.tap('E-mail');
  const [mail] = [...app.device.mails, ...app.device.shares];

  const restarted = await relaunch(app);
  await restarted.tap(/^RFI-0001/);
  expect(restarted.getScreenText()).toMatch(/Draft.*Did RFI-0001 go out\?/s);
  await restarted.tap('Mark as sent');
  expect(restarted.listNames()).toContain('Sent');
  await restarted.tap('More');
  await restarted.tap('Share');

  expect(restarted.device.captures).toEqual([]);
  expect(restarted.device.shares[0].attachments[0].bytes).toEqual(mail.attachments[0].bytes);
});
