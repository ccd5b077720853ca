import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useDialogs } from 'hooks/useDialogs';
import { usePlatform } from 'hooks/usePlatform';
import { setPermission } from 'store/tracking';

/** Returns a function that resolves to true when location is granted, and otherwise offers the phone's settings. */
export function useRequestLocation() {
  const { location } = usePlatform();
  const { showSettingsPrompt } = useDialogs();
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return async function requestLocation() {
    const permission = await location.requestPermission();
    dispatch(setPermission(permission));

    if (permission === 'denied') {
      showSettingsPrompt(t('location.deniedTitle'), t('position.deniedMessage'));
    }

    return permission === 'granted';
  };
}
