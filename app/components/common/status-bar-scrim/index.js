import { useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** Darkens the top of a photograph, so that a light status bar is legible over it. */
export default function StatusBarScrim() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const gradientId = useId();

  return (
    <Svg aria-hidden height={insets.top * 2} width="100%" style={styles.scrim}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" x2="0" y1="0" y2="1">
          <Stop offset="0" stopColor="black" stopOpacity={0.45} />
          <Stop offset="1" stopColor="black" stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect fill={`url(#${gradientId})`} height="100%" width="100%" />
    </Svg>
  );
}
