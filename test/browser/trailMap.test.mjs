import assert from 'node:assert/strict';
import { afterEach, beforeEach, it } from 'node:test';

import { openApp } from '../../dev/browser/openApp.mjs';
import { pinchMap } from '../../dev/screenshots/mapSteps.mjs';
import { setUpStack } from './setUpStack.mjs';

const MAP_CENTRE = { x: 195, y: 220 };

const environment = setUpStack();
let app;

beforeEach(async () => {
  app = await openApp(environment.browser, environment.stack.previewUrl);
  await app.pressButton(/Whinlatter/);
  await app.pressButton('Beck and Larch Loop');
});

afterEach(() => app.close());

/** Returns the dot's width on screen, and its centre as percentages of the map image. */
async function measureDot() {
  const dotElement = await app.screen.getByRole('img', { name: 'Your position' }).elementHandle();
  // While the zoom changes, the two boxes would come from different frames.
  await dotElement.waitForElementState('stable');

  const dot = await dotElement.boundingBox();
  const map = await app.screen.getByRole('img', { name: 'Map of Beck and Larch Loop' }).boundingBox();

  return {
    width: Math.round(dot.width),
    xPercent: ((100 * (dot.x + dot.width / 2 - map.x)) / map.width).toFixed(1),
    yPercent: ((100 * (dot.y + dot.height / 2 - map.y)) / map.height).toFixed(1)
  };
}

const ZOOM_ACTIONS = {
  'a pinch': () => pinchMap(app, MAP_CENTRE, 3),
  'a double tap': () => app.page.mouse.dblclick(MAP_CENTRE.x, MAP_CENTRE.y),
  recentring: () => app.pressButton('Centre on my position')
};

for (const [actionName, zoomMap] of Object.entries(ZOOM_ACTIONS)) {
  it(`keeps the position dot's size and map feature after ${actionName}`, async () => {
    const expectedDot = await measureDot();

    await zoomMap();
    await app.screen.getByRole('button', { name: 'Zoom out' }).waitFor();

    assert.deepEqual(await measureDot(), expectedDot);
  });
}
