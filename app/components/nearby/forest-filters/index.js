import xor from 'lodash/xor';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import FilterChip from 'components/common/filter-chip';
import HorizontalList from 'components/common/horizontal-list';
import { FACILITY_ICONS } from 'components/forest/facilityIcons';
import { FACILITIES } from 'config/constants';
import { OPEN_NOW_FILTER } from 'helpers/forestSearch';

export default function ForestFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const options = [
    { filter: OPEN_NOW_FILTER, icon: Clock, label: t('openingHours.state.open') },
    ...FACILITIES.map(facility => ({
      filter: facility,
      icon: FACILITY_ICONS[facility],
      label: t(`facilities.${facility}`)
    }))
  ];

  return (
    <HorizontalList>
      {options.map(({ filter, icon, label }) => (
        <FilterChip
          key={filter}
          icon={icon}
          label={label}
          isSelected={filters.includes(filter)}
          onPress={() => onChange(xor(filters, [filter]))}
        />
      ))}
    </HorizontalList>
  );
}
