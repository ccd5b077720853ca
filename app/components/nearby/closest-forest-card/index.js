import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from 'components/common/badge';
import Card from 'components/common/card';
import IconButton from 'components/common/icon-button';
import Text from 'components/common/text';
import FavouriteButton from 'components/forest/favourite-button';
import ForestImage from 'components/forest/forest-image';
import StatusLine from 'components/forest/status-line';
import { useForestActions } from 'hooks/useForestActions';
import { useFormatDistance } from 'hooks/useFormatDistance';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function ClosestForestCard({ forest, distanceKm, badgeLabel, now, onPress }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { openDirections } = useForestActions(forest);

  // The two buttons are siblings of the card, because a screen reader cannot reach a button inside another.
  return (
    <View>
      <Card style={styles.card} onPress={onPress}>
        <ForestImage forest={forest} isHero style={styles.image} />
        <View style={styles.details}>
          <Text variant="section">{forest.name}</Text>
          <Text variant="secondary">
            {formatDistance(distanceKm)} · <StatusLine forest={forest} now={now} />
          </Text>
        </View>
        <Badge label={badgeLabel} tone="surface" style={styles.badge} />
      </Card>
      <FavouriteButton forest={forest} style={styles.favouriteButton} />
      <IconButton
        icon={Navigation}
        label={t('forest.directionsTo', { name: forest.name })}
        variant="primary"
        style={styles.directionsButton}
        onPress={openDirections}
      />
    </View>
  );
}
