import { FlashList } from '@shopify/flash-list';

import { MINUTE_MS, SECOND_MS } from 'config/constants';
import { SCREENS } from 'navigation/screenNames';

import { buildAccommodation, buildForest, buildForestAt } from '../factories';
import { API_URL } from '../fakeApi';
import { getCamera, layOutMap, moveMap, renderMap, toggleType } from '../mapSteps';
import { advanceTime, getScreen, pressButton, renderApp, selectTab } from '../renderApp';

const CONTENT = {
  forests: [buildForestAt('Kielder', { lat: 55.234, lng: -2.58 }), buildForest()],
  accommodation: [buildAccommodation({ lat: 54.33, lng: -3.02 })]
};

/** FlashList recycles its rows, so their order in the tree is not their order on screen. */
function listSiteNames() {
  const { data } = getScreen().UNSAFE_getByType(FlashList).props;

  return data.map(site => site.record.name);
}

async function renderWithoutMap(options) {
  const config = { apiUrl: API_URL, isMapAvailable: false };
  const app = await renderApp({ ...CONTENT, platform: { config }, ...options });
  await selectTab(SCREENS.map);

  return app;
}

describe('list toggle', () => {
  it('sorts forests and stays by distance from the visitor', async () => {
    await renderMap(CONTENT);

    await pressButton('List');

    expect(listSiteNames()).toEqual(['Whinlatter', 'Larch Cabins', 'Kielder']);
  });

  it('sorts by distance from the centre of the map when location is denied', async () => {
    await renderMap({ ...CONTENT, permission: 'denied' });
    await moveMap({ lat: 55.3, lng: -2.5, zoom: 9 });

    await pressButton('List');

    expect(listSiteNames()).toEqual(['Kielder', 'Whinlatter', 'Larch Cabins']);
  });

  it('says that it sorts by the last known position after the signal is lost', async () => {
    const app = await renderMap(CONTENT);
    await pressButton('List');

    await app.setPosition(null);
    await advanceTime(2 * MINUTE_MS);
    await advanceTime(15 * SECOND_MS);

    expect(getScreen().getByText('Nearest to your last known position')).toBeOnTheScreen();
  });

  it("shows a stay's distance and type", async () => {
    await renderMap(CONTENT);

    await pressButton('List');

    expect(getScreen().getByText('33.9 km · Cabins')).toBeOnTheScreen();
  });

  it("keeps the map's filters", async () => {
    await renderMap(CONTENT);
    await toggleType('Forests');

    await pressButton('List');

    expect(listSiteNames()).toEqual(['Larch Cabins']);
  });

  it('returns to the same view of the map', async () => {
    await renderMap(CONTENT);
    await moveMap({ lat: 51, lng: -1, zoom: 9 });

    await pressButton('List');
    await pressButton('Show map');
    await layOutMap();

    expect(getCamera()).toEqual({ lat: 51, lng: -1, zoom: 9 });
  });

  it('opens Forest detail from a row', async () => {
    await renderMap(CONTENT);
    await pressButton('List');

    await pressButton(/^Kielder/);

    expect(getScreen().getByRole('heading', { name: 'Kielder' })).toBeOnTheScreen();
  });
});

describe('a build without a map key', () => {
  it('shows the list', async () => {
    await renderWithoutMap();

    expect(listSiteNames()).toEqual(['Whinlatter', 'Larch Cabins', 'Kielder']);
  });

  it('offers no map', async () => {
    await renderWithoutMap();

    expect(getScreen().queryByRole('button', { name: 'Show map' })).toBeNull();
  });

  it('copies no tiles', async () => {
    const app = await renderWithoutMap();

    expect(app.platform.tileSource.copyTo).not.toHaveBeenCalled();
  });

  it('sorts by name when location is denied', async () => {
    await renderWithoutMap({ permission: 'denied' });

    expect(listSiteNames()).toEqual(['Kielder', 'Larch Cabins', 'Whinlatter']);
  });

  it('shows "Needs a connection" on a first launch offline', async () => {
    await renderWithoutMap({ isConnected: false });

    expect(getScreen().getByText('Needs a connection')).toBeOnTheScreen();
  });
});
