import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import EmptyState from 'components/common/empty-state';
import NeedsConnection from 'components/common/needs-connection';
import SkeletonList from 'components/common/skeleton-list';

/** Fills an empty list. `siteList` is from useSites. */
export default function NoSites({ siteList: { status, isFetching, refetch } }) {
  const { t } = useTranslation();

  if (status === 'loading') {
    return <SkeletonList rowCount={6} imageSize={72} />;
  }
  if (status === 'needsConnection') {
    return <NeedsConnection message={t('map.allSitesMissing')} isRetrying={isFetching} onRetry={refetch} />;
  }

  return <EmptyState icon={MapPinOff} title={t(`map.${status}.title`)} message={t(`map.${status}.message`)} />;
}
