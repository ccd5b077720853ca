import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getArrivalPoint } from 'helpers/distance';
import { formatAddress, formatCoordinates } from 'helpers/format';
import { getDirectionsUrl } from 'helpers/links';
import { useDialogs } from 'hooks/useDialogs';
import { usePlatform } from 'hooks/usePlatform';

export function useForestActions(forest) {
  const { links, sharing } = usePlatform();
  const { showMessage } = useDialogs();
  const { t } = useTranslation();
  const coordinates = formatCoordinates(getArrivalPoint(forest));

  async function openDirections() {
    try {
      await links.openUrl(getDirectionsUrl(forest, Platform.OS));
    } catch {
      showMessage(t('forest.noMapsAppTitle'), t('forest.noMapsAppMessage', { coordinates }));
    }
  }

  function shareForest() {
    const lines = [forest.name, formatAddress(forest), coordinates];

    return sharing.shareText({ title: forest.name, message: lines.filter(Boolean).join('\n') });
  }

  return { openDirections, shareForest };
}
