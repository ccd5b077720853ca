import { View } from 'react-native';

import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** A tinted message box. `tone` is a key of the theme's tones. */
export default function Callout({ icon: Icon, tone = 'primary', title, message, children, style, ...viewProps }) {
  const styles = useStyles(createStyles);
  const { colors, sizes, tones } = useTheme();
  const { container, content } = tones[tone];

  return (
    <View style={[styles.callout, { backgroundColor: colors[container] }, style]} {...viewProps}>
      <Icon color={colors[content]} size={sizes.icon} />
      <View style={styles.content}>
        {Boolean(title) && (
          <Text variant="label" font="semiBold" color={content}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="secondary" color={content}>
            {message}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}
