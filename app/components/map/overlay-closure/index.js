import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import Callout from 'components/common/callout';
import { isTrailClosed } from 'helpers/notices';
import { useForest } from 'hooks/useForest';
import { useNow } from 'hooks/useNow';

/** Names the closed trails on a drawn trail map, whose image cannot show a closure. */
export default function OverlayClosure({ overlay }) {
  const { t } = useTranslation();
  const { forest } = useForest(overlay.forestId);
  const now = useNow();

  const closedTrailNames = forest?.trails
    .filter(trail => trail.mapFileUrl === overlay.mapFileUrl && isTrailClosed(forest.notices, trail.id, now))
    .map(trail => trail.name);
  if (!closedTrailNames?.length) {
    return null;
  }

  return <Callout icon={Ban} tone="error" title={t('map.closedTrails', { names: closedTrailNames.join(', ') })} />;
}
