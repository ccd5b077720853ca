import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

const PULSE_DURATION_MS = 900;
const PULSE_OPACITY = 0.55;

/** Announces loading and pulses its children. Reanimated skips the animation under Reduce Motion. */
export default function SkeletonGroup({ children, style }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
