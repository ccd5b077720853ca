import range from 'lodash/range';

import { buildAccommodation, buildDailyHours, buildForest, buildForestAt } from '../factories';
import {
  getCamera,
  getMarkerImageName,
  getPreview,
  listPinLabels,
  moveMap,
  pressMarker,
  renderMap,
  toggleType
} from '../mapSteps';
import { getScreen, pressButton, pressElement } from '../renderApp';

const WHINLATTER = buildForest();
const DODD_WOOD = buildForestAt('Dodd Wood', { lat: 54.6427, lng: -3.187 });
const KIELDER = buildForestAt(
  'Kielder',
  { lat: 55.234, lng: -2.58 },
  { openingHours: buildDailyHours('10:00', '16:00'), trailCount: 4 }
);
const CABINS = buildAccommodation({ lat: 54.33, lng: -3.02, forestId: 'whinlatter' });
const CAMPSITE = buildAccommodation({ id: 'beckside', type: 'camping', name: 'Beckside', lat: 54.9, lng: -2.9 });
const CONTENT = { forests: [WHINLATTER, KIELDER], accommodation: [CABINS, CAMPSITE] };

describe('pins', () => {
  it('gives forests, cabins and campsites their own images', async () => {
    await renderMap(CONTENT);

    expect(['Kielder', 'Larch Cabins', 'Beckside'].map(getMarkerImageName)).toEqual(['forest', 'cabin', 'camping']);
  });

  it('draws the pins of the area that the map is dragged to', async () => {
    await renderMap({ forests: [WHINLATTER, buildForestAt('Haldon', { lat: 50.65, lng: -3.58 })] });

    await moveMap({ lat: 50.7, lng: -3.5, zoom: 8 });

    expect(listPinLabels()).toEqual(['Haldon']);
  });

  it('hides the type whose filter is turned off', async () => {
    await renderMap(CONTENT);

    await toggleType('Forests');

    expect(listPinLabels()).toEqual(['Beckside', 'Larch Cabins']);
  });

  it('asks for a type when every filter is off', async () => {
    await renderMap(CONTENT);

    for (const name of ['Forests', 'Cabins', 'Camping']) {
      await toggleType(name);
    }

    expect(getScreen().getByText('Choose forests, cabins or camping above.')).toBeOnTheScreen();
  });
});

describe('clusters', () => {
  it('shows the count of neighbouring sites', async () => {
    await renderMap({ forests: [WHINLATTER, DODD_WOOD] });

    expect(getMarkerImageName('2 places')).toBe('cluster-2');
  });

  it('shows the "10+" image for 25 sites', async () => {
    await renderMap({ forests: range(25).map(index => buildForestAt(`Wood ${index}`, { lat: 54.6, lng: -3.2 })) });

    expect(getMarkerImageName('25 places')).toBe('cluster-10');
  });

  it('zooms in to split a pressed cluster', async () => {
    await renderMap({ forests: [WHINLATTER, DODD_WOOD] });

    await pressMarker('2 places');

    expect(listPinLabels()).toEqual(['Dodd Wood', 'Whinlatter']);
  });

  it('previews all the sites of a cluster that no zoom splits', async () => {
    await renderMap({
      forests: [KIELDER],
      accommodation: [buildAccommodation({ lat: KIELDER.lat, lng: KIELDER.lng })]
    });

    await pressMarker('2 places');

    expect(getPreview().getAllByText(/^(Kielder|Larch Cabins)$/)).toHaveLength(2);
  });
});

describe('preview', () => {
  it("shows a forest's distance, trail count and opening status", async () => {
    await renderMap(CONTENT);

    await pressMarker('Kielder');

    expect(getPreview().getByRole('button')).toHaveTextContent(/^Kielder80\.9 km · 4 trailsOpen until 16:00/);
  });

  it('shows a closure instead of the opening hours', async () => {
    const closures = [{ title: 'Storm damage', startsAt: '2027-01-01T00:00:00.000Z', endsAt: null }];
    await renderMap({ forests: [{ ...KIELDER, closures }] });

    await pressMarker('Kielder');

    expect(getPreview().getByRole('button')).toHaveTextContent(/4 trailsClosed$/);
  });

  it('highlights the pressed pin', async () => {
    await renderMap(CONTENT);

    await pressMarker('Beckside');

    expect(getMarkerImageName('Selected: Beckside')).toBe('camping-selected');
  });

  it('opens Forest detail', async () => {
    await renderMap(CONTENT);

    await pressMarker('Kielder');
    await pressButton(/^Kielder/);

    expect(getScreen().getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });

  it("opens a stay's booking page", async () => {
    const app = await renderMap(CONTENT);

    await pressMarker('Larch Cabins');
    await pressElement(getPreview().getByText('View and book'));

    expect(app.platform.links.openUrl).toHaveBeenCalledWith('https://example.org/larch-cabins');
  });

  it('opens the forest that a stay is in', async () => {
    await renderMap(CONTENT);

    await pressMarker('Larch Cabins');
    await pressButton('Explore Whinlatter');

    expect(getScreen().getByRole('heading', { name: 'Whinlatter' })).toBeOnTheScreen();
  });

  it('opens for a pin that the position dot covers', async () => {
    await renderMap(CONTENT);

    await pressMarker('Your position');

    expect(getPreview().getByText('Whinlatter')).toBeOnTheScreen();
  });

  it('moves the map south when it would cover the pressed pin', async () => {
    await renderMap(CONTENT);
    await moveMap({ lat: 55.8, lng: -2.58, zoom: 8 });

    await pressMarker('Kielder');

    expect(getCamera().lat).toBeCloseTo(55.25, 1);
  });

  it('closes when the map is pressed', async () => {
    await renderMap(CONTENT);
    await pressMarker('Kielder');

    await pressElement(getScreen().getByTestId('map-view'));

    expect(getScreen().queryByTestId('site-preview')).toBeNull();
  });

  it("closes when its site's type is turned off", async () => {
    await renderMap(CONTENT);
    await pressMarker('Beckside');

    await toggleType('Camping');

    expect(getScreen().queryByTestId('site-preview')).toBeNull();
  });
});
