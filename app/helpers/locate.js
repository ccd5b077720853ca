import maxBy from 'lodash/maxBy';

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

/**
 * Resolves to `{ status, position }`, where `status` is 'found', 'lastKnown', 'unavailable' or 'denied'. Before waiting
 * for a fix, it passes the last known position, if any, to `onLastKnownPosition`.
 */
export async function locateVisitor(location, { shouldRequestPermission, previousPosition, onLastKnownPosition }) {
  const permission = await (shouldRequestPermission ? location.requestPermission() : location.getPermission());
  if (permission !== 'granted') {
    return { status: 'denied', position: null };
  }

  const pendingPosition = getPositionOrNull(location, FRESH_FIX_OPTIONS);
  const cachedPosition = await getPositionOrNull(location, LAST_KNOWN_FIX_OPTIONS);
  const lastKnownPosition = maxBy([previousPosition, cachedPosition], 'timestampMs') ?? null;
  if (lastKnownPosition) {
    onLastKnownPosition(lastKnownPosition);
  }

  const position = await pendingPosition;
  if (position) {
    return { status: 'found', position };
  }

  return { status: lastKnownPosition ? 'lastKnown' : 'unavailable', position: lastKnownPosition };
}
