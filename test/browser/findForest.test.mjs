import assert from 'node:assert/strict';
import { it } from 'node:test';

import { openApp } from '../../dev/browser/openApp.mjs';
import { setUpStack } from './setUpStack.mjs';

const environment = setUpStack();

it('gives directions to a forest found by town and starred, after the server stops', async () => {
  const { browser, stack } = environment;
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
