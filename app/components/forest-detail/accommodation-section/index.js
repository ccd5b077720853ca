import { useTranslation } from 'react-i18next';

import AccommodationRow from 'components/accommodation/accommodation-row';
import NeedsConnectionCallout from 'components/common/needs-connection-callout';
import Section from 'components/common/section';
import SkeletonList from 'components/common/skeleton-list';
import Text from 'components/common/text';
import { useFormatDistance } from 'hooks/useFormatDistance';
import { useNearestAccommodation } from 'hooks/useNearestAccommodation';

const RADIUS_KM = 30;

function NearbySites({ forest }) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const { sites, isLoading, isOffline } = useNearestAccommodation(forest, RADIUS_KM);

  if (isOffline) {
    return <NeedsConnectionCallout />;
  }
  if (isLoading) {
    return <SkeletonList rowCount={1} imageSize={72} />;
  }
  if (sites.length === 0) {
    return (
      <Text variant="secondary">{t('forestDetail.noAccommodation', { distance: formatDistance(RADIUS_KM) })}</Text>
    );
  }

  return sites.map(site => <AccommodationRow key={site.id} accommodation={site} distanceKm={site.distanceKm} />);
}

export default function AccommodationSection({ forest }) {
  const { t } = useTranslation();

  return (
    <Section title={t('forestDetail.accommodationTitle')}>
      <NearbySites forest={forest} />
    </Section>
  );
}
