import SkeletonCard from 'components/common/skeleton-card';
import SkeletonGroup from 'components/common/skeleton-group';
import SkeletonRow from 'components/common/skeleton-row';

export default function NearbySkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonCard />
      <SkeletonRow imageSize={72} />
      <SkeletonRow imageSize={72} />
    </SkeletonGroup>
  );
}
