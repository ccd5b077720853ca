import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { it } from 'node:test';

import { openApp } from '../../dev/browser/openApp.mjs';
import { openForest } from '../../dev/screenshots/steps.mjs';
import { setUpStack } from './setUpStack.mjs';

const WHINLATTER_CAR_PARK = { lat: 54.60947, lng: -3.22883 };
const HERO_WIDTH_PX = 1600;
const TRAIL_MAP_WIDTH_PX = 2520;
// The server can answer from its cache for this long after an import.
const SERVER_CACHE_DELAY_MS = 2000;
const CLOSURE_CSV =
  'id,forest_id,severity,title,starts_at\nkielder-storm,kielder,closed,Storm damage,2020-01-01 00:00\n';

const environment = setUpStack();

async function downloadForest(testContext, forestName) {
  const app = await openApp(environment.browser, environment.stack.previewUrl, { position: WHINLATTER_CAR_PARK });
  testContext.after(() => app.close());

  await openForest(app, forestName);
  await app.pressButton('Download for offline');
  await app.waitForText('Ready offline');

  return app;
}

/** The preview shows a downloaded file through a blob: URL, so the browser's HTTP cache cannot supply this image. */
function waitForDownloadedImage({ page }, widthPx) {
  return page.waitForFunction(
    expectedWidthPx =>
      [...document.querySelectorAll('[data-testid="visible-screen"] img[src^="blob:"]')].some(
        image => image.naturalWidth === expectedWidthPx
      ),
    widthPx
  );
}

it('shows "Update available" and then a closure that an editor published', async testContext => {
  const app = await downloadForest(testContext, 'Kielder');
  const contentDirectory = await mkdtemp(path.join(tmpdir(), 'spinney-closure-'));
  testContext.after(() => rm(contentDirectory, { recursive: true }));

  await writeFile(path.join(contentDirectory, 'notices.csv'), CLOSURE_CSV);
  await environment.stack.importContent(contentDirectory);
  await app.page.waitForTimeout(SERVER_CACHE_DELAY_MS);
  await app.pressButton('Back');
  await app.selectTab('Saved');

  await app.waitForText('Update available');
  await app.pressButton(/^Kielder/);
  await app.waitForText('Storm damage');
  assert.deepEqual(app.errors, []);
});

// This test is last because it stops the server.
it('opens a downloaded forest with its hero, trail, map and position after the server stops', async testContext => {
  const app = await downloadForest(testContext, 'Whinlatter');

  await environment.stack.stopApiServer();
  await app.page.reload();
  await app.selectTab('Saved');
  await app.pressButton(/^Whinlatter/);

  await app.waitForText('Beck and Larch Loop');
  await app.waitForText('Offline — showing saved information from');
  await waitForDownloadedImage(app, HERO_WIDTH_PX);

  await app.pressButton('Beck and Larch Loop');

  await waitForDownloadedImage(app, TRAIL_MAP_WIDTH_PX);
  await app.screen.getByLabel('Your position', { exact: true }).waitFor();
  assert.deepEqual(app.errors, []);
});
