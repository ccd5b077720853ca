import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from 'components/common/text';
import TrailStatus from 'components/trails/trail-status';
import { isGeoreferenced } from 'helpers/mapProjection';

export default function TrailHeading({ trail, variant = 'title' }) {
  const { t } = useTranslation();

  return (
    <View>
      <Text variant={variant} role="heading" aria-level={1}>
        {trail.name}
      </Text>
      {isGeoreferenced(trail) && <TrailStatus trail={trail} />}
      {trail.mapFileUrl !== null && trail.mapBounds === null && (
        <Text variant="secondary">{t('trail.map.notGeoreferenced')}</Text>
      )}
    </View>
  );
}
