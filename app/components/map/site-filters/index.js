import xor from 'lodash/xor';
import House from 'lucide-react-native/icons/house';
import Tent from 'lucide-react-native/icons/tent';
import Trees from 'lucide-react-native/icons/trees';
import { useTranslation } from 'react-i18next';

import FilterChip from 'components/common/filter-chip';
import HorizontalList from 'components/common/horizontal-list';
import { SITE_TYPES } from 'config/map';

const TYPE_ICONS = { forest: Trees, cabin: House, camping: Tent };

export default function SiteFilters({ types, chipComponent: Chip = FilterChip, onChange }) {
  const { t } = useTranslation();

  return (
    <HorizontalList>
      {SITE_TYPES.map(type => (
        <Chip
          key={type}
          icon={TYPE_ICONS[type]}
          isSelected={types.includes(type)}
          label={t(`map.types.${type}`)}
          onPress={() => onChange(xor(types, [type]))}
        />
      ))}
    </HorizontalList>
  );
}
