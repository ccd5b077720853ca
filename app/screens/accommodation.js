import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AccommodationCard from 'components/accommodation/accommodation-card';
import AccommodationFilters, { ALL_TYPES } from 'components/accommodation/accommodation-filters';
import AccommodationRow from 'components/accommodation/accommodation-row';
import NoAccommodation from 'components/accommodation/no-accommodation';
import CardList from 'components/common/card-list';
import Screen from 'components/common/screen';
import { useNearestAccommodation } from 'hooks/useNearestAccommodation';
import { usePlaceSearch } from 'hooks/usePlaceSearch';
import { usePosition } from 'hooks/usePosition';

export default function AccommodationScreen() {
  const { t } = useTranslation();
  const search = usePlaceSearch();
  const { position, status: positionStatus } = usePosition();
  const [type, setType] = useState(ALL_TYPES);

  const origin = search.place ?? position;
  const { sites, ...query } = useNearestAccommodation(origin);
  const isListHidden = search.isSearching || query.isOffline;
  const badgeLabel = search.place
    ? t('accommodation.nearPlace', { place: search.place.name })
    : t('accommodation.nearYou');

  function renderSite({ item: site, index }) {
    return index === 0 ? (
      <AccommodationCard accommodation={site} distanceKm={site.distanceKm} badgeLabel={badgeLabel} />
    ) : (
      <AccommodationRow accommodation={site} distanceKm={site.distanceKm} />
    );
  }

  return (
    <Screen>
      <CardList
        automaticallyAdjustKeyboardInsets
        data={isListHidden ? [] : sites.filter(site => type === ALL_TYPES || site.type === type)}
        ListEmptyComponent={
          <NoAccommodation search={search} query={query} origin={origin} positionStatus={positionStatus} />
        }
        ListHeaderComponent={<AccommodationFilters search={search} type={type} onTypeChange={setType} />}
        renderItem={renderSite}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
