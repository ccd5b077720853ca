import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import Badge from 'components/common/badge';
import { isPoisonous } from 'helpers/treeCatalog';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function HazardBadge({ tree }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  if (!tree.hazard) {
    return null;
  }
  if (isPoisonous(tree)) {
    return <Badge icon={TriangleAlert} label={t('trees.hazards.poisonous')} tone="error" style={styles.badge} />;
  }

  return <Badge icon={TriangleAlert} label={t('trees.hazards.other')} tone="warning" style={styles.badge} />;
}
