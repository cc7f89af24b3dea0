import { readPdf } from '../../e2e/support/readPdf';
import { addProject, createForm, setCompany, signPad, takeSentMail } from './support/steps';
import { expect, test } from './support/test';

test('a work order goes from New Form to the composer', async ({ app }) => {
  await setCompany(app);
  await addProject(app);
  await createForm(app, 'Work Order');
  await app.tap('To');
  await app.tap(/^Dana Whitfield/);
  await app.tap('Add item');
  await app.fill({
    'Item 1 description': 'Filter rack',
    'Item 1 quantity': '2',
    'Item 1 rate': '50.00',
    'Tax %': '5',
  });

  await app.tap('E-mail');
  expect(app.getScreenText()).toContain('Signature required');
  await app.tap('Sign now');
  await signPad(app);

  const mail = await takeSentMail(app);
  expect(mail).toMatchObject({
    to: ['dana@client.example'],
    subject: 'Work Order WO-0001 – Harbour View',
    body: expect.stringMatching(/WO-0001.*Job number: 2614.*Total: \$105\.00/s),
    attachments: [{ name: expect.stringMatching(/^WO-0001.*\.pdf$/) }],
  });
  const pdf = await readPdf(mail.attachments[0].bytes);
  expect(pdf.text).toMatch(/Northline Mechanical.*Filter rack.*\$105\.00.*Dana Whitfield/);
  expect(app.listNames()).toContain('Sent');
});
