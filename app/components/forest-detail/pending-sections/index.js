import { useTranslation } from 'react-i18next';

import NeedsConnectionCallout from 'components/common/needs-connection-callout';
import SkeletonList from 'components/common/skeleton-list';

/** Replaces the trails and events of a forest of which only the summary is available. */
export default function PendingSections({ isLoading }) {
  const { t } = useTranslation();

  return isLoading ? (
    <SkeletonList rowCount={2} />
  ) : (
    <NeedsConnectionCallout message={t('forestDetail.summaryOnlyMessage')} />
  );
}
