import MapIcon from 'lucide-react-native/icons/map';
import StarOff from 'lucide-react-native/icons/star-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import Card from 'components/common/card';
import IconDisc from 'components/common/icon-disc';
import DownloadRow from 'components/favourites/download-row';
import ForestThumbnail from 'components/forest/forest-thumbnail';
import { useFavourite } from 'hooks/useFavourite';
import { useForest } from 'hooks/useForest';
import { useNavigation } from 'hooks/useNavigation';
import { useOpenForest } from 'hooks/useOpenForest';
import { useStyles } from 'hooks/useStyles';
import { SCREENS } from 'navigation/screenNames';
import { selectForestDownloads } from 'store/downloads';

import createStyles, { THUMBNAIL_SIZE } from './styles';

function selectDownloadedTrailIds(state, forestId) {
  return selectForestDownloads(state, forestId)
    .map(download => download.trailId)
    .filter(Boolean);
}

function TrailMapRow({ forest, trailId }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { pushScreen } = useNavigation();
  const trail = useForest(forest.id).forest?.trails.find(({ id }) => id === trailId);

  return (
    <View style={styles.trailRow}>
      <DownloadRow
        forest={forest}
        trail={trail ?? { id: trailId, name: t('favourites.unnamedTrail') }}
        leading={
          <View style={styles.trailIcon}>
            <IconDisc icon={MapIcon} tone="neutral" />
          </View>
        }
        onPress={() => pushScreen(SCREENS.trailDetail, { forestId: forest.id, trailId })}
      />
    </View>
  );
}

/** A favourite forest, above any of its trail maps that were downloaded alone. */
export default function FavouriteCard({ forest, isWithdrawn = false }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const openForest = useOpenForest();
  const { toggleFavourite } = useFavourite(forest);
  const trailIds = useSelector(state => selectDownloadedTrailIds(state, forest.id), shallowEqual);

  return (
    <Card style={styles.card}>
      <DownloadRow
        forest={forest}
        isWithdrawn={isWithdrawn}
        leading={<ForestThumbnail forest={forest} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />}
        extraOptions={[{ label: t('favourites.remove'), icon: StarOff, isDestructive: true, onPress: toggleFavourite }]}
        onPress={() => openForest(forest.id)}
      />
      {trailIds.map(trailId => (
        <TrailMapRow key={trailId} forest={forest} trailId={trailId} />
      ))}
    </Card>
  );
}
