import { useTranslation } from 'react-i18next';

import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import RouteOutline from 'components/trails/route-outline';
import { formatDuration, joinDetails } from 'helpers/format';
import { useFormatDistance } from 'hooks/useFormatDistance';

const GRADE_COLORS = { easy: 'primary', moderate: 'warning', strenuous: 'error' };

export default function TrailRow({ trail, isClosed = false, onPress }) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();

  return (
    <ListRow
      leading={<RouteOutline route={trail.route} tone={isClosed ? 'neutral' : 'primary'} />}
      title={trail.name}
      onPress={onPress}
    >
      <Text variant="secondary">
        <Text variant="label" font="semiBold" color={isClosed ? 'error' : GRADE_COLORS[trail.grade]}>
          {isClosed ? t('trail.closed') : t(`trail.grades.${trail.grade}`)}
        </Text>
        {' · '}
        {joinDetails([
          formatDistance(trail.lengthKm),
          formatDuration(trail.durationMin),
          trail.stepFree && t('trail.stepFree')
        ])}
      </Text>
    </ListRow>
  );
}
