import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from 'components/common/button';
import EmptyState from 'components/common/empty-state';
import NeedsConnection from 'components/common/needs-connection';
import SkeletonGroup from 'components/common/skeleton-group';
import SkeletonRow from 'components/common/skeleton-row';
import FavouriteCard from 'components/favourites/favourite-card';
import UnlistedFavourite from 'components/favourites/unlisted-favourite';
import { useNavigation } from 'hooks/useNavigation';
import { SCREENS } from 'navigation/screenNames';
import { selectIsRehydrated } from 'store';

/** `forestList` is the result of useForests. */
export default function FavouriteList({ favourites, forestList, storedForestsById }) {
  const { t } = useTranslation();
  const { selectTab } = useNavigation();
  const isRehydrated = useSelector(state => selectIsRehydrated(state, 'favourites'));
  const hasForestRecords = forestList.forests.length > 0 || storedForestsById.size > 0;

  if (isRehydrated && favourites.length === 0) {
    return (
      <EmptyState icon={Star} title={t('favourites.emptyTitle')} message={t('favourites.emptyMessage')}>
        <Button label={t('favourites.emptyAction')} onPress={() => selectTab(SCREENS.nearby)} />
      </EmptyState>
    );
  }

  if (!isRehydrated || (!hasForestRecords && forestList.isLoading)) {
    return (
      <SkeletonGroup>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </SkeletonGroup>
    );
  }

  if (!hasForestRecords && forestList.isOffline) {
    return (
      <NeedsConnection
        message={t('favourites.needsConnectionMessage')}
        isRetrying={forestList.isFetching}
        onRetry={forestList.refetch}
      />
    );
  }

  return favourites.map(({ forestId }) => {
    const storedForest = storedForestsById.get(forestId);
    const forest = storedForest?.forest ?? forestList.forests.find(({ id }) => id === forestId);

    return forest ? (
      <FavouriteCard key={forestId} forest={forest} isWithdrawn={storedForest?.isWithdrawn} />
    ) : (
      <UnlistedFavourite key={forestId} forestId={forestId} />
    );
  });
}
