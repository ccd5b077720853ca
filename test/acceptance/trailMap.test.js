import { fireEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { MINUTE_MS, SECOND_MS } from 'config/constants';

import { advanceTime, getScreen, pressButton } from '../renderApp';
import { layOutTrailMap, LOOP_FIELDS, renderTrail } from '../renderTrail';

// The map is 2,000 m wide.
const MAP_FIELDS = {
  mapFileUrl: '/media/map.jpg',
  mapWidthPx: 2000,
  mapHeightPx: 1000,
  mapBounds: { n: 54.609, s: 54.6, e: -3.2, w: -3.23096 },
  fileSizeBytes: 1000
};
const MAP_CENTRE = { lat: 54.6045, lng: -3.21548 };
const NORTH_WEST_CORNER = { lat: 54.609, lng: -3.23096 };
const OUTSIDE_POINT = { lat: 54.709, lng: -3.21 };

function renderTrailMap(options) {
  return renderTrail({ trail: MAP_FIELDS, position: MAP_CENTRE, ...options });
}

function queryDot(name = 'Your position') {
  return getScreen().queryByRole('img', { name });
}

describe('the position dot', () => {
  it('shows on the map when the visitor is inside its bounds', async () => {
    await renderTrailMap();

    expect(queryDot()).toBeOnTheScreen();
  });

  // The 400×200 map is centred in its 400×400 view, so its top edge is 100 below the view's.
  it.each([
    ['north-west corner', NORTH_WEST_CORNER, [0, 0]],
    ['centre', MAP_CENTRE, [200, 100]]
  ])('marks the %s of the map', async (_, position, expectedOffset) => {
    await renderTrailMap({ position });

    const { left, top } = StyleSheet.flatten(queryDot().props.style);

    expect([left, top].map(Math.round)).toEqual(expectedOffset);
  });

  it('is hidden outside the bounds', async () => {
    await renderTrailMap({ position: OUTSIDE_POINT });

    expect(queryDot()).toBeNull();
  });

  it('is hidden on a map without bounds', async () => {
    await renderTrail({ trail: { ...MAP_FIELDS, ...LOOP_FIELDS, mapBounds: null } });

    expect(queryDot()).toBeNull();
    expect(getScreen().getByText("This map can't show your position.")).toBeOnTheScreen();
  });

  it('shows on the grid of a trail that has only a route', async () => {
    await renderTrail({ trail: LOOP_FIELDS });

    expect(queryDot()).toBeOnTheScreen();
  });

  it('shows on the full-screen map', async () => {
    await renderTrailMap();

    await pressButton('Full-screen map');
    layOutTrailMap();

    expect(queryDot()).toBeOnTheScreen();
  });

  it('turns grey and shows its age after 5 minutes without a fix', async () => {
    const app = await renderTrailMap();

    await app.setPosition(null);
    await advanceTime(5.5 * MINUTE_MS);
    await advanceTime(10 * SECOND_MS);

    expect(queryDot('Your last known position')).toHaveStyle({ backgroundColor: '#6E7770' });
    expect(getScreen().getByText('Last known position · 5 min ago')).toBeOnTheScreen();
  });

  it('stays blue while the visitor stands still for 5 minutes', async () => {
    await renderTrailMap();

    await advanceTime(5 * MINUTE_MS);
    await advanceTime(10 * SECOND_MS);

    expect(queryDot()).toHaveStyle({ backgroundColor: '#1F78C8' });
  });

  it('has a circle that is drawn to the scale of its accuracy', async () => {
    await renderTrailMap({ position: { ...MAP_CENTRE, accuracyMetres: 2000 } });

    expect(StyleSheet.flatten(getScreen().getByTestId('accuracy-circle').props.style).width).toBeCloseTo(800, 0);
  });
});

describe('the status line', () => {
  it.each([
    [OUTSIDE_POINT, "You're outside this map · 11.1 km away"],
    [{ ...MAP_CENTRE, accuracyMetres: 2000 }, 'Approximate position · within 2.0 km'],
    [null, 'Finding your location…']
  ])('at position %j reads "%s"', async (position, expectedText) => {
    await renderTrailMap({ position });

    expect(getScreen().getByText(expectedText)).toBeOnTheScreen();
  });

  it('says so when no fix arrives within 10 s', async () => {
    await renderTrailMap({ position: null });

    await advanceTime(10 * SECOND_MS);

    expect(getScreen().getByText("Can't find your location")).toBeOnTheScreen();
  });

  it('does not repeat the timeout of an earlier visit', async () => {
    await renderTrailMap({ position: null });
    await advanceTime(10 * SECOND_MS);

    await pressButton('Back');
    await pressButton(/^Beck Loop/);

    expect(getScreen().getByText('Finding your location…')).toBeOnTheScreen();
  });
});

describe('with location denied', () => {
  it("offers the phone's settings", async () => {
    const app = await renderTrailMap({ permission: 'denied' });

    await pressButton('Allow location to see where you are');
    await app.pressAlertButton('Open settings');

    expect(app.platform.links.openSettings).toHaveBeenCalledTimes(1);
  });

  it('shows the dot on return from granting it in the settings', async () => {
    const app = await renderTrailMap({ permission: 'denied' });

    await app.setAppState('background');
    app.platform.location.setPermission('granted');
    await app.setAppState('active');

    expect(queryDot()).toBeOnTheScreen();
  });
});

describe('the position watch', () => {
  it.each([
    ['stops in the background', app => app.setAppState('background'), 0],
    ['stops when the screen closes', () => pressButton('Back'), 0],
    ['is not duplicated by the full-screen map', () => pressButton('Full-screen map'), 1]
  ])('%s', async (_, runAction, expectedCount) => {
    const app = await renderTrailMap();

    await runAction(app);

    expect(app.platform.location.getWatchCount()).toBe(expectedCount);
  });

  it('does not re-render the map image for a new fix', async () => {
    const Image = jest.fn(() => null);
    const app = await renderTrailMap({ platform: { components: { Image } } });
    Image.mockClear();

    await app.setPosition(NORTH_WEST_CORNER);

    expect(Image).not.toHaveBeenCalled();
  });
});

describe('the map image', () => {
  const reportImageEvent = eventName => fireEvent(getScreen().getByLabelText('Map of Beck Loop'), eventName);
  const renderMapWithRoute = () => renderTrail({ trail: { ...MAP_FIELDS, ...LOOP_FIELDS } });
  const queryGrid = () => getScreen().queryByLabelText('Route of Beck Loop');

  it('is preceded by the route on a grid while it loads', async () => {
    await renderMapWithRoute();

    expect(queryGrid()).toBeOnTheScreen();
  });

  it('replaces the grid once it has loaded', async () => {
    await renderMapWithRoute();

    reportImageEvent('load');

    expect(queryGrid()).toBeNull();
  });

  it('gives way to the grid when it fails', async () => {
    await renderMapWithRoute();

    reportImageEvent('error');

    expect(getScreen().getByLabelText(/ of Beck Loop$/)).toHaveAccessibleName('Route of Beck Loop');
  });

  it.each([
    ['without a route', renderTrailMap, 'Try again'],
    ['with a route', renderMapWithRoute, 'Load the map again']
  ])('of a trail %s can be requested again after it failed', async (_, renderMap, buttonName) => {
    await renderMap();
    reportImageEvent('error');

    await pressButton(buttonName);

    expect(getScreen().getByLabelText('Map of Beck Loop')).toBeOnTheScreen();
  });
});
