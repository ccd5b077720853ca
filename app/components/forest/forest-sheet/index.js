import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';

import SearchSheet from 'components/common/search-sheet';
import { getForestDistanceKm } from 'helpers/distance';
import { findForestsByName } from 'helpers/forestSearch';
import { useForests } from 'hooks/useForests';
import { usePosition } from 'hooks/usePosition';

function getOptions(forests) {
  return forests.map(forest => ({ value: forest.id, label: forest.name }));
}

/** A choice of one forest id, nearest first. `noForestLabel` names the option whose value is null. */
export default function ForestSheet({ noForestLabel, ...sheetProps }) {
  const { t } = useTranslation();
  const { forests } = useForests();
  const { position } = usePosition();

  function findOptions(searchText) {
    if (searchText.trim() !== '') {
      return getOptions(findForestsByName(forests, searchText));
    }

    const sortedForests = sortBy(forests, forest => (position ? getForestDistanceKm(position, forest) : forest.name));

    return [{ value: null, label: noForestLabel }, ...getOptions(sortedForests)];
  }

  return (
    <SearchSheet
      title={t('forestSheet.title')}
      placeholder={t('forestSheet.placeholder')}
      findOptions={findOptions}
      {...sheetProps}
    />
  );
}
