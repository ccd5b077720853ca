import { openForest, stallRequests } from '../steps.mjs';

async function openGallery(app) {
  await openForest(app, 'Whinlatter');
  await app.pressButton('See all');
}

/** Returns the loaded, loading, empty and offline scenes of a screen that needs a connection. */
function createLiveScenes(name, urlPattern, openScreen) {
  const openAndWaitFor = text => app => openScreen(app).then(() => app.waitForText(text));

  return [
    { name, run: app => openScreen(app).then(() => app.screen.getByRole('link').first().waitFor()) },
    { name: `${name}-loading`, prepare: page => stallRequests(page, urlPattern), run: openScreen },
    {
      name: `${name}-empty`,
      prepare: page => page.route(urlPattern, route => route.fulfill({ json: [] })),
      run: openAndWaitFor(/^No /)
    },
    {
      name: `${name}-offline`,
      prepare: page => page.route(urlPattern, route => route.abort()),
      run: openAndWaitFor('Needs a connection')
    }
  ];
}

export default [
  ...createLiveScenes('stays', '**/accommodation?*', app => app.pressButton(/^Stays/)),
  { name: 'stays-denied', query: { location: 'denied' }, run: app => app.pressButton(/^Stays/) },
  ...createLiveScenes('gallery', '**/gallery/*', openGallery),
  ...createLiveScenes('news', '**/news?*', app => app.pressButton(/^News/))
];
