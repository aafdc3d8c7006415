const { existsSync } = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const INSTALLED = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** The path of CHROME_PATH, the system's Chrome or Chromium, or Playwright's own; undefined if there is none. */
exports.findBrowser = () => {
  const onPath = (process.env.PATH ?? '').split(path.delimiter).flatMap(folder => NAMES.map(name => path.join(folder, name)));
  const playwrights = require('@playwright/test').chromium.executablePath();
  return [process.env.CHROME_PATH, ...onPath, ...INSTALLED, playwrights].find(file => file && existsSync(file));
};
