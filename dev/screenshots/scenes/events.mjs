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
  { name: 'events-categories', run: app => openEvents(app).then(() => app.pressButton('All categories')) },
  { name: 'events-forests', run: app => openEvents(app).then(() => app.pressButton('All forests')) },
  {
    name: 'events-no-match',
    run: app => openForestEvents(app, 'Savernake').then(() => app.waitForText('No events match'))
  },
  { name: 'event-detail', run: app => openForestEvents(app, 'Kielder').then(() => app.pressButton(/£/)) },
  { name: 'event-cancelled', run: app => openForestEvents(app, 'Grizedale').then(() => app.pressButton(/Cancelled/)) }
];
