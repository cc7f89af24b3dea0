import { expect } from './app';

/** The first form number of each registered type, from the prefixes in Settings. Ends on Forms. */
export async function listSampleNumbers(app) {
  await app.tap('Settings', 'tab');
  await app.tap('Form numbers');
  const prefixInputs = app.page.getByRole('textbox', { name: / prefix$/ });
  await expect(prefixInputs.first()).toBeVisible();
  const prefixes = await prefixInputs.evaluateAll(inputs => inputs.map(input => input.value));
  await app.tap('Back');
  await app.tap('Forms', 'tab');
  return prefixes.map(prefix => `${prefix}0001`);
}
