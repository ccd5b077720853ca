import Card from 'components/common/card';
import Skeleton from 'components/common/skeleton';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A placeholder in the shape of a card with a picture above its text. */
export default function SkeletonCard() {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <Skeleton height={176} borderRadius={12} />
      <Skeleton width="50%" height={20} />
      <Skeleton width="70%" />
    </Card>
  );
}
