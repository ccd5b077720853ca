import Leaf from 'lucide-react-native/icons/leaf';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from 'components/common/button';
import EmptyState from 'components/common/empty-state';
import ScrollContent from 'components/common/scroll-content';
import Section from 'components/common/section';
import SkeletonList from 'components/common/skeleton-list';
import AchievementSummary from 'components/sightings/achievement-summary';
import CollectionProgress from 'components/sightings/collection-progress';
import SightingCard from 'components/sightings/sighting-card';
import SightingConfirmation from 'components/sightings/sighting-confirmation';
import SectionCardList from 'components/trees/section-card-list';
import { formatShareMessage } from 'helpers/sightings';
import { useForests } from 'hooks/useForests';
import { usePlatform } from 'hooks/usePlatform';
import { useSightings } from 'hooks/useSightings';
import { useStyles } from 'hooks/useStyles';
import { selectIsRehydrated } from 'store';
import { selectAddedSightingId, showSection } from 'store/treeGuide';

import createStyles from './styles';

function NoSightings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isRehydrated = useSelector(state => selectIsRehydrated(state, 'sightings'));

  if (!isRehydrated) {
    return (
      <ScrollContent>
        <SkeletonList rowCount={3} />
      </ScrollContent>
    );
  }

  return (
    <ScrollContent>
      <EmptyState icon={Leaf} title={t('sightings.emptyTitle')}>
        <Button label={t('sightings.identify')} onPress={() => dispatch(showSection('key'))} />
      </EmptyState>
      <AchievementSummary sightings={[]} />
    </ScrollContent>
  );
}

export default function SightingList() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { sharing } = usePlatform();
  const { forests } = useForests();
  const { foundTreeIds, sightings } = useSightings();
  const addedSightingId = useSelector(selectAddedSightingId);

  if (sightings.length === 0) {
    return <NoSightings />;
  }

  const addedSighting = sightings.find(sighting => sighting.id === addedSightingId);
  const forestNamesById = new Map(forests.map(forest => [forest.id, forest.name]));

  function shareSightings() {
    sharing.shareText({ title: t('sightings.shareTitle'), message: formatShareMessage(sightings, forestNamesById) });
  }

  const header = (
    <View style={styles.header}>
      {addedSighting && <SightingConfirmation sighting={addedSighting} sightings={sightings} />}
      <CollectionProgress foundTreeIds={foundTreeIds} onShare={shareSightings} />
      <AchievementSummary sightings={sightings} />
      <Section title={t('sightings.title')} />
    </View>
  );

  // The key resets the scroll offset, so that the confirmation of a new sighting is visible.
  return (
    <SectionCardList
      key={addedSightingId}
      data={sightings}
      renderItem={({ item }) => <SightingCard sighting={item} forestName={forestNamesById.get(item.forestId)} />}
      ListHeaderComponent={header}
    />
  );
}
