import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FilterChip from 'components/common/filter-chip';
import { useDialogs } from 'hooks/useDialogs';
import { NEAR_ME_RADIUS_KM } from 'hooks/useEvents';
import { useFormatDistance } from 'hooks/useFormatDistance';
import { usePosition } from 'hooks/usePosition';

/** Calls `onChange` with true once there is a position to filter by, and with false when it is deselected. */
export default function NearMeChip({ isNearMe, onChange }) {
  const { t } = useTranslation();
  const { showMessage } = useDialogs();
  const { position, requestPosition } = usePosition();
  const formatDistance = useFormatDistance();
  const [isLocating, setIsLocating] = useState(false);
  const isSelected = isNearMe && position !== null;
  const labelKey = isSelected ? 'events.nearMeSelected' : 'events.nearMe';

  async function locateAndSelect() {
    setIsLocating(true);
    const result = await requestPosition().finally(() => setIsLocating(false));

    if (result.position) {
      onChange(true);
    } else if (result.status === 'unavailable') {
      showMessage(t('location.unavailable'), t('events.noPositionMessage'));
    }
  }

  function handlePress() {
    if (position) {
      onChange(!isSelected);
    } else if (!isLocating) {
      locateAndSelect();
    }
  }

  return (
    <FilterChip
      icon={LocateFixed}
      label={isLocating ? t('location.locating') : t(labelKey, { distance: formatDistance(NEAR_ME_RADIUS_KM) })}
      isSelected={isSelected}
      onPress={handlePress}
    />
  );
}
