// Playwright is only the test runner here. No browser starts.
const { defineConfig } = require('@playwright/test');

const tourProjects = ['ios', 'android'].flatMap(platform =>
  ['light', 'dark'].map(colorScheme => ({
    name: `${platform}-${colorScheme}`,
    testMatch: 'tours/*.spec.ts',
    use: { deviceSettings: { platform, colorScheme } },
  })),
);

module.exports = defineConfig({
  outputDir: '../../test-results/bundles',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  timeout: 180_000,
  reporter: 'list',
  projects: [{ name: 'unit', testMatch: 'unit/*.spec.ts' }, ...tourProjects],
});
