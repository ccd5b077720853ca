import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from 'config/constants';

/** Returns the current Date, updated at each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timeoutId = setTimeout(updateNow, intervalMs - (now.getTime() % intervalMs));
    const subscription = AppState.addEventListener('change', updateNow);

    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [intervalMs, now]);

  return now;
}
