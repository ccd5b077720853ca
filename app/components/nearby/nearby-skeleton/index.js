import Card from 'components/common/card';
import Skeleton from 'components/common/skeleton';
import SkeletonGroup from 'components/common/skeleton-group';
import SkeletonRow from 'components/common/skeleton-row';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function NearbySkeleton() {
  const styles = useStyles(createStyles);

  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <Skeleton height={176} borderRadius={12} />
        <Skeleton width="50%" height={20} />
        <Skeleton width="70%" />
      </Card>
      <SkeletonRow imageSize={72} />
      <SkeletonRow imageSize={72} />
    </SkeletonGroup>
  );
}
