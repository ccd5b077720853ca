import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';

import FilterChip from 'components/common/filter-chip';
import { useDialogs } from 'hooks/useDialogs';
import { NEAR_ME_RADIUS_KM } from 'hooks/useEvents';
import { useFormatDistance } from 'hooks/useFormatDistance';
import { usePosition } from 'hooks/usePosition';

/** Calls `onChange` with the visitor's position when it is selected, and with null when it is deselected. */
export default function NearMeChip({ isSelected, onChange }) {
  const { t } = useTranslation();
  const { showMessage } = useDialogs();
  const { position, requestPosition } = usePosition();
  const formatDistance = useFormatDistance();

  async function selectPosition() {
    const result = position ? { position } : await requestPosition();
    if (result.status === 'unavailable') {
      showMessage(t('location.unavailable'), t('events.noPositionMessage'));
    }

    onChange(result.position);
  }

  return (
    <FilterChip
      icon={LocateFixed}
      label={
        isSelected ? t('events.nearMeSelected', { distance: formatDistance(NEAR_ME_RADIUS_KM) }) : t('events.nearMe')
      }
      isSelected={isSelected}
      onPress={isSelected ? () => onChange(null) : selectPosition}
    />
  );
}
