import { DAY_MS, SECOND_MS } from 'config/constants';

const FRESH_FIX_OPTIONS = { timeoutMs: 10 * SECOND_MS, maximumAgeMs: 30 * SECOND_MS };
const LAST_KNOWN_FIX_OPTIONS = { timeoutMs: 250, maximumAgeMs: DAY_MS };

function getPositionOrNull(location, options) {
  return new Promise(resolve => {
    // Android starts its own timeout only after two asynchronous calls to Play services.
    const timeoutId = setTimeout(() => resolve(null), options.timeoutMs);

    location
      .getCurrentPosition(options)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
}

/** Resolves to `{ status, position }`, where `status` is 'found', 'lastKnown', 'unavailable' or 'denied'. */
export async function locateVisitor(location, { shouldRequestPermission, previousPosition }) {
  const permission = await (shouldRequestPermission ? location.requestPermission() : location.getPermission());
  if (permission !== 'granted') {
    return { status: 'denied', position: null };
  }

  const position = await getPositionOrNull(location, FRESH_FIX_OPTIONS);
  if (position) {
    return { status: 'found', position };
  }

  const lastKnownPosition = previousPosition ?? (await getPositionOrNull(location, LAST_KNOWN_FIX_OPTIONS));

  return { status: lastKnownPosition ? 'lastKnown' : 'unavailable', position: lastKnownPosition };
}
