import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { SECOND_MS } from 'config/constants';
import { useIsScreenVisible } from 'hooks/useIsScreenVisible';
import { usePlatform } from 'hooks/usePlatform';
import { selectIsLocationGranted, setHasLocationFailed, setPermission, setPosition } from 'store/tracking';

const FIRST_FIX_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Sends position fixes to the tracking slice while the enclosing screen is visible.
 * A fix does not re-render the caller: the components that show the position select it.
 */
export function usePositionWatch(isEnabled = true) {
  const { location } = usePlatform();
  const dispatch = useDispatch();
  const isGranted = useSelector(selectIsLocationGranted);
  const isActive = useIsScreenVisible() && isEnabled;

  // The permission can change in the phone's settings whenever the screen is hidden.
  useEffect(() => {
    if (isActive) {
      location.getPermission().then(permission => dispatch(setPermission(permission)));
    }
  }, [dispatch, isActive, location]);

  useEffect(() => {
    if (!isActive || !isGranted) {
      return undefined;
    }

    dispatch(setHasLocationFailed(false));

    const reportFailure = () => dispatch(setHasLocationFailed(true));
    const timeoutId = setTimeout(reportFailure, FIRST_FIX_TIMEOUT_MS);
    const stopWatching = location.watchPosition(position => dispatch(setPosition(position)), reportFailure);

    return () => {
      clearTimeout(timeoutId);
      stopWatching();
    };
  }, [dispatch, isActive, isGranted, location]);
}
