import { View } from 'react-native';

import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** `progress` is from 0 to 1, and `label` is what a screen reader announces. */
export default function ProgressBar({ progress, label, style }) {
  const styles = useStyles(createStyles);
  const percent = Math.floor(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
