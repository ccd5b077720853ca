import Check from 'lucide-react-native/icons/check';

import IconDisc from 'components/common/icon-disc';
import Pressable from 'components/common/pressable';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** A row of a BottomSheet: a radio button when `isSelected` is a boolean, and otherwise an action. */
export default function OptionRow({ label, icon, isSelected, isDestructive = false, onPress }) {
  const styles = useStyles(createStyles);
  const { colors, sizes } = useTheme();

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={styles.row}
      onPress={onPress}
    >
      {icon && <IconDisc icon={icon} size={36} tone={isDestructive ? 'error' : 'primary'} />}
      <Text color={isDestructive ? 'error' : 'text'} font={isSelected ? 'semiBold' : 'regular'} style={styles.label}>
        {label}
      </Text>
      {isSelected && <Check color={colors.primary} size={sizes.icon} />}
    </Pressable>
  );
}
