import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import BottomSheet from 'components/common/bottom-sheet';
import Text from 'components/common/text';
import AchievementMedal from 'components/sightings/achievement-medal';
import CardGrid from 'components/trees/card-grid';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

function Achievement({ achievement }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { id, count, isEarned, targetCount } = achievement;

  return (
    <View accessible style={styles.achievement}>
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
    </View>
  );
}

export default function AchievementSheet({ achievements, onClose }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  return (
    <BottomSheet title={t('achievements.title')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <CardGrid maxColumnCount={3}>
          {achievements.map(achievement => (
            <Achievement key={achievement.id} achievement={achievement} />
          ))}
        </CardGrid>
      </ScrollView>
    </BottomSheet>
  );
}
