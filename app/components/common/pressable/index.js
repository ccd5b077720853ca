import { Pressable as NativePressable } from 'react-native';

import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A button that dims while it is pressed or disabled. */
export default function Pressable({ style, disabled = false, ...pressableProps }) {
  const styles = useStyles(createStyles);

  return (
    <NativePressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}
