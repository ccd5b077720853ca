import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from 'components/common/button';
import EmptyState from 'components/common/empty-state';
import NeedsConnection from 'components/common/needs-connection';
import SkeletonList from 'components/common/skeleton-list';
import FavouriteCard from 'components/favourites/favourite-card';
import UnlistedFavourite from 'components/favourites/unlisted-favourite';
import { useNavigation } from 'hooks/useNavigation';
import { SCREENS } from 'navigation/screenNames';
import { selectIsRehydrated } from 'store';

/** `favourites` is from useFavouriteForests, and `forestList` from useForests. */
export default function FavouriteList({ favourites, forestList }) {
  const { t } = useTranslation();
  const { selectTab } = useNavigation();
  const isRehydrated = useSelector(state => selectIsRehydrated(state, 'favourites'));
  const hasForestRecords = forestList.forests.length > 0 || favourites.some(({ forest }) => forest);

  if (isRehydrated && favourites.length === 0) {
    return (
      <EmptyState icon={Star} title={t('favourites.emptyTitle')} message={t('favourites.emptyMessage')}>
        <Button label={t('favourites.emptyAction')} onPress={() => selectTab(SCREENS.nearby)} />
      </EmptyState>
    );
  }

  if (!isRehydrated || (!hasForestRecords && forestList.isLoading)) {
    return <SkeletonList rowCount={3} />;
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

  return favourites.map(({ forestId, forest, isWithdrawn }) =>
    forest ? (
      <FavouriteCard key={forestId} forest={forest} isWithdrawn={isWithdrawn} />
    ) : (
      <UnlistedFavourite key={forestId} forestId={forestId} />
    )
  );
}
