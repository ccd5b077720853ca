import { View } from 'react-native';

import Text from 'components/common/text';
import { formatUkInstant } from 'helpers/ukTime';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function DateTile({ event }) {
  const styles = useStyles(createStyles);
  const color = event.cancelled ? 'textSecondary' : 'primary';

  return (
    <View style={[styles.tile, event.cancelled && styles.cancelledTile]}>
      <Text variant="caption" color={color}>
        {formatUkInstant(event.startsAt, 'EEE')}
      </Text>
      <Text variant="section" color={color} style={styles.day}>
        {formatUkInstant(event.startsAt, 'd')}
      </Text>
      <Text variant="caption" color={color}>
        {formatUkInstant(event.startsAt, 'MMM')}
      </Text>
    </View>
  );
}
