import { useTranslation } from 'react-i18next';

import SkeletonGroup from 'components/common/skeleton-group';
import SkeletonRow from 'components/common/skeleton-row';
import FavouriteCard from 'components/favourites/favourite-card';
import { useForest } from 'hooks/useForest';

/** A favourite that is neither downloaded nor in the forest list, because it was withdrawn or no list has loaded. */
export default function UnlistedFavourite({ forestId }) {
  const { t } = useTranslation();
  const { forest, isLoading, isWithdrawn } = useForest(forestId);

  if (isLoading) {
    return (
      <SkeletonGroup>
        <SkeletonRow />
      </SkeletonGroup>
    );
  }

  return (
    <FavouriteCard forest={forest ?? { id: forestId, name: t('favourites.unnamedForest') }} isWithdrawn={isWithdrawn} />
  );
}
