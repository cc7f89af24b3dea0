import {
  addProject,
  createForm,
  setCompany,
  signPad,
  takeSentMail,
  tapIfPresent,
} from './support/steps';
import { expect, test } from './support/test';

test('a Daily Report takes the crew who signed, and its hours are shared as CSV', async ({
  app,
}) => {
  await createForm(app, 'Tool Box Meeting');
  await app.fill({ Topic: 'Ladders' });
  await app.tap('Signatures');
  await signPad(app, 'Mei Tanaka');
  await tapIfPresent(app, 'Stop signing');
  await app.tap('Back');

  await createForm(app, 'Daily Report');
  expect(app.getValue('Worker 1 name')).toBe('Mei Tanaka');
  await app.tap('Remove worker 1');
  await app.tap('Remove');
  await app.tap('Add those who signed');
  await app.tap('Add worker');
  await app.fill({
    'Worker 2 name': 'Ana Silva',
    'Worker 1 regular hours': '7:30',
    'Worker 1 overtime hours': '1',
  });
  await app.doubleTap('Same hours for the rest');
  await app.tap('Weekly hours');
  await app.tap('Previous week');
  await app.tap('Next week');
  await app.tap('Share CSV');

  const csv = app.device.shares[0].attachments[0].bytes.toString();
  expect(csv).toMatch(/"Ana Silva","Harbour View",,7.50,1.00,8.50.*\r\n"Mei Tanaka"/);
});

test('an Incident Report offers no standing recipients, and ticks nobody', async ({ app }) => {
  await setCompany(app);
  await addProject(app);
  await createForm(app, 'Incident Report');
  await app.tap('Injury', 'radio');
  await app.fill({ 'Injury and part of the body': 'Cut forearm' });
  await app.tap('Damage', 'radio');
  expect(app.getValue('Injury and part of the body')).toBe('Cut forearm');

  await app.tap('E-mail', 'button');
  await app.tap('Sign now');
  await signPad(app);
  expect(app.listNames('checkbox')).toEqual(['Dana Whitfield', 'Raj Patel']);
  await app.tap('Continue');

  expect((await takeSentMail(app)).to).toEqual([]);
});

test('a form keeps the checks of a pasted checklist after that is deleted', async ({ app }) => {
  await createForm(app, 'Checklist');
  await app.tap('Choose a checklist');
  await app.tap('New checklist');
  await app.fill({ 'Checklist name': 'Van', Checks: 'Outside:\n• Tires\n• Lights' });
  await app.tap('Save');
  await app.tap('Choose a checklist');
  await app.tap('Van');
  await app.tap('Back');

  await app.tap('Settings', 'tab');
  await app.tap('Checklists');
  await app.tap('Delete the checklist Van');
  await app.tap('Delete');
  await app.tap('Back');
  await app.tap('Forms', 'tab');
  await app.tap(/^CL-0001/);

  expect(app.getScreenText()).toMatch(/Outside.*Tires.*Lights/s);
});

test('choosing another checklist asks before it clears answers', async ({ app }) => {
  await createForm(app, 'Checklist');
  for (const name of [
    'Ladder inspection',
    'Harness inspection',
    'Hot work checklist',
    'Weekly site inspection',
  ]) {
    await app.tap('Choose a checklist');
    await app.tap(name);
  }
  await app.tap('Pass the rest');
  await app.tap('Tools have their guards');
  await app.fill({ 'Check 6 note': 'New grinder' });
  await app.tap('Done');

  await app.tap('Choose a checklist');
  await app.tap('Scissor lift inspection');
  await app.tap('Replace');

  expect(app.getScreenText()).toContain('Emergency stop works');
  expect(app.hasElement('Check 6 note')).toBe(false);
  expect(app.getElement('Pass the rest', 'button').props.accessibilityState?.disabled).toBeFalsy();
});
