import { fireEvent } from '@testing-library/react-native';

import { buildAccommodation, buildForest, buildPlace } from '../factories';
import { flushUpdates, getScreen, pressButton, pressElement, renderApp } from '../renderApp';

const NEAR_CABINS = buildAccommodation();
const FAR_CAMPSITE = buildAccommodation({ id: 'heath', name: 'Heath Camp', type: 'camping', lat: 50.8, lng: -1.6 });

async function renderStays(options) {
  const app = await renderApp({ accommodation: [FAR_CAMPSITE, NEAR_CABINS], ...options });
  await pressButton(/^Stays/);

  return app;
}

function getFirstLink() {
  return getScreen().getAllByRole('link')[0];
}

it('lists the nearest site first', async () => {
  await renderStays();

  expect(getFirstLink()).toHaveAccessibleName('View and book Larch Cabins');
});

it('lists the site nearest to a searched place first', async () => {
  await renderStays({ permission: 'denied', places: { lyndhurst: [buildPlace({ lat: 50.87, lng: -1.57 })] } });

  fireEvent.changeText(getScreen().getByRole('searchbox'), 'lyndhurst');
  fireEvent(getScreen().getByRole('searchbox'), 'submitEditing');
  await flushUpdates();

  expect(getFirstLink()).toHaveAccessibleName('View and book Heath Camp');
});

it('filters by type', async () => {
  await renderStays();

  await pressElement(getScreen().getByRole('tab', { name: 'Camping' }));

  expect(getScreen().getByRole('link')).toHaveAccessibleName('View and book Heath Camp');
});

it('opens the operator\'s page on "View and book"', async () => {
  const { platform } = await renderStays();

  await pressElement(getFirstLink());

  expect(platform.links.openUrl).toHaveBeenCalledWith('https://example.org/larch-cabins');
});

it('sends a position rounded to two decimals', async () => {
  const { api } = await renderStays();

  expect(api.requestedUrls).toContain('/accommodation?lat=54.61&lng=-3.23');
});

it('shows "Needs a connection" offline', async () => {
  await renderStays({ isConnected: false });

  expect(getScreen().getByText('Needs a connection')).toBeOnTheScreen();
});

it('lists only sites within 30 km on Forest detail', async () => {
  await renderApp({ forests: [buildForest()], accommodation: [FAR_CAMPSITE, NEAR_CABINS] });

  await pressButton(/^Whinlatter/);

  expect(getScreen().getByRole('link')).toHaveTextContent(/^Larch Cabins2\.1 km/);
});
