import { useTranslation } from 'react-i18next';

import FilterChip from 'components/common/filter-chip';
import HorizontalList from 'components/common/horizontal-list';
import CategoryChip from 'components/events/category-chip';
import ForestChip from 'components/events/forest-chip';
import NearMeChip from 'components/events/near-me-chip';
import { DATE_RANGES } from 'helpers/events';

/** Calls `onChange` with the changed fields of `filters`. A forest and Near me exclude each other. */
export default function EventFilters({ filters, onChange }) {
  const { t } = useTranslation();

  return (
    <>
      <HorizontalList>
        {DATE_RANGES.map(dateRange => (
          <FilterChip
            key={dateRange}
            label={t(`events.dateRanges.${dateRange}`)}
            isSelected={filters.dateRange === dateRange}
            onPress={() => onChange({ dateRange: filters.dateRange === dateRange ? null : dateRange })}
          />
        ))}
      </HorizontalList>
      <HorizontalList>
        <NearMeChip isNearMe={filters.isNearMe} onChange={isNearMe => onChange({ isNearMe, forestId: null })} />
        <ForestChip forestId={filters.forestId} onChange={forestId => onChange({ forestId, isNearMe: false })} />
        <CategoryChip category={filters.category} onChange={category => onChange({ category })} />
      </HorizontalList>
    </>
  );
}
