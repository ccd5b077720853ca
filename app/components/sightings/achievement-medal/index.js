import { curveCatmullRomClosed, lineRadial } from 'd3-shape';
import range from 'lodash/range';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import Illustration from 'components/trees/illustration';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

const ARTWORK = {
  firstSpecies: { color: '#5FA23A', imageUrl: 'trees/beech/leaf.webp' },
  fiveSpecies: { color: '#2E8C86', imageUrl: 'trees/field-maple/leaf.webp' },
  oaks: { color: '#C9772B', imageUrl: 'trees/english-oak/fruit.webp' },
  maples: { color: '#C9506F', imageUrl: 'trees/sycamore/fruit.webp' },
  conifers: { color: '#2F7350', imageUrl: 'trees/scots-pine/fruit.webp' },
  winter: { color: '#4C8FCB', imageUrl: 'trees/holly/fruit.webp' },
  forests: { color: '#7E62B3', imageUrl: 'trees/scots-pine/silhouette.webp' },
  natives: { color: '#C8492F', imageUrl: 'trees/rowan/fruit.webp' },
  allSpecies: { color: '#DDA818', imageUrl: 'trees/english-oak/silhouette.webp' }
};
const FACE_COLOR = '#FFF9E6';

// Coordinates are relative to the centre of a 100 × 100 view box.
const SCALLOP_COUNT = 16;
const RIBBONS_PATH = 'M-30 18 L-42 42 L-30 41 L-24 50 L-10 26 Z M30 18 L42 42 L30 41 L24 50 L10 26 Z';
const ROSETTE_PATH = lineRadial()
  .angle(index => (index * Math.PI) / SCALLOP_COUNT)
  .radius(index => (index % 2 === 0 ? 44 : 40))
  .curve(curveCatmullRomClosed)(range(2 * SCALLOP_COUNT));

export default function AchievementMedal({ achievement, size }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { isEarned } = achievement;
  const { color, imageUrl } = ARTWORK[achievement.id];
  const rosetteColor = isEarned ? color : colors.border;
  const faceColor = isEarned ? FACE_COLOR : colors.background;

  return (
    <View aria-hidden style={[styles.medal, { height: size, width: size }]}>
      <Svg height={size} width={size} viewBox="-50 -50 100 100" style={styles.shape}>
        <Path d={RIBBONS_PATH} fill={rosetteColor} opacity={0.65} />
        <Path d={ROSETTE_PATH} fill={rosetteColor} />
        <Circle
          r={36.5}
          fill="none"
          stroke={faceColor}
          strokeDasharray="2 2.5"
          strokeLinecap="round"
          strokeWidth={0.9}
        />
        <Circle r={33} fill={faceColor} />
      </Svg>
      <Illustration
        imageUrl={imageUrl}
        size={size * 0.58}
        style={[styles.illustration, !isEarned && styles.unearnedIllustration]}
      />
    </View>
  );
}
