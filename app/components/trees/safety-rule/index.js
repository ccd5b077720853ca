import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import Callout from 'components/common/callout';

export default function SafetyRule() {
  const { t } = useTranslation();

  return <Callout icon={ShieldAlert} tone="neutral" message={t('trees.safetyRule')} />;
}
