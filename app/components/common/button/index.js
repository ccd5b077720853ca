import { ActivityIndicator } from 'react-native';

import Pressable from 'components/common/pressable';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

const CONTENT_COLORS = { primary: 'onPrimary', secondary: 'primary', destructive: 'error', text: 'primary' };

/** `variant` is 'primary', 'secondary', 'destructive' or 'text'. `isBusy` replaces the icon with a spinner. */
export default function Button({ label, icon: Icon, variant = 'primary', isBusy = false, style, ...pressableProps }) {
  const styles = useStyles(createStyles);
  const { colors, sizes } = useTheme();
  const color = CONTENT_COLORS[variant];

  return (
    <Pressable style={[styles.button, styles[variant], style]} aria-busy={isBusy} {...pressableProps}>
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && Icon && <Icon color={colors[color]} size={sizes.icon} style={styles.icon} />}
      <Text color={color} font="semiBold" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}
