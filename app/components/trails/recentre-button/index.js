import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import IconButton from 'components/common/icon-button';
import { isInBounds } from 'helpers/mapProjection';
import { selectLivePosition } from 'store/tracking';

/** Renders only while the visitor is inside `bounds`, and calls `onPress` with their position. */
export default function RecentreButton({ bounds, onPress }) {
  const { t } = useTranslation();
  const store = useStore();
  const isOnMap = useSelector(state => {
    const position = selectLivePosition(state);

    return position !== null && isInBounds(position, bounds);
  });

  if (!isOnMap) {
    return null;
  }

  return (
    <IconButton
      icon={LocateFixed}
      label={t('trail.map.recentre')}
      variant="floating"
      onPress={() => onPress(selectLivePosition(store.getState()))}
    />
  );
}
