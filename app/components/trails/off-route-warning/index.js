import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import Callout from 'components/common/callout';
import { useStyles } from 'hooks/useStyles';
import { selectShouldWarnOffRoute } from 'store/tracking';

import createStyles from './styles';

/** Floats over the top of a map, between the header's buttons, while the visitor is off the route of their walk. */
export default function OffRouteWarning() {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();

  if (!useSelector(selectShouldWarnOffRoute)) {
    return null;
  }

  return (
    <Callout
      icon={TriangleAlert}
      tone="error"
      title={t('trail.offRouteWarning')}
      style={[styles.warning, { top: insets.top }]}
    />
  );
}
