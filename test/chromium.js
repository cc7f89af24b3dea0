const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const names = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Launch options for the Chromium named by CHROMIUM_PATH, or else the one on PATH. */
exports.chromiumOptions = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    names
      .flatMap(name => (process.env.PATH ?? '').split(delimiter).map(folder => join(folder, name)))
      .find(path => existsSync(path));
  if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
};
