import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from 'components/common/button';
import EmptyState from 'components/common/empty-state';
import SearchField from 'components/common/search-field';
import Text from 'components/common/text';
import SectionCardList from 'components/trees/section-card-list';
import TreeRow from 'components/trees/tree-row';
import { findTreesByName } from 'helpers/treeCatalog';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function TreeList() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const trees = findTreesByName(searchText);

  function renderTree({ item: tree, index }) {
    const initial = tree.commonName[0];

    return (
      <>
        {initial !== trees[index - 1]?.commonName[0] && (
          <Text variant="row" color="primary" role="heading" aria-level={2} style={styles.initial}>
            {initial}
          </Text>
        )}
        <TreeRow tree={tree} />
      </>
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('trees.searchPlaceholder')}
        style={styles.searchField}
        value={searchText}
        onChangeText={setSearchText}
      />
      {/* The key resets the scroll offset for each search. */}
      <SectionCardList
        key={searchText}
        data={trees}
        renderItem={renderTree}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('trees.noSearchResultsTitle')}
            message={t('trees.noSearchResultsMessage')}
          >
            <Button label={t('trees.showAll')} variant="secondary" onPress={() => setSearchText('')} />
          </EmptyState>
        }
      />
    </>
  );
}
