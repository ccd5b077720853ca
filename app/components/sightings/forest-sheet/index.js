import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';

import SearchSheet from 'components/sightings/search-sheet';
import { getForestDistanceKm } from 'helpers/distance';
import { findForestsByName } from 'helpers/forestSearch';
import { useForests } from 'hooks/useForests';
import { usePosition } from 'hooks/usePosition';

function getOptions(forests) {
  return forests.map(forest => ({ value: forest.id, label: forest.name }));
}

export default function ForestSheet(sheetProps) {
  const { t } = useTranslation();
  const { forests } = useForests();
  const { position } = usePosition();

  function findOptions(searchText) {
    if (searchText.trim() !== '') {
      return getOptions(findForestsByName(forests, searchText));
    }

    const sortedForests = sortBy(forests, forest => (position ? getForestDistanceKm(position, forest) : forest.name));

    return [{ value: null, label: t('sightingForm.noForest') }, ...getOptions(sortedForests)];
  }

  return (
    <SearchSheet
      title={t('sightingForm.chooseForest')}
      placeholder={t('sightingForm.searchForests')}
      findOptions={findOptions}
      {...sheetProps}
    />
  );
}
