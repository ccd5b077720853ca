import { chromium } from 'playwright-core';
import which from 'which';

export async function launchBrowser() {
  const executablePath = process.env.CHROMIUM_PATH || (await which('chromium', { nothrow: true }));
  if (!executablePath) {
    throw new Error('"chromium" is not on PATH. Set CHROMIUM_PATH to a Chromium or Chrome executable.');
  }

  return chromium.launch({ executablePath });
}
