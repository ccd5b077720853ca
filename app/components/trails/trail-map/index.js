import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import Button from 'components/common/button';
import IconButton from 'components/common/icon-button';
import Text from 'components/common/text';
import ZoomableMap from 'components/trails/zoomable-map';
import { useLayoutSize } from 'hooks/useLayoutSize';
import { useMediaUri } from 'hooks/useMediaUri';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** Fills its parent with the map image of `trail`, or with its route on a grid when that is absent or fails to load. */
export default memo(function TrailMap({ trail, isFullScreen = false }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const imageUri = useMediaUri(trail.mapFileUrl);
  const [viewSize, handleLayout] = useLayoutSize();
  const [hasLoaded, setHasLoaded] = useState(false);
  const [failedUri, setFailedUri] = useState();

  const hasFailed = imageUri === failedUri;
  const retryImage = () => setFailedUri(undefined);

  if (hasFailed && !trail.route) {
    return (
      <View style={[styles.view, styles.error]}>
        <Text variant="row">{t('trail.map.unavailable')}</Text>
        <Button label={t('common.tryAgain')} onPress={retryImage} />
      </View>
    );
  }

  const hasImage = imageUri !== null && !hasFailed;
  const imageProps = { uri: imageUri, onLoad: () => setHasLoaded(true), onError: () => setFailedUri(imageUri) };

  return (
    <View testID="trail-map" style={styles.view} onLayout={handleLayout}>
      {hasImage && !hasLoaded && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.spinner} />
      )}
      {viewSize && (
        <ZoomableMap
          key={hasImage ? 'image' : 'grid'}
          trail={trail}
          imageProps={hasImage ? imageProps : null}
          isImageLoaded={hasImage && hasLoaded}
          viewSize={viewSize}
          isFullScreen={isFullScreen}
        >
          {hasFailed && (
            <IconButton icon={RefreshCw} label={t('trail.map.reload')} variant="floating" onPress={retryImage} />
          )}
        </ZoomableMap>
      )}
    </View>
  );
});
