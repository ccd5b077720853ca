import { useTranslation } from 'react-i18next';

import Section from 'components/common/section';
import TrailRow from 'components/trails/trail-row';
import { isTrailClosed } from 'helpers/notices';
import { useNavigation } from 'hooks/useNavigation';
import { SCREENS } from 'navigation/screenNames';

export default function TrailsSection({ forest, now }) {
  const { t } = useTranslation();
  const { pushScreen } = useNavigation();

  if (forest.trails.length === 0) {
    return null;
  }

  return (
    <Section title={t('forestDetail.trailsTitle')}>
      {forest.trails.map(trail => (
        <TrailRow
          key={trail.id}
          trail={trail}
          isClosed={isTrailClosed(forest.notices, trail.id, now)}
          onPress={() => pushScreen(SCREENS.trailDetail, { forestId: forest.id, trailId: trail.id })}
        />
      ))}
    </Section>
  );
}
