import { dragMap, getMarker, openMap, zoomInOnPosition } from '../mapSteps.mjs';
import { KESWICK, openForest, stallRequests } from '../steps.mjs';

const EDWINSTOWE = { lat: 53.2, lng: -1.05 };
const PICKERING = { lat: 54.2456, lng: -0.7776 };
const GRIZEDALE = { lat: 54.33852, lng: -3.02244 };
const FALSTONE = { lat: 55.18, lng: -2.435 };

async function openLocalMap(app) {
  await openMap(app);
  await app.pressButton('Show my location');
  await app.screen.locator('img[src*="/roads/10/"]').first().waitFor();
}

async function previewDownloadedForest(app, forestName, markerName = forestName) {
  await openForest(app, forestName);
  await app.pressButton('Download for offline');
  await app.waitForText('Ready offline');
  await app.pressButton('Back');
  await openLocalMap(app);
  await getMarker(app, markerName).click();
}

async function openList(app) {
  await openMap(app);
  await app.pressButton('List');
}

async function clearFilters(app) {
  for (const checkbox of await app.screen.getByRole('checkbox').all()) {
    await checkbox.click();
  }
}

const failSiteRequests = page => page.route(/:\d+\/(forests|accommodation)$/, route => route.abort());
const stallSiteRequests = page => stallRequests(page, /:\d+\/(forests|accommodation)$/);

export default [
  { name: 'map', position: KESWICK, run: openMap },
  { name: 'map-england', query: { location: 'denied' }, run: openMap },
  {
    name: 'map-forest',
    position: PICKERING,
    run: app => openLocalMap(app).then(() => getMarker(app, 'Dalby Forest').click())
  },
  {
    name: 'map-stay',
    position: FALSTONE,
    run: app => openLocalMap(app).then(() => getMarker(app, 'Dark Sky Cabins').click())
  },
  { name: 'map-downloaded-forest', position: PICKERING, run: app => previewDownloadedForest(app, 'Dalby Forest') },
  {
    name: 'map-trail-maps',
    position: PICKERING,
    run: app => previewDownloadedForest(app, 'Dalby Forest').then(() => app.pressButton('Show trail maps'))
  },
  {
    name: 'map-closed-trail',
    position: GRIZEDALE,
    async run(app) {
      await previewDownloadedForest(app, 'Grizedale', 'Your position');
      await app.pressButton('Show trail maps');
      await app.screen.getByRole('radio', { name: 'Crag Top Circuit' }).click();
    }
  },
  { name: 'map-close-up', position: KESWICK, run: app => openLocalMap(app).then(() => zoomInOnPosition(app, 2)) },
  {
    name: 'map-offline',
    position: EDWINSTOWE,
    async run(app) {
      await openLocalMap(app);
      await getMarker(app, '3 places').click();
      await app.goOffline();
    }
  },
  { name: 'map-loading', prepare: stallSiteRequests, run: openMap },
  { name: 'map-first-launch-offline', prepare: failSiteRequests, run: openMap },
  { name: 'map-no-types', run: app => openMap(app).then(() => clearFilters(app)) },
  {
    name: 'map-settings-prompt',
    query: { location: 'denied' },
    run: app => openMap(app).then(() => app.pressButton('Show my location'))
  },
  {
    name: 'map-last-known-position',
    position: KESWICK,
    prepare: page => page.clock.install(),
    async run(app) {
      await openMap(app);
      await app.page.evaluate(() => window.spinney.platform.location.setPosition(null));
      await app.page.clock.fastForward('05:30');
    }
  },
  {
    name: 'map-outside-england',
    query: { location: 'denied' },
    run: app => openMap(app).then(() => dragMap(app, { x: 20, y: 160 }, { x: 20, y: 420 }))
  },
  {
    name: 'map-storage-full',
    async run(app) {
      await app.page.evaluate(() => {
        window.spinney.platform.tileSource = { copyTo: () => Promise.reject(new Error('ENOSPC')) };
      });
      await app.selectTab('Map');
      await app.waitForText("Can't set up the map");
    }
  },
  { name: 'map-list', position: KESWICK, run: openList },
  { name: 'map-list-loading', prepare: stallSiteRequests, run: openList },
  { name: 'map-list-first-launch-offline', prepare: failSiteRequests, run: openList },
  { name: 'map-list-no-types', run: app => openList(app).then(() => clearFilters(app)) },
  {
    name: 'map-unavailable',
    query: { map: 'unavailable', location: 'denied' },
    run: app => app.selectTab('Map').then(() => app.waitForText('Alice Holt'))
  }
];
