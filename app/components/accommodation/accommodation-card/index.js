import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AccommodationIllustration from 'components/accommodation/accommodation-illustration';
import Badge from 'components/common/badge';
import Button from 'components/common/button';
import Card from 'components/common/card';
import Text from 'components/common/text';
import { joinDetails } from 'helpers/format';
import { useFormatDistance } from 'hooks/useFormatDistance';
import { useOpenUrl } from 'hooks/useOpenUrl';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function AccommodationCard({ accommodation, distanceKm, badgeLabel }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const openUrl = useOpenUrl();

  return (
    <Card style={styles.card}>
      <AccommodationIllustration accommodation={accommodation} style={styles.illustration} />
      <Badge label={badgeLabel} tone="surface" style={styles.badge} />
      <View style={styles.details}>
        <Text variant="section">{accommodation.name}</Text>
        <Text variant="secondary">
          {joinDetails([formatDistance(distanceKm), t(`accommodation.types.${accommodation.type}`)])}
        </Text>
        <Button
          role="link"
          aria-label={t('accommodation.viewAndBookName', { name: accommodation.name })}
          icon={ExternalLink}
          label={t('accommodation.viewAndBook')}
          style={styles.button}
          onPress={() => openUrl(accommodation.bookingUrl)}
        />
      </View>
    </Card>
  );
}
