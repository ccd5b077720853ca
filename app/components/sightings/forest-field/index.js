import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FilterChip from 'components/common/filter-chip';
import IconDisc from 'components/common/icon-disc';
import PickerField from 'components/sightings/picker-field';
import { useForests } from 'hooks/useForests';
import { useFormatDistance } from 'hooks/useFormatDistance';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** `nearest` is `{ forest, distanceKm }`, or undefined without a position. */
export default function ForestField({ forestId, nearest, onChange, onPress }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { forests } = useForests();
  const formatDistance = useFormatDistance();
  const forestName = forests.find(forest => forest.id === forestId)?.name;
  const isNearestSelected = nearest?.forest.id === forestId;

  return (
    <PickerField
      label={t('sightingForm.forest')}
      leading={<IconDisc icon={MapPin} />}
      value={forestName ?? t(forestId === null ? 'sightingForm.noForest' : 'sightingForm.unlistedForest')}
      subtitle={isNearestSelected && t('sightingForm.nearestSelected')}
      onPress={onPress}
    >
      {nearest && forestId === null && (
        <View style={styles.suggestion}>
          <FilterChip
            role="button"
            icon={LocateFixed}
            label={t('sightingForm.nearestForest', {
              name: nearest.forest.name,
              distance: formatDistance(nearest.distanceKm)
            })}
            onPress={() => onChange(nearest.forest.id)}
          />
        </View>
      )}
    </PickerField>
  );
}
