const baseConfig = require('../../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  outputDir: '../../test-results',
  use: { ...baseConfig.use, deviceScaleFactor: 1.5 },
};
