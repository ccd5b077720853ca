import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import IconDisc from 'components/common/icon-disc';
import LinkRow from 'components/common/link-row';
import Section from 'components/common/section';
import { useLocationPermission } from 'hooks/useLocationPermission';
import { usePlatform } from 'hooks/usePlatform';

export default function LocationSection() {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const permission = useLocationPermission();

  return (
    <Section title={t('settings.locationTitle')}>
      <LinkRow
        accessibilityHint={t('settings.locationHint')}
        leading={permission === 'denied' ? <IconDisc icon={MapPinOff} tone="warning" /> : <IconDisc icon={MapPin} />}
        title={t('settings.locationPermission')}
        subtitle={t(`settings.permissions.${permission}`)}
        onPress={() => links.openSettings()}
      />
    </Section>
  );
}
