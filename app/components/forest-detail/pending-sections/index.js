import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import Callout from 'components/common/callout';
import SkeletonGroup from 'components/common/skeleton-group';
import SkeletonRow from 'components/common/skeleton-row';

/** Replaces the trails and events of a forest of which only the summary is available. */
export default function PendingSections({ isLoading }) {
  const { t } = useTranslation();

  if (isLoading) {
    return (
      <SkeletonGroup>
        <SkeletonRow />
        <SkeletonRow />
      </SkeletonGroup>
    );
  }

  return (
    <Callout
      icon={CloudOff}
      tone="surface"
      title={t('common.needsConnection')}
      message={t('forestDetail.summaryOnlyMessage')}
    />
  );
}
