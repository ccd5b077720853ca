import Pressable from 'components/common/pressable';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

const ICON_COLORS = {
  surface: 'text',
  floating: 'text',
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'textSecondary'
};

/** A round button. `variant` is a key of ICON_COLORS, and `label` is what a screen reader announces. */
export default function IconButton({ icon: Icon, iconProps, label, variant = 'surface', style, ...pressableProps }) {
  const styles = useStyles(createStyles);
  const { colors, sizes } = useTheme();

  return (
    <Pressable aria-label={label} style={[styles.button, styles[variant], style]} {...pressableProps}>
      <Icon color={colors[ICON_COLORS[variant]]} size={sizes.icon} {...iconProps} />
    </Pressable>
  );
}
