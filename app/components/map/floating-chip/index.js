import FilterChip from 'components/common/filter-chip';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A FilterChip whose outline separates it from the map's greens. */
export default function FloatingChip(chipProps) {
  return <FilterChip style={useStyles(createStyles).chip} {...chipProps} />;
}
