import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OfflineBanner from 'components/common/offline-banner';
import Screen from 'components/common/screen';
import ScrollContent from 'components/common/scroll-content';
import SearchField from 'components/common/search-field';
import NearbyContent from 'components/nearby/nearby-content';
import NearbyHeader from 'components/nearby/nearby-header';
import PlanningLinks from 'components/nearby/planning-links';
import SearchResults from 'components/nearby/search-results';
import { useForests } from 'hooks/useForests';
import { useNow } from 'hooks/useNow';
import { usePlaceSearch } from 'hooks/usePlaceSearch';
import { usePosition } from 'hooks/usePosition';

export default function NearbyScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const forestList = useForests();
  const search = usePlaceSearch();
  const { position, status: positionStatus, refreshPosition } = usePosition();
  const [filters, setFilters] = useState([]);

  return (
    <Screen>
      <OfflineBanner isOffline={forestList.isOffline} savedAt={forestList.savedAt} />
      <ScrollContent
        automaticallyAdjustKeyboardInsets
        onRefresh={() => Promise.all([forestList.refetch(), refreshPosition()])}
      >
        <NearbyHeader placeName={search.place?.name} positionStatus={positionStatus} />
        <SearchField placeholder={t('search.placeholder')} {...search.fieldProps} />
        {search.isSearching ? (
          <SearchResults search={search} forests={forestList.forests} position={position} now={now} />
        ) : (
          <>
            <NearbyContent
              forestList={forestList}
              origin={search.place ?? position}
              placeName={search.place?.name}
              positionStatus={positionStatus}
              filters={filters}
              now={now}
              onFiltersChange={setFilters}
            />
            <PlanningLinks />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
