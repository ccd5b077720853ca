import ExternalLink from 'lucide-react-native/icons/external-link';

import ListRow from 'components/common/list-row';
import { useTheme } from 'hooks/useTheme';

/** A ListRow that leads out of the app. */
export default function LinkRow(rowProps) {
  const { colors, sizes } = useTheme();

  return (
    <ListRow role="link" trailing={<ExternalLink color={colors.textSecondary} size={sizes.icon} />} {...rowProps} />
  );
}
