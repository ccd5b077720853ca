import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { launchBrowser } from '../../dev/browser/launchBrowser.mjs';
import { openApp } from '../../dev/browser/openApp.mjs';
import { startTemporaryStack } from '../../dev/stack/temporaryStack.mjs';

let browser;
let stack;

before(async () => {
  browser = await launchBrowser();
  stack = await startTemporaryStack();
});

after(async () => {
  await browser?.close();
  await stack?.stop();
});

test('a forest found by town and starred gives directions after the server stops', async () => {
  const app = await openApp(browser, stack.previewUrl, { query: { location: 'denied' } });
  await app.screen.getByRole('searchbox').fill('keswick');
  await app.pressButton(/^Keswick/);
  await app.pressButton(/^Whinlatter/);
  await app.waitForText('Beck and Larch Loop');
  await app.screen.getByRole('switch', { name: 'Favourite' }).click();
  await app.pressButton('Back');

  await stack.stopApiServer();
  await app.page.reload();
  await app.waitForText('Offline — showing saved information');
  await app.pressButton(/^Whinlatter/);
  await app.waitForText('Beck and Larch Loop');
  await app.pressButton('Directions');

  assert.match(await app.page.getByRole('alertdialog').innerText(), /geo:54\.60947,-3\.22883/);
});
