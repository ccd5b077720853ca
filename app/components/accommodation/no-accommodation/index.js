import TentTree from 'lucide-react-native/icons/tent-tree';
import { useTranslation } from 'react-i18next';

import EmptyState from 'components/common/empty-state';
import NeedsConnection from 'components/common/needs-connection';
import NearbySkeleton from 'components/nearby/nearby-skeleton';
import PlaceResults from 'components/search/place-results';
import PositionPrompt from 'components/search/position-prompt';

/** What the Stays screen shows in place of its list. `search` is from usePlaceSearch and `query` from useLiveQuery. */
export default function NoAccommodation({ search, query, origin, positionStatus }) {
  const { t } = useTranslation();

  if (search.isSearching) {
    return <PlaceResults search={search} />;
  }
  if (query.isOffline) {
    return (
      <NeedsConnection
        message={t('accommodation.needsConnectionMessage')}
        isRetrying={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }
  if (!origin && positionStatus !== 'locating') {
    return <PositionPrompt deniedTitle={t('accommodation.deniedTitle')} />;
  }
  if (!origin || query.isLoading) {
    return <NearbySkeleton />;
  }

  return <EmptyState icon={TentTree} title={t('accommodation.emptyTitle')} message={t('accommodation.emptyMessage')} />;
}
