const GESTURE_STEP_COUNT = 6;
const DRAG_REST_MS = 200;
const PINCH_START_RADIUS_PX = 10;

export function getMarker(app, name) {
  return app.screen.locator('.leaflet-marker-pane').getByRole('button', { name, exact: true });
}

export async function openMap(app) {
  await app.selectTab('Map');
  await app.screen.locator('.leaflet-tile-loaded').first().waitFor();
}

export async function getMarkerCentre(marker) {
  const { x, y, width, height } = await marker.boundingBox();

  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags from `start` to `end`, and rests there so that the map does not coast. */
export async function dragMap({ page }, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: GESTURE_STEP_COUNT });
  await page.waitForTimeout(DRAG_REST_MS);
  await page.mouse.up();
}

/** Spreads two fingers around `{ x, y }`, which zooms in by `zoomChange` levels. */
export async function pinchMap(app, { x, y }, zoomChange) {
  const devTools = await app.page.context().newCDPSession(app.page);

  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    const radiusPx = PINCH_START_RADIUS_PX * 2 ** ((zoomChange * step) / GESTURE_STEP_COUNT);
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map(side => ({ x: x + side * radiusPx, y }))
    });
  }

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function zoomInOnPosition(app, zoomChange) {
  await pinchMap(app, await getMarkerCentre(getMarker(app, 'Your position')), zoomChange);
  await app.screen.locator('.leaflet-zoom-anim').waitFor({ state: 'detached' });
}
