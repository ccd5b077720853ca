import { useTranslation } from 'react-i18next';

import SkeletonList from 'components/common/skeleton-list';
import FavouriteCard from 'components/favourites/favourite-card';
import { useForest } from 'hooks/useForest';

/** A favourite that is neither downloaded nor in the forest list, because it was withdrawn or no list has loaded. */
export default function UnlistedFavourite({ forestId }) {
  const { t } = useTranslation();
  const { forest, isLoading, isWithdrawn } = useForest(forestId);

  if (isLoading) {
    return <SkeletonList rowCount={1} />;
  }

  return (
    <FavouriteCard forest={forest ?? { id: forestId, name: t('favourites.unnamedForest') }} isWithdrawn={isWithdrawn} />
  );
}
