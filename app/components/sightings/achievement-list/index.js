import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Card from 'components/common/card';
import HorizontalList from 'components/common/horizontal-list';
import Section from 'components/common/section';
import Text from 'components/common/text';
import AchievementMedal from 'components/sightings/achievement-medal';
import { getAchievements } from 'helpers/achievements';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

const CARD_WIDTH = 128;

function AchievementCard({ achievement }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const { t } = useTranslation();
  const { id, count, isEarned, targetCount } = achievement;

  return (
    <Card accessible style={[styles.card, { width: CARD_WIDTH * Math.max(fontScale, 1) }]}>
      <AchievementMedal achievement={achievement} size={92} />
      <Text variant="label" font="semiBold" style={styles.name}>
        {t(`achievements.${id}.name`)}
      </Text>
      <Text variant="caption" color="textSecondary" font="regular" style={styles.goal}>
        {t(`achievements.${id}.goal`, { targetCount })}
      </Text>
      <Text variant="caption" color={isEarned ? 'primary' : 'text'} font="semiBold">
        {isEarned ? t('achievements.earned') : t('achievements.progress', { count, targetCount })}
      </Text>
    </Card>
  );
}

export default function AchievementList({ sightings }) {
  const { t } = useTranslation();
  const achievements = sortBy(getAchievements(sightings), ({ count, targetCount }) => -count / targetCount);

  return (
    <Section title={t('achievements.title')}>
      <HorizontalList>
        {achievements.map(achievement => (
          <AchievementCard key={achievement.id} achievement={achievement} />
        ))}
      </HorizontalList>
    </Section>
  );
}
