import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import Button from 'components/common/button';
import EmptyState from 'components/common/empty-state';

export default function NeedsConnection({ icon = CloudOff, message, isRetrying, onRetry }) {
  const { t } = useTranslation();

  return (
    <EmptyState icon={icon} title={t('common.needsConnection')} message={message}>
      <Button label={t('common.tryAgain')} variant="secondary" isBusy={isRetrying} onPress={() => onRetry()} />
    </EmptyState>
  );
}
