import Card from 'components/common/card';
import Skeleton from 'components/common/skeleton';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A placeholder in the shape of a card with a picture above its text. */
export default function SkeletonCard({ imageHeight = 176 }) {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <Skeleton height={imageHeight} borderRadius={12} />
      <Skeleton width="50%" height={20} />
      <Skeleton width="70%" />
    </Card>
  );
}
