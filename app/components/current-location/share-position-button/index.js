import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import Button from 'components/common/button';
import { formatSharedPosition } from 'helpers/positionText';
import { usePlatform } from 'hooks/usePlatform';
import { selectUnits } from 'store/settings';
import { selectLivePosition } from 'store/tracking';

export default function SharePositionButton() {
  const { sharing } = usePlatform();
  const { t } = useTranslation();
  const store = useStore();

  function sharePosition() {
    const state = store.getState();
    const message = formatSharedPosition(selectLivePosition(state), selectUnits(state));

    sharing.shareText({ title: t('position.shared.title'), message });
  }

  return <Button icon={Share} label={t('currentLocation.share')} onPress={sharePosition} />;
}
