import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from 'components/common/badge';
import Chip from 'components/common/chip';
import Text from 'components/common/text';
import { formatDate } from 'helpers/format';
import { useNow } from 'hooks/useNow';
import { useSightings } from 'hooks/useSightings';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function TreeHeading({ tree }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const now = useNow();
  const sightings = useSightings().sightings.filter(sighting => sighting.treeId === tree.id);

  return (
    <View style={styles.heading}>
      <View style={styles.names}>
        <View style={styles.text}>
          <Text variant="title" role="heading">
            {tree.commonName}
          </Text>
          <Text color="textSecondary" font="italic">
            {tree.latinName}
          </Text>
        </View>
        <Chip label={t(tree.isNative ? 'trees.native' : 'trees.introduced')} />
      </View>
      {sightings.length > 0 && (
        <Badge
          icon={Check}
          label={t('trees.lastFound', { count: sightings.length, date: formatDate(sightings[0].seenAt, now) })}
        />
      )}
    </View>
  );
}
