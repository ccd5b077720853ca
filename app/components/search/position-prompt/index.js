import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';

import Button from 'components/common/button';
import EmptyState from 'components/common/empty-state';
import { usePosition } from 'hooks/usePosition';

/** Shown under a search field when there is no position, because permission is denied or no fix arrived. */
export default function PositionPrompt({ deniedTitle }) {
  const { t } = useTranslation();
  const { status, isLocating, requestPosition } = usePosition();
  const buttonProps = { icon: LocateFixed, variant: 'secondary', isBusy: isLocating, onPress: requestPosition };

  if (status === 'denied') {
    return (
      <EmptyState icon={MapPinned} title={deniedTitle} message={t('nearby.deniedMessage')}>
        <Button label={t('location.useMyLocation')} {...buttonProps} />
      </EmptyState>
    );
  }

  return (
    <EmptyState icon={LocateOff} title={t('location.unavailable')} message={t('nearby.unavailableMessage')}>
      <Button label={t('common.tryAgain')} {...buttonProps} />
    </EmptyState>
  );
}
