import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import EmptyState from 'components/common/empty-state';
import IconDisc from 'components/common/icon-disc';
import ListRow from 'components/common/list-row';
import NeedsConnection from 'components/common/needs-connection';
import NeedsConnectionCallout from 'components/common/needs-connection-callout';
import Section from 'components/common/section';
import SkeletonList from 'components/common/skeleton-list';
import { joinDetails } from 'helpers/format';

function PlaceRow({ place, onPress }) {
  const { t } = useTranslation();
  const kindLabel = place.kind !== 'settlement' && t(`search.kinds.${place.kind}`);

  return (
    <ListRow
      leading={<IconDisc icon={MapPin} />}
      title={place.name}
      subtitle={joinDetails([kindLabel, place.county])}
      onPress={onPress}
    />
  );
}

/** The places of `search`, from usePlaceSearch. With `hasOtherResults`, the empty and offline states are minimal. */
export default function PlaceResults({ search, hasOtherResults = false }) {
  const { t } = useTranslation();
  const { data: places, isLoading, isFetching, refetch } = search.results;
  const offlineMessage = t('search.needsConnectionMessage');

  if (isLoading) {
    return <SkeletonList rowCount={2} imageSize={44} />;
  }
  if (!places) {
    return hasOtherResults ? (
      <NeedsConnectionCallout message={offlineMessage} />
    ) : (
      <NeedsConnection message={offlineMessage} isRetrying={isFetching} onRetry={refetch} />
    );
  }
  if (places.length === 0) {
    return hasOtherResults ? null : (
      <EmptyState icon={SearchX} title={t('search.noResultsTitle')} message={t('search.noResultsMessage')} />
    );
  }

  return (
    <Section title={t(places[0].isFuzzyMatch ? 'search.didYouMean' : 'search.placesTitle')}>
      {places.map(place => (
        <PlaceRow
          key={`${place.name} ${place.lat} ${place.lng}`}
          place={place}
          onPress={() => search.selectPlace(place)}
        />
      ))}
    </Section>
  );
}
