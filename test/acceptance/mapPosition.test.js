import { MINUTE_MS, SECOND_MS } from 'config/constants';

import { buildForest, WHINLATTER_CAR_PARK } from '../factories';
import { getCamera, getMarkerImageName, moveMap, queryMarker, renderMap } from '../mapSteps';
import { advanceTime, flushUpdates, getScreen, pressButton } from '../renderApp';

const PARIS = { lat: 48.86, lng: 2.35 };
const KESWICK = { lat: 54.6013, lng: -3.1347 };
const ENGLAND_CAMERA = { lat: 52.9574, lng: -1.8, zoom: 6.1 };

const getAlertTitle = app => app.platform.dialogs.getAlert()?.title;

describe('initial camera', () => {
  it('shows the region around the visitor', async () => {
    await renderMap();

    expect(getCamera()).toEqual({ ...WHINLATTER_CAR_PARK, zoom: 8 });
  });

  it('shows all of England when location is denied', async () => {
    await renderMap({ permission: 'denied' });

    expect(getCamera()).toEqual(ENGLAND_CAMERA);
  });

  it('shows all of England to a visitor abroad', async () => {
    await renderMap({ position: PARIS });

    expect(getCamera()).toEqual(ENGLAND_CAMERA);
  });
});

describe('locate button', () => {
  it('centres the map on the visitor', async () => {
    await renderMap();
    await moveMap({ lat: 51, lng: -1, zoom: 7 });

    await pressButton('Show my location');

    expect(getCamera()).toEqual({ ...WHINLATTER_CAR_PARK, zoom: 10 });
  });

  it('keeps a closer zoom', async () => {
    await renderMap();
    await moveMap({ ...KESWICK, zoom: 14 });

    await pressButton('Show my location');

    expect(getCamera().zoom).toBe(14);
  });

  it("offers the phone's settings when location is denied", async () => {
    const app = await renderMap({ permission: 'denied' });

    await pressButton('Show my location');
    await app.pressAlertButton('Open settings');

    expect(app.platform.links.openSettings).toHaveBeenCalled();
  });

  it('uses the last known position when no fix arrives within 10 s', async () => {
    const app = await renderMap();
    await app.setPosition(KESWICK);
    await app.setPosition(null);

    await pressButton('Show my location');
    await advanceTime(10.5 * SECOND_MS);

    expect(getCamera()).toEqual({ ...KESWICK, zoom: 10 });
  });

  it('says "Can\'t find your location" after 10 s without any fix', async () => {
    const app = await renderMap({ position: null });

    await pressButton('Show my location');
    await advanceTime(10.5 * SECOND_MS);

    expect(getAlertTitle(app)).toBe("Can't find your location");
  });

  it('tells a visitor abroad that they are outside the map', async () => {
    const app = await renderMap({ position: PARIS });

    await pressButton('Show my location');

    expect(getAlertTitle(app)).toBe("You're outside the map");
  });
});

describe('position dot', () => {
  async function renderAfterSignalLoss() {
    const app = await renderMap();
    await app.setPosition(null);
    await advanceTime(5.5 * MINUTE_MS);
    await flushUpdates();
    await advanceTime(10 * SECOND_MS);
  }

  it('follows the visitor', async () => {
    const app = await renderMap();

    await app.setPosition(KESWICK);

    expect(queryMarker('Your position').props).toMatchObject(KESWICK);
  });

  it('moves without rendering the pins again', async () => {
    const app = await renderMap({ forests: [buildForest()] });
    const previousHandler = queryMarker('Whinlatter').props.onPress;

    await app.setPosition(KESWICK);

    expect(queryMarker('Whinlatter').props.onPress).toBe(previousHandler);
  });

  it('turns grey after 5 minutes without a fix', async () => {
    await renderAfterSignalLoss();

    expect(getMarkerImageName('Your last known position')).toBe('position-stale');
  });

  it('shows its age after 5 minutes without a fix', async () => {
    await renderAfterSignalLoss();

    expect(getScreen().getByText('Your last known position · 5 min ago')).toBeOnTheScreen();
  });

  it('stops watching the position behind the list', async () => {
    const app = await renderMap();

    await pressButton('List');

    expect(app.platform.location.getWatchCount()).toBe(0);
  });
});

it('opens "Where am I?"', async () => {
  await renderMap();

  await pressButton('Where am I?');

  expect(await getScreen().findByText('54.60947, -3.22883')).toBeOnTheScreen();
});

it('returns to England after the map is dragged away', async () => {
  await renderMap();
  await moveMap({ ...PARIS, zoom: 7 });

  await pressButton('Back to England');

  expect(getCamera()).toEqual(ENGLAND_CAMERA);
});
