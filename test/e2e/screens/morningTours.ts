import { signAsCrew } from '../support/crew';
import { addHotWorkAddendum, createSignedAssessment, reloadTomorrow } from '../support/morning';
import { openView, waitForHeading } from './tourSteps';

export async function tourMorning(app, inspect) {
  await createSignedAssessment(app, ['Ana Silva']);
  await addHotWorkAddendum(app);
  await inspect('an addendum');
  await app.tap('Sign addendum 1');
  await signAsCrew(app, ['Ana Silva']);
  await app.tap('Back');

  await reloadTomorrow(app);
  await app.tap('Start the day');
  await waitForHeading(app, 'Who is here today');
  await inspect('Start the day');
  await openView(app, 'Sign both', 'Sign once for these');
  await inspect('the pad for two forms');
}
