import FullScreenMap from 'components/trails/full-screen-map';
import TrailUnavailable from 'components/trails/trail-unavailable';
import { useTrail } from 'hooks/useTrail';

/** Opens above Trail detail, which goes on matching positions to the route. */
export default function TrailMapScreen({ forestId, trailId }) {
  const { forest, trail, ...status } = useTrail(forestId, trailId);

  return trail ? <FullScreenMap forest={forest} trail={trail} /> : <TrailUnavailable forest={forest} {...status} />;
}
