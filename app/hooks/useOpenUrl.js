import { useTranslation } from 'react-i18next';

import { isWebUrl } from 'helpers/links';
import { useDialogs } from 'hooks/useDialogs';
import { usePlatform } from 'hooks/usePlatform';

/** Returns a function that opens an http or https URL outside the app and refuses any other scheme. */
export function useOpenUrl() {
  const { links } = usePlatform();
  const { showMessage } = useDialogs();
  const { t } = useTranslation();

  return async function openUrl(url) {
    if (!isWebUrl(url)) {
      showMessage(t('links.failedTitle'), t('links.notWebPage'));
      return;
    }

    try {
      await links.openUrl(url);
    } catch {
      showMessage(t('links.failedTitle'), t('links.noBrowser', { url }));
    }
  };
}
