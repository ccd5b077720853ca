import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import Callout from 'components/common/callout';

/** NeedsConnection for one section of a screen that has other content. */
export default function NeedsConnectionCallout({ message }) {
  const { t } = useTranslation();

  return <Callout icon={CloudOff} tone="surface" title={t('common.needsConnection')} message={message} />;
}
