import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FilterChip from 'components/common/filter-chip';
import OptionSheet from 'components/common/option-sheet';
import { CATEGORY_ICONS } from 'components/events/categoryIcons';
import { EVENT_CATEGORIES } from 'config/constants';

export default function CategoryChip({ category, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    { value: null, label: t('events.allCategories'), icon: SlidersHorizontal },
    ...EVENT_CATEGORIES.map(value => ({ value, label: t(`events.categories.${value}`), icon: CATEGORY_ICONS[value] }))
  ];
  const { icon, label } = options.find(option => option.value === category);

  return (
    <>
      <FilterChip
        role="button"
        icon={icon}
        label={label}
        isSelected={category !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('events.categoryTitle')}
          options={options}
          value={category}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
