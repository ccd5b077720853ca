import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import IconButton from 'components/common/icon-button';
import ScreenHeader from 'components/common/screen-header';
import { useNavigation } from 'hooks/useNavigation';
import { SCREENS } from 'navigation/screenNames';

const TEXT_KEYS_BY_POSITION_STATUS = {
  found: { titleKey: 'nearby.title' },
  locating: { titleKey: 'nearby.title', subtitleKey: 'location.locating' },
  lastKnown: { titleKey: 'nearby.title', subtitleKey: 'location.lastKnown' },
  denied: { titleKey: 'nearby.titleWithoutPosition' },
  unavailable: { titleKey: 'nearby.titleWithoutPosition' }
};
const PLACE_TEXT_KEYS = { titleKey: 'nearby.titleNearPlace' };

export default function NearbyHeader({ placeName, positionStatus }) {
  const { t } = useTranslation();
  const { pushScreen } = useNavigation();
  const { titleKey, subtitleKey } = placeName ? PLACE_TEXT_KEYS : TEXT_KEYS_BY_POSITION_STATUS[positionStatus];

  return (
    <ScreenHeader title={t(titleKey, { place: placeName })} subtitle={subtitleKey && t(subtitleKey)}>
      <IconButton icon={Settings} label={t('screenTitles.settings')} onPress={() => pushScreen(SCREENS.settings)} />
    </ScreenHeader>
  );
}
