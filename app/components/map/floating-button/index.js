import FilterChip from 'components/common/filter-chip';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A labelled button that floats above the map or the list. */
export default function FloatingButton({ icon, label, isPrimary = false, onPress }) {
  const styles = useStyles(createStyles);

  return (
    <FilterChip
      role="button"
      icon={icon}
      isSelected={isPrimary}
      label={label}
      style={styles.button}
      onPress={onPress}
    />
  );
}
