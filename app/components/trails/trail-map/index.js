import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import Button from 'components/common/button';
import Text from 'components/common/text';
import ZoomableMap from 'components/trails/zoomable-map';
import { useLayoutSize } from 'hooks/useLayoutSize';
import { useMediaUri } from 'hooks/useMediaUri';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** Fills its parent with the map image of `trail`, or with its route on a grid. A sheet may overlap the bottom edge. */
export default memo(function TrailMap({ trail, isFullScreen = false }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const imageUri = useMediaUri(trail.mapFileUrl);
  const [viewSize, handleLayout] = useLayoutSize();
  const [hasLoaded, setHasLoaded] = useState(false);
  const [failedUri, setFailedUri] = useState();

  if (imageUri === failedUri) {
    return (
      <View style={[styles.view, styles.error]}>
        <Text variant="row">{t('trail.map.unavailable')}</Text>
        <Button label={t('common.tryAgain')} onPress={() => setFailedUri(undefined)} />
      </View>
    );
  }

  return (
    <View testID="trail-map" style={styles.view} onLayout={handleLayout}>
      {imageUri !== null && !hasLoaded && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.spinner} />
      )}
      {viewSize && (
        <ZoomableMap
          trail={trail}
          imageUri={imageUri}
          viewSize={viewSize}
          isFullScreen={isFullScreen}
          onImageLoad={() => setHasLoaded(true)}
          onImageError={() => setFailedUri(imageUri)}
        />
      )}
    </View>
  );
});
