import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from 'components/common/card';
import HorizontalList from 'components/common/horizontal-list';
import Section from 'components/common/section';
import Text from 'components/common/text';
import DownloadBadge from 'components/downloads/download-badge';
import ForestThumbnail from 'components/forest/forest-thumbnail';
import { useFavouriteForests } from 'hooks/useFavouriteForests';
import { useNavigation } from 'hooks/useNavigation';
import { useOpenForest } from 'hooks/useOpenForest';
import { useStyles } from 'hooks/useStyles';
import { SCREENS } from 'navigation/screenNames';

import createStyles from './styles';

export default function FavouritesStrip({ forests }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { selectTab } = useNavigation();
  const openForest = useOpenForest();
  const favouriteForests = useFavouriteForests(forests)
    .map(({ forest }) => forest)
    .filter(Boolean);

  if (favouriteForests.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('nearby.favouritesTitle')}
      actionLabel={t('common.seeAll')}
      onActionPress={() => selectTab(SCREENS.favourites)}
    >
      <HorizontalList>
        {favouriteForests.map(forest => (
          <Card key={forest.id} style={styles.card} onPress={() => openForest(forest.id)}>
            <ForestThumbnail forest={forest} width={44} height={44} />
            <View style={styles.details}>
              <Text font="semiBold" numberOfLines={1}>
                {forest.name}
              </Text>
              <DownloadBadge forestId={forest.id} />
            </View>
          </Card>
        ))}
      </HorizontalList>
    </Section>
  );
}
