import Animated from 'react-native-reanimated';

import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A dot that is centred on the `[x, y]` offset `point` in its parent. */
export default function PositionDot({ point: [x, y], isStale, style, ...viewProps }) {
  const styles = useStyles(createStyles);

  return <Animated.View style={[styles.dot, isStale && styles.stale, { left: x, top: y }, style]} {...viewProps} />;
}
