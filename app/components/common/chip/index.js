import { View } from 'react-native';

import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** A static chip. FilterChip is the pressable one. */
export default function Chip({ label, icon: Icon, isSelected = false, style }) {
  const styles = useStyles(createStyles);
  const { colors, sizes } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <View style={[styles.chip, isSelected && styles.selected, style]}>
      {Icon && <Icon color={colors[color]} size={sizes.smallIcon} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
