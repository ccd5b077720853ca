import Footprints from 'lucide-react-native/icons/footprints';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { getRouteBounds, projectRoute } from 'helpers/mapProjection';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

const SIZE = { width: 56, height: 56 };
const FILL_RATIO = 0.72;

function RouteLine({ route, color }) {
  const points = projectRoute(route, getRouteBounds(route, SIZE, FILL_RATIO), SIZE);

  return (
    <Svg {...SIZE}>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={2.25}
      />
      <Circle cx={points[0][0]} cy={points[0][1]} r={3} fill={color} />
    </Svg>
  );
}

/** A thumbnail of the shape of `route`, or an icon when `route` is null. */
export default memo(function RouteOutline({ route, tone }) {
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();
  const color = colors[tones[tone].content];

  return (
    <View aria-hidden style={[styles.tile, SIZE, { backgroundColor: colors[tones[tone].container] }]}>
      {route ? <RouteLine route={route} color={color} /> : <Footprints color={color} />}
    </View>
  );
});
