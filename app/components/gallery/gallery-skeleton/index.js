import range from 'lodash/range';

import Skeleton from 'components/common/skeleton';
import SkeletonGroup from 'components/common/skeleton-group';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

const TILE_COUNT = 6;

export default function GallerySkeleton() {
  const styles = useStyles(createStyles);

  return (
    <SkeletonGroup style={styles.grid}>
      {range(TILE_COUNT).map(index => (
        <Skeleton key={index} height={220} borderRadius={16} style={styles.tile} />
      ))}
    </SkeletonGroup>
  );
}
