import { useTranslation } from 'react-i18next';

import AccommodationRow from 'components/accommodation/accommodation-row';
import ForestRow from 'components/forest/forest-row';
import { joinDetails } from 'helpers/format';
import { useFormatDistance } from 'hooks/useFormatDistance';
import { useOpenForest } from 'hooks/useOpenForest';

const MAX_DETAIL_COUNT = 2;

/** `site` is an item of sortSites. A forest opens Forest detail, and accommodation its booking page. */
export default function SiteRow({ site: { type, record, distanceKm }, now, style }) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const openForest = useOpenForest();

  if (type !== 'forest') {
    return <AccommodationRow accommodation={record} distanceKm={distanceKm} style={style} />;
  }

  const details = [
    distanceKm !== null && formatDistance(distanceKm),
    record.trailCount > 0 && t('map.trailCount', { count: record.trailCount }),
    record.region
  ];
  const subtitle = joinDetails(details.filter(Boolean).slice(0, MAX_DETAIL_COUNT));

  return (
    <ForestRow forest={record} now={now} style={style} subtitle={subtitle} onPress={() => openForest(record.id)} />
  );
}
