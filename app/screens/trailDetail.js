import OfflineBanner from 'components/common/offline-banner';
import TrailOverview from 'components/trails/trail-overview';
import TrailUnavailable from 'components/trails/trail-unavailable';
import { useNavigation } from 'hooks/useNavigation';
import { useTrail } from 'hooks/useTrail';
import { SCREENS } from 'navigation/screenNames';

export default function TrailDetailScreen({ forestId, trailId }) {
  const { pushScreen } = useNavigation();
  const { forest, trail, ...status } = useTrail(forestId, trailId);

  if (!trail) {
    return <TrailUnavailable forest={forest} {...status} />;
  }

  return (
    <TrailOverview
      forest={forest}
      trail={trail}
      banner={<OfflineBanner isInset isOffline={status.isOffline} savedAt={status.savedAt} />}
      onOpenMap={() => pushScreen(SCREENS.trailMap, { forestId, trailId })}
      onOpenLocation={() => pushScreen(SCREENS.currentLocation, { forestId })}
    />
  );
}
