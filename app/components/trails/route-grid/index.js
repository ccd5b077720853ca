import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import Svg, { Circle, G, Path, Polyline, Text } from 'react-native-svg';
import { useSelector } from 'react-redux';

import { getBoundsSizeMetres, getScaleBarMetres, projectRoute } from 'helpers/mapProjection';
import { formatShortDistance } from 'helpers/positionText';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';
import { selectUnits } from 'store/settings';

import createStyles from './styles';

const MAX_CELL_SIZE = 110;
const LEGEND_LEFT = 52;
const LEGEND_BOTTOM = 48;
const NORTH_ARROW_PATH = 'M-24 -14 l6 17 l-6 -4 l-6 4 Z';

// react-native-svg rasterises at its layout size, so the drawing is laid out larger and scaled down to survive a zoom.
const MAX_OVERSAMPLING = 2;
// Android crashes on drawing a bitmap over 100 MB. A square of this side is 67 MB.
const MAX_BITMAP_SIDE_PX = 4096;

function getOversampling({ width, height }) {
  return Math.min(MAX_OVERSAMPLING, MAX_BITMAP_SIDE_PX / PixelRatio.getPixelSizeForLayoutSize(Math.max(width, height)));
}

/** Returns an SVG path of squares with sides of `cellSize`, one of which has a corner at `[x, y]`. */
function getGridPath({ width, height }, cellSize, [x, y]) {
  const columns = range(x % cellSize, width, cellSize).map(left => `M${left} 0 V${height}`);
  const rows = range(y % cellSize, height, cellSize).map(top => `M0 ${top} H${width}`);

  return [...columns, ...rows].join(' ');
}

/** The route of `trail` in place of a map image. Each grid square is as wide as the scale bar. */
export default function RouteGrid({ trail, bounds, size }) {
  const styles = useStyles(createStyles);
  const { colors, fonts } = useTheme();
  const { t } = useTranslation();
  const units = useSelector(selectUnits);

  const metresPerPoint = getBoundsSizeMetres(bounds).width / size.width;
  const cellMetres = getScaleBarMetres(MAX_CELL_SIZE * metresPerPoint);
  const cellSize = cellMetres / metresPerPoint;
  const legendOrigin = [LEGEND_LEFT, size.height - LEGEND_BOTTOM];
  const points = projectRoute(trail.route, bounds, size);
  const oversampling = getOversampling(size);
  const textProps = { fill: colors.text, fontFamily: fonts.medium, fontSize: 12, textAnchor: 'middle' };

  return (
    <View
      accessible
      role="img"
      aria-label={t('trail.map.routeLabel', { name: trail.name })}
      style={[styles.grid, size]}
    >
      <View style={[styles.drawing, { transform: [{ scale: 1 / oversampling }] }]}>
        <Svg
          width={size.width * oversampling}
          height={size.height * oversampling}
          viewBox={`0 0 ${size.width} ${size.height}`}
        >
          <Path d={getGridPath(size, cellSize, legendOrigin)} stroke={colors.primary} strokeOpacity={0.18} />
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Polyline points={points.join(' ')} stroke={colors.onMarker} strokeWidth={7} />
            <Polyline points={points.join(' ')} stroke={colors.routeLine} strokeWidth={4} />
          </G>
          <G transform={`translate(${points[0]})`}>
            <Circle r={7} fill={colors.onMarker} stroke={colors.routeLine} strokeWidth={4} />
            <Text y={26} {...textProps}>
              {t('trail.map.start')}
            </Text>
          </G>
          <G transform={`translate(${legendOrigin})`}>
            <Path d={NORTH_ARROW_PATH} fill={colors.text} />
            <Text x={-24} y={-18} {...textProps}>
              {t('trail.map.north')}
            </Text>
            <Path d={`M0 -6 V0 H${cellSize} V-6`} fill="none" stroke={colors.text} strokeWidth={2} />
            <Text x={cellSize / 2} y={-10} {...textProps}>
              {formatShortDistance(cellMetres, units)}
            </Text>
          </G>
        </Svg>
      </View>
    </View>
  );
}
