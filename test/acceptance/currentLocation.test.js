import { MINUTE_MS } from 'config/constants';

import { buildForest, buildForestAt, WHINLATTER_CAR_PARK } from '../factories';
import { renderMap } from '../mapSteps';
import { advanceTime, getScreen, pressButton } from '../renderApp';
import { renderTrail } from '../renderTrail';

const NORTH_OF_CAR_PARK = { lat: 54.614, lng: -3.22883, accuracyMetres: 8 };

async function renderCurrentLocation(options) {
  const app = await renderTrail({ position: NORTH_OF_CAR_PARK, ...options });
  await app.setIsConnected(false);
  await pressButton('Where am I?');

  return app;
}

it.each([
  ['the grid reference', NORTH_OF_CAR_PARK, 'NY 2073 2501'],
  ['the distance and direction to the car park', NORTH_OF_CAR_PARK, '500 m south'],
  ['arrival at the car park', WHINLATTER_CAR_PARK, "You're at the car park"],
  [
    'that a position is approximate',
    { ...NORTH_OF_CAR_PARK, accuracyMetres: 2000 },
    'This position is only approximate'
  ],
  ['that a position abroad has no grid reference', { lat: 48.86, lng: 2.35 }, 'Outside the National Grid']
])('shows %s without a connection', async (_, position, expectedText) => {
  await renderCurrentLocation({ position });

  expect(getScreen().getByText(expectedText)).toBeOnTheScreen();
});

it('gives no direction to a car park that is within the accuracy of the fix', async () => {
  await renderCurrentLocation({ position: { ...NORTH_OF_CAR_PARK, accuracyMetres: 2000 } });

  expect(getScreen().getByText("Can't tell which way yet")).toBeOnTheScreen();
});

describe('some minutes after the last fix', () => {
  it.each([
    ['warns that the grid reference is old', NORTH_OF_CAR_PARK, 'This is your last known position'],
    ['says where the bearing is from', NORTH_OF_CAR_PARK, 'Bearing 180° from your last known position'],
    ['no longer reports arrival at the car park', WHINLATTER_CAR_PARK, "Can't tell which way yet"]
  ])('%s', async (_, position, expectedText) => {
    const app = await renderCurrentLocation({ position });

    await app.setPosition(null);
    await advanceTime(5 * MINUTE_MS);
    await advanceTime(MINUTE_MS);

    expect(getScreen().getByText(expectedText)).toBeOnTheScreen();
  });
});

it('names no car park for a forest that has not published one', async () => {
  await renderCurrentLocation({ forest: { carParkLat: null, carParkLng: null } });

  expect(getScreen().queryByText(/car park/)).toBeNull();
});

it('says what to tell 999 even when location is denied', async () => {
  await renderCurrentLocation({ permission: 'denied' });

  expect(getScreen().getByText(/^Call 999/)).toBeOnTheScreen();
});

it('shares the position with its time and accuracy', async () => {
  const { platform } = await renderCurrentLocation({ now: '2027-01-12T14:20:00Z' });

  await pressButton('Share my position');

  expect(platform.sharing.shareText).toHaveBeenCalledWith({
    title: 'My position',
    message:
      'My position at 14:20 on Tue 12 Jan (within 8\u00a0m):\nOS grid reference NY 2073 2501\nLatitude and longitude 54.61400, -3.22883'
  });
});

it('leads to the nearest car park when opened from Map', async () => {
  const distantForest = buildForestAt('Far Wood', { lat: 52, lng: -1 }, { carParkLat: 52, carParkLng: -1 });
  await renderMap({ forests: [distantForest, buildForest()], position: NORTH_OF_CAR_PARK });

  await pressButton('Where am I?');

  expect(getScreen().getByText('Whinlatter car park')).toBeOnTheScreen();
});
