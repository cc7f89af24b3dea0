import { addProject, createForm, setCompany, takeSentMail } from './support/steps';
import { expect, test } from './support/test';

async function createRfis(app) {
  await setCompany(app);
  await addProject(app);
  for (const [Subject, Question] of [
    ['Duct clash', 'Can the plenum move?'],
    ['Beam height', 'Is the soffit fixed?'],
  ]) {
    await createForm(app, 'RFI');
    await app.fill({ Subject, Question });
    await app.tap('Back');
  }
}

const listRowNames = app => app.listNames('button').filter(name => /^RFI-/.test(name));

test('a word in a form’s body is found after a relaunch, within chosen dates', async ({
  app,
  relaunch,
}) => {
  await createRfis(app);
  const restarted = await relaunch(app);
  await restarted.tap('Dates');
  await restarted.tap('This month');
  await restarted.tap('Dates');
  await restarted.tap('Choose dates');
  await restarted.fill({ 'Search forms': 'plen' });

  expect(listRowNames(restarted)).toEqual([expect.stringMatching(/^RFI-0001/)]);
});

test('an export reaches the share sheet once, and shows in History', async ({ app }) => {
  await createRfis(app);
  await app.tap('Select or export');
  await app.tap('Export records');
  await app.tap('This month', 'radio');
  await app.tap('Choose dates', 'radio');
  await app.tap('Choose types', 'radio');
  await app.tap('RFI', 'checkbox');
  await app.tap('Choose projects', 'radio');
  await app.tap('Harbour View', 'checkbox');
  await app.doubleTap(/^Export.* 2 /);
  expect(app.device.shares).toHaveLength(1);

  await app.tap('Back');
  await app.tap(/^RFI-0001/);
  expect(app.listNames('button')).not.toContain('Mark as sent');
  await app.tap('More');
  await app.tap('History');
  expect(app.getScreenText()).toMatch(/Exported or attached/i);
});

test('selected forms with the same recipients share one e-mail', async ({ app }) => {
  await createRfis(app);
  await app.longPress(/^RFI-0001/);
  await app.tap(/^RFI-0002/, 'checkbox');
  await app.tap('E-mail');
  for (const number of ['RFI-0001', 'RFI-0002']) {
    expect(app.getScreenText()).toContain(number);
    await app.tap(/^Raj Patel/, 'checkbox');
    await app.tap('Continue');
  }

  expect((await takeSentMail(app)).subject).toMatch(/RFI-0001.*RFI-0002/);
  expect(app.listNames('button')).toContain('New form');
});

test('all the forms of a project are selected and shared together', async ({ app }) => {
  await createRfis(app);
  await app.tap('Projects', 'tab');
  await app.tap(/^Harbour View/);
  await app.tap('More');
  await app.tap('Select forms');
  await app.tap('Select all');
  await app.tap('Share');

  expect(app.device.shares).toHaveLength(1);
  expect(app.device.shares[0].subject).toMatch(/RFI-0001.*RFI-0002/);
});
