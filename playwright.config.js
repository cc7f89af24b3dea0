const { defineConfig } = require('@playwright/test');
const { chromiumOptions } = require('./test/chromium');

const port = Number(process.env.E2E_PORT ?? 5273);

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    // Wide enough for the panel beside the phone.
    viewport: { width: 1000, height: 884 },
    locale: 'en-CA',
    timezoneId: 'America/Vancouver',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  webServer: {
    // With a stale dependency cache, Vite would reload the page in the middle of the first test.
    command: `npm run dev -- --force --host 127.0.0.1 --port ${port} --strictPort`,
    url: `http://127.0.0.1:${port}`,
    timeout: 120_000,
  },
});
