import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import BottomSheet from 'components/common/bottom-sheet';
import OptionRow from 'components/common/option-row';
import SearchField from 'components/common/search-field';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A single choice from a long list. `findOptions(searchText)` returns an array of `{ value, label }`. */
export default function SearchSheet({ title, placeholder, findOptions, value, onSelect, onClose }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function renderOption({ item: option }) {
    function selectOption() {
      onSelect(option.value);
      onClose();
    }

    return <OptionRow label={option.label} isSelected={option.value === value} onPress={selectOption} />;
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <SearchField
        placeholder={placeholder}
        style={styles.searchField}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={styles.list}>
        <FlashList
          key={searchText}
          data={findOptions(searchText)}
          keyboardShouldPersistTaps="handled"
          renderItem={renderOption}
          ListEmptyComponent={
            <Text color="textSecondary" style={styles.noResults}>
              {t('searchSheet.noResults')}
            </Text>
          }
        />
      </View>
    </BottomSheet>
  );
}
