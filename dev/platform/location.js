const WATCH_INTERVAL_MS = 2000;
const DEFAULT_ACCURACY_METRES = 10;

/**
 * `position` is `{ lat, lng, accuracyMetres }`, or null for no signal. Like a phone, a watch repeats the fix while the
 * device is stationary, and a single request without a signal fails only after its timeout.
 */
export function createFakeLocation({ position = null, permission = 'granted' } = {}) {
  const state = { position, permission };

  function createFix() {
    return { accuracyMetres: DEFAULT_ACCURACY_METRES, timestampMs: Date.now(), ...state.position };
  }

  async function getCurrentPosition({ timeoutMs }) {
    if (!state.position) {
      await new Promise(resolve => setTimeout(resolve, timeoutMs));
    }
    if (!state.position) {
      throw new Error(`No position within timeoutMs ${timeoutMs}`);
    }

    return createFix();
  }

  const watchListeners = new Set();

  function watchPosition(onPosition, onError) {
    function reportFix() {
      if (state.permission !== 'granted') {
        onError(new Error('Location permission is denied'));
      } else if (state.position) {
        onPosition(createFix());
      }
    }

    const timeoutId = setTimeout(reportFix, 0);
    const intervalId = setInterval(reportFix, WATCH_INTERVAL_MS);
    watchListeners.add(reportFix);

    return function stopWatching() {
      clearTimeout(timeoutId);
      clearInterval(intervalId);
      watchListeners.delete(reportFix);
    };
  }

  return {
    getPermission: async () => state.permission,
    requestPermission: async () => state.permission,
    getCurrentPosition,
    watchPosition,
    getWatchCount: () => watchListeners.size,
    setPermission(newPermission) {
      state.permission = newPermission;
    },
    setPosition(newPosition) {
      state.position = newPosition;
      watchListeners.forEach(reportFix => reportFix());
    }
  };
}
