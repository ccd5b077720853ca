import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';

import Button from 'components/common/button';
import EmptyState from 'components/common/empty-state';
import Section from 'components/common/section';
import ForestRow from 'components/forest/forest-row';
import ClosestForestCard from 'components/nearby/closest-forest-card';
import FavouritesStrip from 'components/nearby/favourites-strip';
import { getNearestForests } from 'helpers/distance';
import { matchesForestFilters } from 'helpers/forestSearch';
import { useOpenForest } from 'hooks/useOpenForest';

const NEAREST_FOREST_COUNT = 10;

/** `origin` is the point to measure from, and `placeName` its name when it is a searched place. */
export default function NearestForests({ forests, origin, placeName, filters, now, onClearFilters }) {
  const { t } = useTranslation();
  const openForest = useOpenForest();
  const [closest, ...others] = getNearestForests(forests, origin, NEAREST_FOREST_COUNT, forest =>
    matchesForestFilters(forest, filters, now)
  );

  if (forests.length === 0) {
    return <EmptyState icon={SearchX} title={t('search.noResultsTitle')} />;
  }
  if (!closest) {
    return (
      <EmptyState
        icon={SlidersHorizontal}
        title={t('nearby.noFilterMatchTitle')}
        message={t('nearby.noFilterMatchMessage')}
      >
        <Button label={t('nearby.clearFilters')} variant="secondary" onPress={onClearFilters} />
      </EmptyState>
    );
  }

  const originLabel = placeName ? t('nearby.closestToPlace', { place: placeName }) : t('nearby.closestToYou');

  return (
    <>
      <ClosestForestCard
        {...closest}
        badgeLabel={filters.length > 0 ? t('nearby.closestMatch') : originLabel}
        now={now}
        onPress={() => openForest(closest.forest.id)}
      />
      <FavouritesStrip forests={forests} />
      {others.length > 0 && (
        <Section title={t('nearby.moreTitle')}>
          {others.map(({ forest, distanceKm }) => (
            <ForestRow
              key={forest.id}
              forest={forest}
              distanceKm={distanceKm}
              now={now}
              onPress={() => openForest(forest.id)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
