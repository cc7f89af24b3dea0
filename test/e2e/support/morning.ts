import { addCrew, signAsCrew } from './crew';

/** From the Forms tab to the editor of an assessment that `names` have signed. */
export async function createSignedAssessment(app, names) {
  await app.newForm('Hazard Assessment');
  await app.fill({ Task: 'Replace compressor on RTU-2', Location: 'Roof, north side' });
  await app.tap('Pick hazards');
  await app.tap('Roof edge or skylight', 'checkbox');
  await app.tap('Refrigerant', 'checkbox');
  await app.tap('Done');
  await app.select('Hazard 1 risk', 'High');
  await app.select('Hazard 2 risk', 'Medium');
  await app.tap('Hard hat', 'checkbox');
  await addCrew(app, 'Worker', names);
  await app.tap('Signatures');
  await signAsCrew(app, names);
}

/** Reloads the app a day later, on the Forms tab. */
export async function reloadTomorrow({ page }) {
  await page.clock.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  await page.reload();
}

/** In the editor of a signed assessment. */
export async function addHotWorkAddendum(app) {
  await app.tap('Add addendum');
  await app.tap('Pick hazards for addendum 1');
  await app.tap('Hot work', 'checkbox');
  await app.tap('Done');
  await app.select('Addendum 1 hazard 1 risk', 'High');
}
