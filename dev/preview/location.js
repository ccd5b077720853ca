import { createFakeLocation } from '../platform/location';

const WHINLATTER_CAR_PARK = { lat: 54.60947, lng: -3.22883 };

/** Copies each browser position to `location`, and resolves after the first position or error. */
function followBrowserPosition(location) {
  return new Promise(resolve => {
    navigator.geolocation.watchPosition(({ coords }) => {
      location.setPosition({ lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy });
      resolve();
    }, resolve);
  });
}

/** `mode` is 'denied', 'unavailable' or null. The position is the browser's if it is allowed, else a sample forest's. */
export async function createPreviewLocation(mode) {
  if (mode) {
    return createFakeLocation({ permission: mode === 'denied' ? 'denied' : 'granted' });
  }

  const location = createFakeLocation({ position: WHINLATTER_CAR_PARK });
  const browserPermission = await navigator.permissions.query({ name: 'geolocation' });
  if (browserPermission.state === 'granted') {
    await followBrowserPosition(location);
  }

  return location;
}
