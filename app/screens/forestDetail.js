import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import Callout from 'components/common/callout';
import OfflineBanner from 'components/common/offline-banner';
import AccommodationSection from 'components/forest-detail/accommodation-section';
import EventsSection from 'components/forest-detail/events-section';
import ForestHeading from 'components/forest-detail/forest-heading';
import ForestLayout from 'components/forest-detail/forest-layout';
import ForestOverview from 'components/forest-detail/forest-overview';
import GallerySection from 'components/forest-detail/gallery-section';
import LocationSection from 'components/forest-detail/location-section';
import PendingSections from 'components/forest-detail/pending-sections';
import TrailsSection from 'components/forest-detail/trails-section';
import ForestUnavailable from 'components/forest/forest-unavailable';
import { useForest } from 'hooks/useForest';
import { useForests } from 'hooks/useForests';
import { useNow } from 'hooks/useNow';

export default function ForestDetailScreen({ forestId }) {
  const { t } = useTranslation();
  const now = useNow();
  const { forest: fullForest, savedAt, ...status } = useForest(forestId);
  const forestList = useForests();

  // The summary has the hours, facilities and position, so a forest that was never opened still works offline.
  const forest = fullForest ?? forestList.forests.find(summary => summary.id === forestId);
  if (!forest) {
    return <ForestUnavailable {...status} />;
  }

  return (
    <ForestLayout forest={forest} onRefresh={status.refetch}>
      <ForestHeading forest={forest} />
      <OfflineBanner isInset isOffline={status.isOffline} savedAt={savedAt ?? forestList.savedAt} />
      {status.isWithdrawn && (
        <Callout
          icon={TriangleAlert}
          tone="warning"
          title={t('forestDetail.notFoundTitle')}
          message={t('forestDetail.withdrawnMessage')}
        />
      )}
      <ForestOverview forest={forest} now={now} />
      {fullForest && (
        <>
          <TrailsSection forest={fullForest} now={now} />
          <EventsSection forest={fullForest} isOffline={status.isOffline} now={now} />
          {fullForest.hashtag && !status.isWithdrawn && <GallerySection forest={fullForest} />}
        </>
      )}
      {!fullForest && !status.isWithdrawn && <PendingSections isLoading={status.isLoading} />}
      <LocationSection forest={forest} />
      <AccommodationSection forest={forest} />
    </ForestLayout>
  );
}
