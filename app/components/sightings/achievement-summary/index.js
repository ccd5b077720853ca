import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ListRow from 'components/common/list-row';
import AchievementMedal from 'components/sightings/achievement-medal';
import AchievementSheet from 'components/sightings/achievement-sheet';
import { getAchievements } from 'helpers/achievements';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

const PREVIEW_COUNT = 3;

export default function AchievementSummary({ sightings }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const achievements = getAchievements(sightings);
  const earnedCount = achievements.filter(achievement => achievement.isEarned).length;

  const mostCompleteFirst = sortBy(achievements, ({ count, targetCount }) => -count / targetCount);

  // The order and the row are both reversed, so that the first medal is on the left and on top.
  const medals = mostCompleteFirst
    .slice(0, PREVIEW_COUNT)
    .reverse()
    .map(achievement => (
      <View key={achievement.id} style={styles.medal}>
        <AchievementMedal achievement={achievement} size={52} />
      </View>
    ));

  return (
    <>
      <ListRow
        leading={<View style={styles.medals}>{medals}</View>}
        title={t('achievements.title')}
        subtitle={t('achievements.earnedCount', { earnedCount, achievementCount: achievements.length })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AchievementSheet achievements={achievements} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
