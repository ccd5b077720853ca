import Sunset from 'lucide-react-native/icons/sunset';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSelector } from 'react-redux';

import Callout from 'components/common/callout';
import { isTrailClosed } from 'helpers/notices';
import { getPlanningAdvice, getWalkingAdvice } from 'helpers/returnTimeText';
import { useNow } from 'hooks/useNow';
import { selectRemainingMin } from 'store/tracking';

/** Says whether `trail`, or what remains of it, fits before sunset and closing time. */
export default function ReturnTime({ forest, trail }) {
  const now = useNow();
  const remainingMin = useSelector(state => selectRemainingMin(state, trail.durationMin));
  const isPlanning = remainingMin === null;

  if (remainingMin === 0 || (isPlanning && isTrailClosed(forest.notices, trail.id, now))) {
    return null;
  }

  const { title, message, isWarning } = isPlanning
    ? getPlanningAdvice(forest, trail, now)
    : getWalkingAdvice(forest, trail, remainingMin, now);

  return (
    <Callout
      accessible
      icon={isWarning ? TriangleAlert : Sunset}
      tone={isWarning ? 'warning' : 'neutral'}
      title={title}
      message={message}
    />
  );
}
