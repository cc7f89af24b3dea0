import { addProject, createForm, setCompany, takeSentMail, zigzag } from './support/steps';
import { expect, test } from './support/test';

async function drawSignature(app) {
  await app.draw('Signature pad', zigzag);
  await app.tap('Done');
}

async function createSignedAssessment(app) {
  await createForm(app, 'Hazard Assessment');
  await app.fill({ Task: 'Hang duct on level 3' });
  await app.tap('Pick hazards');
  await app.tap('Refrigerant');
  await app.tap('Done');
  await app.tap('Hazard 1 risk');
  await app.tap('Medium');
  await app.tap('Add worker');
  await app.fill({ 'Worker 1 name': 'Ana Silva' });
  await app.tap('Signatures');
  await drawSignature(app);
}

test('Start the day signs both forms and sends them in one e-mail', async ({
  launch,
  relaunch,
}) => {
  const firstDay = await launch({ startTime: Date.now() - 2 * 24 * 60 * 60 * 1000 });
  await setCompany(firstDay);
  await addProject(firstDay);
  await createSignedAssessment(firstDay);
  const app = await relaunch(firstDay, {
    startTime: Date.now(),
  });

  await app.doubleTap('Start the day');
  await app.tap('Topic');
  await app.tap('Noise');
  await app.tap('Sign both');
  await app.tap('Read Tool Box Meeting');
  await app.tap('Back');
  await drawSignature(app);
  await app.tap('E-mail');
  for (let formIndex = 0; formIndex < 2; formIndex++) {
    await app.tap('Dana Whitfield');
    await app.tap('Continue');
  }
  expect((await takeSentMail(app)).subject).toBe(
    'Hazard Assessment HA-0002, Tool Box Meeting TB-0001 – Harbour View',
  );
});

test('an addendum is added, signed and edited', async ({ app }) => {
  await createSignedAssessment(app);
  await app.tap('Add addendum');
  await app.tap('Add hazard to addendum 1');
  await app.fill({ 'Addendum 1 hazard 1 description': 'Wasp nest' });
  await app.tap('Addendum 1 hazard 1 risk');
  await app.tap('High');
  await app.tap('Sign addendum 1');
  await app.tap('Read');
  await app.tap('Back');
  await drawSignature(app);
  expect(app.getScreenText()).toContain('2 of 2 signed');

  await app.tap('Addendum 1 hazard 1 risk');
  await app.tap('Low');
  await app.tap('Edit anyway');
  expect(app.getScreenText()).toContain('1 of 2 signed');
});
