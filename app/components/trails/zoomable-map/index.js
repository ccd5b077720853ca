import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import IconButton from 'components/common/icon-button';
import PositionMarker from 'components/trails/position-marker';
import RecentreButton from 'components/trails/recentre-button';
import RouteGrid from 'components/trails/route-grid';
import { getGridLayout, getImageLayout, projectPoint } from 'helpers/mapProjection';
import { useMapZoom } from 'hooks/useMapZoom';
import { usePlatform } from 'hooks/usePlatform';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

const MAX_IMAGE_SCALE = 5;
const MAX_GRID_SCALE = 3;
// A map opens filling the view unless that needs a larger scale than this, which would crop too much of it.
const MAX_INLINE_FILL_SCALE = 1.35;
const MAX_FULL_SCREEN_FILL_SCALE = 1.75;

/**
 * Draws the route on a grid until `isImageLoaded`, which on a weak signal can take minutes. `imageProps` is null without
 * an image. `children` are further buttons above the map's own.
 */
export default function ZoomableMap({ trail, imageProps, isImageLoaded, viewSize, isFullScreen, children }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { Image } = usePlatform().components;

  const { size, fillScale, bounds } = imageProps ? getImageLayout(trail, viewSize) : getGridLayout(trail, viewSize);
  const maxFillScale = isFullScreen ? MAX_FULL_SCREEN_FILL_SCALE : MAX_INLINE_FILL_SCALE;
  const { zoomProps, scale, isZoomedIn, centreOnPoint, zoomOut } = useMapZoom(
    fillScale <= maxFillScale ? fillScale : 1
  );
  const label = t('trail.map.label', { name: trail.name });

  return (
    <>
      <ResumableZoom
        {...zoomProps}
        extendGestures
        maxScale={imageProps ? MAX_IMAGE_SCALE : MAX_GRID_SCALE}
        // Until an inline map is zoomed in, a drag on it scrolls the screen.
        panEnabled={isFullScreen || isZoomedIn}
      >
        <View style={size}>
          {!isImageLoaded && trail.route && bounds && <RouteGrid trail={trail} bounds={bounds} size={size} />}
          {imageProps && (
            <Image {...imageProps} isFullResolution resizeMode="contain" accessibilityLabel={label} style={size} />
          )}
          {bounds && <PositionMarker bounds={bounds} mapSize={size} zoomScale={scale} />}
        </View>
      </ResumableZoom>
      <View style={styles.controls}>
        {children}
        {isZoomedIn && (
          <IconButton icon={ZoomOut} label={t('trail.map.zoomOut')} variant="floating" onPress={zoomOut} />
        )}
        {bounds && (
          <RecentreButton bounds={bounds} onPress={position => centreOnPoint(projectPoint(position, bounds, size))} />
        )}
      </View>
    </>
  );
}
