import { View } from 'react-native';

import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** A short static label. `tone` is a key of the theme's tones. */
export default function Badge({ label, icon: Icon, tone = 'primary', style, ...viewProps }) {
  const styles = useStyles(createStyles);
  const { colors, sizes, tones } = useTheme();
  const { container, content } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }, style]} {...viewProps}>
      {Icon && <Icon color={colors[content]} size={sizes.smallIcon} />}
      <Text variant="label" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
