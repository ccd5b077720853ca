import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from 'components/common/text';
import { getForestDistanceKm } from 'helpers/distance';
import { joinDetails } from 'helpers/format';
import { useFormatDistance } from 'hooks/useFormatDistance';
import { usePosition } from 'hooks/usePosition';

export default function ForestHeading({ forest }) {
  const { t } = useTranslation();
  const { position } = usePosition();
  const formatDistance = useFormatDistance();
  const distance = position && formatDistance(getForestDistanceKm(position, forest));

  return (
    <View>
      <Text variant="title" role="heading">
        {forest.name}
      </Text>
      <Text variant="secondary">
        {joinDetails([forest.address ?? forest.region, distance && t('forest.distanceAway', { distance })])}
      </Text>
    </View>
  );
}
