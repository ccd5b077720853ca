import Trees from 'lucide-react-native/icons/trees';
import { useTranslation } from 'react-i18next';

import BackButton from 'components/common/back-button';
import EmptyState from 'components/common/empty-state';
import HeroLayout from 'components/common/hero-layout';
import NeedsConnection from 'components/common/needs-connection';
import Screen from 'components/common/screen';
import ScrollContent from 'components/common/scroll-content';
import Skeleton from 'components/common/skeleton';
import SkeletonGroup from 'components/common/skeleton-group';
import SkeletonRow from 'components/common/skeleton-row';

/** The whole screen while there is no data for a forest. Its props are the status fields of useForest. */
export default function ForestUnavailable({ isLoading, isWithdrawn, refetch }) {
  const { t } = useTranslation();

  if (isLoading) {
    return (
      <HeroLayout hero={<Skeleton height="100%" borderRadius={0} />}>
        <SkeletonGroup>
          <Skeleton width="60%" height={28} />
          <Skeleton width="45%" />
          <SkeletonRow imageSize={44} />
          <SkeletonRow />
          <SkeletonRow />
        </SkeletonGroup>
      </HeroLayout>
    );
  }

  return (
    <Screen>
      <ScrollContent>
        <BackButton variant="surface" />
        {isWithdrawn ? (
          <EmptyState
            icon={Trees}
            title={t('forestDetail.notFoundTitle')}
            message={t('forestDetail.notFoundMessage')}
          />
        ) : (
          <NeedsConnection message={t('forestDetail.needsConnectionMessage')} onRetry={refetch} />
        )}
      </ScrollContent>
    </Screen>
  );
}
