import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import AchievementMedal from 'components/sightings/achievement-medal';
import Illustration from 'components/trees/illustration';
import { getAchievementsEarnedBy } from 'helpers/achievements';
import { getTree } from 'helpers/treeCatalog';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

const IMAGE_SIZE = 80;
// The card mounts while the form is still being popped.
const ZOOM_DELAY_MS = 300;

export default function SightingConfirmation({ sighting, sightings }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const tree = getTree(sighting.treeId);
  const isNewSpecies = sightings.filter(({ treeId }) => treeId === tree.id).length === 1;
  const achievements = getAchievementsEarnedBy(sighting, sightings);

  const image =
    achievements.length > 0 ? (
      <AchievementMedal achievement={achievements[0]} size={IMAGE_SIZE} />
    ) : (
      <Illustration imageUrl={tree.imageUrls.silhouette} size={IMAGE_SIZE} />
    );

  return (
    <ListRow
      role="status"
      leading={<Animated.View entering={ZoomIn.delay(ZOOM_DELAY_MS)}>{image}</Animated.View>}
      title={t(isNewSpecies ? 'sightings.newSpeciesTitle' : 'sightings.repeatSpeciesTitle')}
      subtitle={t('sightings.addedMessage', { name: tree.commonName })}
      style={styles.card}
    >
      {achievements.map(({ id }) => (
        <Text key={id} variant="label" color="primary">
          {t('sightings.achievementEarned', { name: t(`achievements.${id}.name`) })}
        </Text>
      ))}
    </ListRow>
  );
}
