// Playwright is only the test runner here. No browser starts.
const { defineConfig } = require('@playwright/test');

// Colours do not depend on the language, nor layout on the colours, so the dark runs are translated.
const tourProjects = [
  ['ios', 'light'],
  ['ios', 'dark', 'fr'],
  ['android', 'light'],
  ['android', 'dark', 'es'],
].map(([platform, colorScheme, screenLanguage]) => ({
  name: [platform, colorScheme, screenLanguage].filter(Boolean).join('-'),
  testMatch: 'tours/*.spec.ts',
  use: { deviceSettings: { platform, colorScheme }, screenLanguage },
}));

module.exports = defineConfig({
  outputDir: '../../test-results/bundles',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  timeout: 180_000,
  reporter: 'list',
  projects: [{ name: 'unit', testMatch: 'unit/*.spec.ts' }, ...tourProjects],
});
