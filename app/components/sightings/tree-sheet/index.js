import { useTranslation } from 'react-i18next';

import SearchSheet from 'components/common/search-sheet';
import { findTreesByName } from 'helpers/treeCatalog';

function findOptions(searchText) {
  return findTreesByName(searchText).map(tree => ({ value: tree.id, label: tree.commonName }));
}

export default function TreeSheet(sheetProps) {
  const { t } = useTranslation();

  return (
    <SearchSheet
      title={t('sightingForm.chooseTree')}
      placeholder={t('trees.searchPlaceholder')}
      findOptions={findOptions}
      {...sheetProps}
    />
  );
}
