import { curveMonotoneX, line } from 'd3-shape';
import times from 'lodash/times';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSelector } from 'react-redux';

import Text from 'components/common/text';
import PositionDot from 'components/trails/position-dot';
import { getElevationProfile } from 'helpers/elevationProfile';
import { isPositionStale } from 'helpers/positionQuality';
import { formatHeight } from 'helpers/positionText';
import { useLayoutSize } from 'hooks/useLayoutSize';
import { useLivePosition } from 'hooks/useLivePosition';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';
import { selectUnits } from 'store/settings';
import { selectProgress } from 'store/tracking';

import createStyles from './styles';

const SEGMENT_COUNT = 60;
// The position dot must fit inside the chart at both ends.
const SIDE_MARGIN = 8;
const TOP_MARGIN = 6;
const BOTTOM_MARGIN = 24;

const getLinePath = line().curve(curveMonotoneX);

function ProgressDot({ getPoint }) {
  const styles = useStyles(createStyles);
  const { position, now } = useLivePosition();
  const { match, isOffRoute } = useSelector(selectProgress);

  return (
    match && (
      <PositionDot
        point={getPoint(match.routeFraction)}
        isStale={isOffRoute || isPositionStale(position, now)}
        style={styles.dot}
      />
    )
  );
}

function Chart({ profile, size: { width, height } }) {
  const { colors } = useTheme();

  function getPoint(routeFraction) {
    const rise = profile.getHeightFraction(routeFraction) * (height - TOP_MARGIN - BOTTOM_MARGIN);

    return [SIDE_MARGIN + routeFraction * (width - 2 * SIDE_MARGIN), height - BOTTOM_MARGIN - rise];
  }

  const points = times(SEGMENT_COUNT + 1, index => getPoint(index / SEGMENT_COUNT));
  const linePath = getLinePath([[0, points[0][1]], ...points, [width, points.at(-1)[1]]]);

  return (
    <>
      <Svg width={width} height={height}>
        <Path d={`${linePath} V${height} H0 Z`} fill={colors.primaryContainer} />
        <Path d={linePath} fill="none" stroke={colors.primary} strokeWidth={2} />
      </Svg>
      <ProgressDot getPoint={getPoint} />
    </>
  );
}

/** The height along `route`, a SampledRoute, with the visitor's progress. */
export default memo(function ElevationProfile({ route }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const units = useSelector(selectUnits);
  const [size, handleLayout] = useLayoutSize();
  const profile = getElevationProfile(route);

  if (!profile) {
    return null;
  }

  const range = { min: formatHeight(profile.minMetres, units), max: formatHeight(profile.maxMetres, units) };

  return (
    <View
      accessible
      role="img"
      aria-label={t('trail.elevationProfile', range)}
      style={styles.profile}
      onLayout={handleLayout}
    >
      {size && <Chart profile={profile} size={size} />}
      <Text variant="caption" color="primary" maxFontSizeMultiplier={1.3} style={styles.range}>
        {t('trail.elevationRange', range)}
      </Text>
    </View>
  );
});
