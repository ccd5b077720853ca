import { openForest, stallRequests } from '../steps.mjs';

const EVENTS_URL = '**/events?*';

async function openEvents(app, expectedText = /\d\d:\d\d/) {
  await app.selectTab('Events');
  await app.waitForText(expectedText);
}

async function openForestEvents(app, forestName) {
  await openForest(app, forestName);
  await app.pressButton('All events');
}

/** Answers the first page with 50 copies of one event, and fails every later page. */
async function failSecondPage(route) {
  if (route.request().url().includes('offset=50')) {
    return route.abort();
  }

  const response = await route.fetch();
  const [event] = await response.json();

  return route.fulfill({
    response,
    json: Array.from({ length: 50 }, (_, index) => ({ ...event, id: `event-${index}` }))
  });
}

export default [
  { name: 'events', run: openEvents },
  { name: 'events-loading', prepare: page => stallRequests(page, EVENTS_URL), run: app => app.selectTab('Events') },
  {
    name: 'events-empty',
    prepare: page => page.route(EVENTS_URL, route => route.fulfill({ json: [] })),
    run: app => openEvents(app, 'No upcoming events')
  },
  {
    name: 'events-nothing-saved',
    prepare: page => page.route(EVENTS_URL, route => route.abort()),
    run: app => openEvents(app, 'Needs a connection')
  },
  { name: 'events-offline', run: app => openEvents(app).then(app.goOffline) },
  {
    name: 'events-next-page-failed',
    prepare: page => page.route(EVENTS_URL, failSecondPage),
    async run(app) {
      await openEvents(app);
      await app.screen.getByRole('progressbar').scrollIntoViewIfNeeded();
      await app.waitForText('Later events will load');
      await app.scrollToText('Later events will load');
    }
  },
  {
    name: 'events-offline-no-match',
    async run(app) {
      await openForestEvents(app, 'Savernake');
      await app.waitForText('No events match');
      await app.goOffline();
    }
  },
  { name: 'events-categories', run: app => openEvents(app).then(() => app.pressButton('All categories')) },
  { name: 'events-forests', run: app => openEvents(app).then(() => app.pressButton('All forests')) },
  {
    name: 'events-no-match',
    run: app => openForestEvents(app, 'Savernake').then(() => app.waitForText('No events match'))
  },
  { name: 'event-detail', run: app => openForestEvents(app, 'Kielder').then(() => app.pressButton(/£/)) },
  { name: 'event-cancelled', run: app => openForestEvents(app, 'Grizedale').then(() => app.pressButton(/Cancelled/)) }
];
