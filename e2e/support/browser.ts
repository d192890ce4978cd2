import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

function findBrowser() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  const found = [...onPath, ...USUAL_PLACES, chromium.executablePath()].find(existsSync);
  if (found) return found;
  const installer = require.resolve('@playwright/test/cli');
  execFileSync(process.execPath, [installer, 'install', 'chromium'], { stdio: 'inherit' });
  return chromium.executablePath();
}

export const launchOptions = {
  executablePath: (process.env.CHROME_PATH ||= findBrowser()),
  args: ['--disable-quic'],
};

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'UTC' };
