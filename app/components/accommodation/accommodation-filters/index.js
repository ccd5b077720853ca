import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SearchField from 'components/common/search-field';
import SegmentedControl from 'components/common/segmented-control';
import { ACCOMMODATION_TYPES } from 'config/constants';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export const ALL_TYPES = 'all';

export default function AccommodationFilters({ search, type, onTypeChange }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const options = [
    { value: ALL_TYPES, label: t('accommodation.allTypes') },
    ...ACCOMMODATION_TYPES.map(value => ({ value, label: t(`accommodation.types.${value}`) }))
  ];

  return (
    <View style={styles.filters}>
      <SearchField placeholder={t('accommodation.searchPlaceholder')} {...search.fieldProps} />
      {!search.isSearching && <SegmentedControl options={options} value={type} onChange={onTypeChange} />}
    </View>
  );
}
