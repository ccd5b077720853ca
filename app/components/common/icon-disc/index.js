import { View } from 'react-native';

import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** A decorative icon on a round background. `tone` is a key of the theme's tones. */
export default function IconDisc({ icon: Icon, tone = 'primary', size = 44 }) {
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();

  return (
    <View style={[styles.disc, { backgroundColor: colors[tones[tone].container], height: size, width: size }]}>
      <Icon color={colors[tones[tone].content]} size={Math.round(size * 0.46)} />
    </View>
  );
}
