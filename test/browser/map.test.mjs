import assert from 'node:assert/strict';
import { it } from 'node:test';

import { openApp } from '../../dev/browser/openApp.mjs';
import { dragMap, getMarker, getMarkerCentre, openMap, zoomInOnPosition } from '../../dev/screenshots/mapSteps.mjs';
import { KESWICK } from '../../dev/screenshots/steps.mjs';
import { setUpStack } from './setUpStack.mjs';

const environment = setUpStack();

it('pans, zooms and opens a forest after a relaunch without the server', async () => {
  const { browser, stack } = environment;
  const app = await openApp(browser, stack.previewUrl, { position: KESWICK });
  await openMap(app);
  await app.screen.getByText('Loading forests and stays').waitFor({ state: 'detached' });
  await stack.stopApiServer();
  await app.page.reload();
  await openMap(app);
  await app.waitForText('Offline — showing saved information from');

  await dragMap(app, { x: 40, y: 560 }, { x: 140, y: 560 });
  assert.equal(Math.round((await getMarkerCentre(getMarker(app, 'Your position'))).x), 295);

  await zoomInOnPosition(app, 3);
  await app.screen.locator('.leaflet-tile-loaded[src*="/roads/10/"]').first().waitFor();

  await getMarker(app, 'Dodd Wood').tap();
  await app.screen.getByTestId('site-preview').getByRole('button').tap();
  await app.screen.getByRole('heading', { name: 'Dodd Wood' }).waitFor();
  assert.deepEqual(app.errors, []);
});
