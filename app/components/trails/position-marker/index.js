import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import PositionDot from 'components/trails/position-dot';
import { getBoundsSizeMetres, isInBounds, projectPoint } from 'helpers/mapProjection';
import { isPositionStale } from 'helpers/positionQuality';
import { useLivePosition } from 'hooks/useLivePosition';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** The visitor's position on a map of `mapSize`. The accuracy circle grows with `zoomScale`, and the dot does not. */
export default function PositionMarker({ bounds, mapSize, zoomScale }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { position, now } = useLivePosition();
  const unscaledStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / zoomScale.get() }] }));

  if (!position) {
    return null;
  }

  const [x, y] = projectPoint(position, bounds, mapSize);
  const radius = (position.accuracyMetres / getBoundsSizeMetres(bounds).width) * mapSize.width;
  const circleFrame = {
    borderRadius: radius,
    height: 2 * radius,
    left: x - radius,
    top: y - radius,
    width: 2 * radius
  };
  const isStale = isPositionStale(position, now);

  return (
    <View style={styles.layer}>
      <View testID="accuracy-circle" style={[styles.circle, isStale && styles.staleCircle, circleFrame]} />
      {isInBounds(position, bounds) && (
        <PositionDot
          accessible
          role="img"
          aria-label={isStale ? t('trail.map.stalePosition') : t('trail.map.position')}
          point={[x, y]}
          isStale={isStale}
          style={unscaledStyle}
        />
      )}
    </View>
  );
}
