import { fireEvent } from '@testing-library/react-native';

import { buildForest, buildForestAt, buildPlace } from '../factories';
import { advanceTime, flushUpdates, getScreen, pressButton, renderApp } from '../renderApp';

const DEBOUNCE_MS = 250;

async function typeSearchText(text) {
  fireEvent.changeText(getScreen().getByRole('searchbox'), text);
  await advanceTime(DEBOUNCE_MS);
  await flushUpdates();
}

async function submitSearchText(text) {
  fireEvent.changeText(getScreen().getByRole('searchbox'), text);
  fireEvent(getScreen().getByRole('searchbox'), 'submitEditing');
  await flushUpdates();
}

it('lists the forests nearest to a searched town when location is denied', async () => {
  const forests = [buildForestAt('Bolderwood', { lat: 50.88, lng: -1.66 }), buildForest()];
  await renderApp({ forests, permission: 'denied', places: { keswick: [buildPlace()] } });

  await typeSearchText('keswick');
  await pressButton(/Keswick/);

  expect(getScreen().getAllByRole('button', { name: / km/ })[0]).toHaveTextContent(/^Whinlatter6\.1 km/);
});

it('selects the best match when the search is submitted before it arrives', async () => {
  await renderApp({ forests: [buildForest()], places: { keswick: [buildPlace()] } });

  await submitSearchText('keswick');

  expect(getScreen().getByText('Near Keswick')).toBeOnTheScreen();
});

it('never selects a fuzzy match automatically', async () => {
  const places = { cardiff: [buildPlace({ name: 'Cardington', isFuzzyMatch: true })] };
  await renderApp({ forests: [buildForest()], places });

  await submitSearchText('cardiff');

  expect(getScreen().getByText('Did you mean')).toBeOnTheScreen();
});

it('labels a postcode district as a district', async () => {
  await renderApp({ places: { 'IP27 9ZZ': [buildPlace({ name: 'IP27', county: 'Brandon', kind: 'district' })] } });

  await typeSearchText('IP27 9ZZ');

  expect(getScreen().getByText('Postcode district · Brandon')).toBeOnTheScreen();
});

it('shows "No forests near this place" for a search without results', async () => {
  await renderApp({ forests: [buildForest()] });

  await typeSearchText('EH1 1AA');

  expect(getScreen().getByText('No forests near this place')).toBeOnTheScreen();
});

it('sends no request for one character', async () => {
  const { api } = await renderApp();

  await typeSearchText(' k ');

  expect(api.requestedUrls).toEqual(['/forests']);
});

it('sends URL syntax in the search text as text', async () => {
  const { api } = await renderApp();

  await typeSearchText('a&q=b#c');

  expect(api.requestedUrls).toContain('/places?q=a%26q%3Db%23c');
});

it('ignores the response for "kes" when it arrives after the response for "keswick"', async () => {
  const { api } = await renderApp({ places: { kes: [buildPlace({ name: 'Kesgrave' })], keswick: [buildPlace()] } });
  api.setInterceptor(url => url.search === '?q=kes' && new Promise(resolve => setTimeout(resolve, 2000)));

  await typeSearchText('kes');
  await typeSearchText('keswick');
  await advanceTime(2000);

  expect(getScreen().getByRole('button', { name: /^Kes/ })).toHaveTextContent(/^Keswick/);
});

it('shows "Needs a connection" for a place search offline', async () => {
  const app = await renderApp({ forests: [buildForest()] });
  await app.setIsConnected(false);

  await typeSearchText('keswick');

  expect(getScreen().getByText('Needs a connection')).toBeOnTheScreen();
});

it('matches a forest name offline', async () => {
  const app = await renderApp({ forests: [buildForest()], permission: 'denied' });
  await app.setIsConnected(false);

  await typeSearchText('whin');

  expect(getScreen().getByRole('button', { name: /Whinlatter/ })).toBeOnTheScreen();
});

it('returns to the device position when the search is cleared', async () => {
  await renderApp({ forests: [buildForest()], places: { keswick: [buildPlace()] } });
  await submitSearchText('keswick');

  await pressButton('Clear search');

  expect(getScreen().getByText('Closest to you')).toBeOnTheScreen();
});
