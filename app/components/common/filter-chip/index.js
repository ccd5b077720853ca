import Chip from 'components/common/chip';
import Pressable from 'components/common/pressable';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** `role` is 'checkbox' for a toggle, 'radio' for one of a set, or 'button' for a chip that opens a sheet. */
export default function FilterChip({ role = 'checkbox', isSelected = false, onPress, ...chipProps }) {
  const styles = useStyles(createStyles);

  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      onPress={onPress}
    >
      <Chip isSelected={isSelected} {...chipProps} />
    </Pressable>
  );
}
