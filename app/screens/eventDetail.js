import { StyleSheet } from 'react-native';

import HeroLayout from 'components/common/hero-layout';
import OfflineBanner from 'components/common/offline-banner';
import EventActions from 'components/events/event-actions';
import EventSummary from 'components/events/event-summary';
import ForestImage from 'components/forest/forest-image';
import { useEvent } from 'hooks/useEvent';
import { useForests } from 'hooks/useForests';

export default function EventDetailScreen({ event: listedEvent }) {
  const { event, savedAt, isOffline } = useEvent(listedEvent);
  const { forests } = useForests();
  const forest = forests.find(({ id }) => id === event.forestId) ?? { id: event.forestId };

  return (
    <HeroLayout
      isPhoto
      title={event.title}
      hero={<ForestImage forest={forest} isHero style={StyleSheet.absoluteFill} />}
      heroHeightRatio={0.28}
      footer={!event.cancelled && <EventActions event={event} address={forest.address} />}
    >
      <OfflineBanner isInset isOffline={isOffline} savedAt={savedAt} />
      <EventSummary event={event} address={forest.address} />
    </HeroLayout>
  );
}
