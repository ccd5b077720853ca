import range from 'lodash/range';

import { DAY_MS, HOUR_MS, MINUTE_MS } from 'config/constants';

import { createFakeLocation } from '../../dev/platform/location';
import { openFavourites } from '../downloads/steps';
import { buildDailyHours, buildForest, buildForestAt, buildNotice } from '../factories';
import { advanceTime, getScreen, pressButton, pressFilter, renderApp } from '../renderApp';

const ORIGIN = { lat: 52, lng: -1 };
const NEAR_POINT = { lat: 52.1, lng: -1 };
const FAR_POINT = { lat: 52.2, lng: -1 };

describe('with a position', () => {
  it('lists a forest first at 0.0 km from its car park', async () => {
    const neighbour = buildForestAt('Neighbour Wood', { lat: 52.001, lng: -1 });
    const forest = buildForestAt('Visited Wood', NEAR_POINT, { carParkLat: 52, carParkLng: -1 });

    await renderApp({ forests: [neighbour, forest], position: ORIGIN });

    expect(getScreen().getAllByRole('button', { name: / km/ })[0]).toHaveTextContent(/^Visited Wood0\.0 km/);
  });

  it('lists only the 10 nearest forests', async () => {
    const forests = range(12).map(index => buildForestAt(`Wood ${index}`, { lat: 52 + index / 10, lng: -1 }));

    await renderApp({ forests, position: ORIGIN });

    expect(getScreen().getAllByRole('button', { name: / km/ })).toHaveLength(10);
  });

  it('opens directions to the closest forest with one press', async () => {
    const { platform } = await renderApp({ forests: [buildForest()] });

    await pressButton('Directions to Whinlatter');

    expect(platform.links.openUrl).toHaveBeenCalledWith('https://maps.apple.com/?daddr=54.60947,-3.22883');
  });

  it('requests only the forest list at launch', async () => {
    const { api } = await renderApp({ forests: [buildForest()] });

    expect(api.requestedUrls).toEqual(['/forests']);
  });
});

describe('after the visitor travels', () => {
  const forests = [buildForestAt('Home Wood', ORIGIN), buildForestAt('Far Wood', FAR_POINT)];

  it('reorders the list within two minutes', async () => {
    const app = await renderApp({ forests, position: ORIGIN });

    await app.setPosition(FAR_POINT);
    await advanceTime(2 * MINUTE_MS);

    expect(getScreen().getByRole('button', { name: /Closest to you/ })).toHaveTextContent(/^Far Wood/);
  });

  it('reorders the list on return from another screen', async () => {
    const app = await renderApp({ forests, position: ORIGIN });
    await openFavourites();
    await app.setPosition(FAR_POINT);
    await advanceTime(5 * MINUTE_MS);

    await pressButton('Find a forest');

    expect(getScreen().getByRole('button', { name: /Closest to you/ })).toHaveTextContent(/^Far Wood/);
  });
});

describe('filters', () => {
  it('hides a forest without the selected facility', async () => {
    const forests = [
      buildForestAt('Plain Wood', NEAR_POINT),
      buildForestAt('Tea Wood', FAR_POINT, { facilities: ['cafe'] })
    ];
    await renderApp({ forests, position: ORIGIN });

    await pressFilter('Café');

    expect(getScreen().getByRole('button', { name: / km/ })).toHaveTextContent(/^Tea Wood/);
  });

  it('excludes a forest closed by a notice from "Open now"', async () => {
    const forest = buildForest({ openingHours: buildDailyHours('00:00', '24:00'), closures: [buildNotice()] });
    await renderApp({ forests: [forest] });

    await pressFilter('Open now');

    expect(getScreen().getByText('No forests match these filters')).toBeOnTheScreen();
  });

  it('restores the list on "Clear filters"', async () => {
    await renderApp({ forests: [buildForest()] });
    await pressFilter('Café');

    await pressButton('Clear filters');

    expect(getScreen().getByText('Whinlatter')).toBeOnTheScreen();
  });
});

describe('with location denied', () => {
  it('shows the search message', async () => {
    await renderApp({ forests: [buildForest()], permission: 'denied' });

    expect(getScreen().getByText('Search a town or postcode to find forests')).toBeOnTheScreen();
  });

  it('offers the device settings on "Use my location"', async () => {
    const app = await renderApp({ forests: [buildForest()], permission: 'denied' });

    await pressButton('Use my location');
    await app.pressAlertButton('Open settings');

    expect(app.platform.links.openSettings).toHaveBeenCalledTimes(1);
  });

  it('lists forests on return from granting permission in the settings', async () => {
    const app = await renderApp({ forests: [buildForest()], permission: 'denied' });

    await app.setAppState('background');
    app.platform.location.setPermission('granted');
    await app.setAppState('active');

    expect(getScreen().getByText('Whinlatter')).toBeOnTheScreen();
  });

  it('does not prompt again on return to the foreground', async () => {
    const app = await renderApp({ forests: [buildForest()], permission: 'denied' });
    await pressButton('Use my location');
    const requestPermission = jest.spyOn(app.platform.location, 'requestPermission');

    await app.setAppState('background');
    await app.setAppState('active');

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe('without a position fix', () => {
  it('is still locating after 9 s', async () => {
    await renderApp({ forests: [buildForest()], position: null });

    await advanceTime(9000);

    expect(getScreen().getByText('Finding your location…')).toBeOnTheScreen();
  });

  it('shows "Can\'t find your location" after 10 s', async () => {
    await renderApp({ forests: [buildForest()], position: null });

    await advanceTime(10_000);

    expect(getScreen().getByText("Can't find your location")).toBeOnTheScreen();
  });

  it("lists forests at once from the phone's last known position", async () => {
    async function getCurrentPosition({ maximumAgeMs }) {
      return maximumAgeMs > HOUR_MS ? { ...ORIGIN, timestampMs: Date.now() - HOUR_MS } : new Promise(() => {});
    }

    await renderApp({
      forests: [buildForest()],
      platform: { location: { ...createFakeLocation(), getCurrentPosition } }
    });

    expect(getScreen().getByText('Whinlatter')).toBeOnTheScreen();
  });

  it('says that it is locating after a day in the background', async () => {
    const app = await renderApp({ forests: [buildForest()] });
    await app.setAppState('background');
    await app.setPosition(null);

    jest.setSystemTime(Date.now() + DAY_MS);
    await app.setAppState('active');
    await advanceTime(500);

    expect(getScreen().getByText('Finding your location…')).toBeOnTheScreen();
  });

  it('uses the last known position when a later fix times out', async () => {
    const app = await renderApp({ forests: [buildForest()] });
    await app.setAppState('background');
    await app.setPosition(null);

    await app.setAppState('active');
    await advanceTime(10_000);

    expect(getScreen().getByText('Using your last known position')).toBeOnTheScreen();
  });
});
