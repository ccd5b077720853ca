import { useTranslation } from 'react-i18next';

import NeedsConnection from 'components/common/needs-connection';
import FavouritesStrip from 'components/nearby/favourites-strip';
import ForestFilters from 'components/nearby/forest-filters';
import NearbySkeleton from 'components/nearby/nearby-skeleton';
import NearestForests from 'components/nearby/nearest-forests';
import PositionPrompt from 'components/search/position-prompt';

function MissingListState({ forestList, origin, positionStatus }) {
  const { t } = useTranslation();

  if (!forestList.savedAt && !forestList.isLoading) {
    return (
      <NeedsConnection
        message={t('nearby.needsConnectionMessage')}
        isRetrying={forestList.isFetching}
        onRetry={forestList.refetch}
      />
    );
  }
  if (origin || positionStatus === 'locating') {
    return <NearbySkeleton />;
  }

  return <PositionPrompt deniedTitle={t('nearby.deniedTitle')} />;
}

/** The nearest forests to `origin`, or the reason that they cannot be listed. `forestList` is from useForests. */
export default function NearbyContent({
  forestList,
  origin,
  placeName,
  positionStatus,
  filters,
  now,
  onFiltersChange
}) {
  if (!origin || !forestList.savedAt) {
    return (
      <>
        <FavouritesStrip forests={forestList.forests} />
        <MissingListState forestList={forestList} origin={origin} positionStatus={positionStatus} />
      </>
    );
  }

  return (
    <>
      <ForestFilters filters={filters} onChange={onFiltersChange} />
      <NearestForests
        forests={forestList.forests}
        origin={origin}
        placeName={placeName}
        filters={filters}
        now={now}
        onClearFilters={() => onFiltersChange([])}
      />
    </>
  );
}
