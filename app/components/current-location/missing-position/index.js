import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Button from 'components/common/button';
import EmptyState from 'components/common/empty-state';
import { useRequestLocation } from 'hooks/useRequestLocation';
import { useTheme } from 'hooks/useTheme';

/** Says why there is no fix. `status` is 'denied', 'locating' or 'unavailable'. */
export default function MissingPosition({ status }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const requestLocation = useRequestLocation();

  if (status === 'denied') {
    return (
      <EmptyState icon={LocateOff} title={t('location.deniedTitle')} message={t('position.deniedMessage')}>
        <Button label={t('position.allowLocation')} onPress={requestLocation} />
      </EmptyState>
    );
  }

  return (
    <EmptyState icon={Satellite} title={t(`location.${status}`)} message={t(`currentLocation.${status}Message`)}>
      <ActivityIndicator aria-label={t('location.locating')} color={colors.primary} />
    </EmptyState>
  );
}
