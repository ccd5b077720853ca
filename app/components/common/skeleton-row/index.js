import { View } from 'react-native';

import Card from 'components/common/card';
import Skeleton from 'components/common/skeleton';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A placeholder in the shape of a ListRow. */
export default function SkeletonRow({ imageSize = 56 }) {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.row}>
      <Skeleton width={imageSize} height={imageSize} borderRadius={12} />
      <View style={styles.lines}>
        <Skeleton width="65%" height={16} />
        <Skeleton width="40%" />
      </View>
    </Card>
  );
}
