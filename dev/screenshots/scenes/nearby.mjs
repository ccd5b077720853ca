import { KESWICK, openForest, stallRequests } from '../steps.mjs';

async function searchFor(app, text) {
  await app.screen.getByRole('searchbox').fill(text);
}

async function addFavourite(app, forestName) {
  await openForest(app, forestName);
  await app.screen.getByRole('switch', { name: 'Favourite' }).click();
  await app.pressButton('Back');
  await app.pressButton('Clear search');
}

export default [
  {
    name: 'nearby',
    position: KESWICK,
    async run(app) {
      for (const forestName of ['Kielder', 'Westonbirt', 'Whinlatter']) {
        await addFavourite(app, forestName);
      }
    }
  },
  { name: 'nearby-end', run: app => app.waitForText('More nearby').then(() => app.scrollToText('Plan a trip')) },
  {
    name: 'nearby-loading',
    prepare: page => stallRequests(page, '**/forests'),
    run: app => app.screen.getByRole('progressbar').waitFor()
  },
  { name: 'nearby-locating', query: { location: 'unavailable' }, run: app => app.waitForText('Finding your location') },
  {
    name: 'nearby-no-fix',
    query: { location: 'unavailable' },
    run: app => app.waitForText("Can't find your location")
  },
  { name: 'nearby-denied', query: { location: 'denied' }, run: app => app.waitForText('Search a town or postcode') },
  { name: 'nearby-settings-prompt', query: { location: 'denied' }, run: app => app.pressButton('Use my location') },
  {
    name: 'nearby-first-launch-offline',
    prepare: page => page.route('**/forests', route => route.abort()),
    run: app => app.waitForText('Needs a connection')
  },
  {
    name: 'nearby-offline',
    async run(app) {
      await app.waitForText('More nearby');
      await app.goOffline();
    }
  },
  {
    name: 'nearby-filtered',
    async run(app) {
      await app.screen.getByRole('checkbox', { name: 'Open now' }).click();
      await app.screen.getByRole('checkbox', { name: 'Toilets' }).click();
    }
  },
  { name: 'nearby-search', run: app => searchFor(app, 'wh').then(() => app.waitForText('Places')) },
  { name: 'nearby-search-fuzzy', run: app => searchFor(app, 'keswik').then(() => app.waitForText('Did you mean')) },
  { name: 'nearby-search-empty', run: app => searchFor(app, 'EH1 1AA').then(() => app.waitForText('No forests near')) },
  {
    name: 'nearby-search-offline',
    async run(app) {
      await app.waitForText('More nearby');
      await app.goOffline();
      await searchFor(app, 'griz');
    }
  },
  {
    name: 'nearby-place',
    async run(app) {
      await searchFor(app, 'Southampton');
      await app.pressButton(/^Southampton/);
    }
  }
];
