import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';

import EmptyState from 'components/common/empty-state';
import NeedsConnection from 'components/common/needs-connection';
import SkeletonCard from 'components/common/skeleton-card';
import SkeletonGroup from 'components/common/skeleton-group';

/** Explains why `news`, from useNews, has no posts. */
export default function NoPosts({ news }) {
  const { t } = useTranslation();

  if (news.isOffline) {
    return (
      <NeedsConnection message={t('news.needsConnectionMessage')} isRetrying={news.isFetching} onRetry={news.refetch} />
    );
  }
  if (news.isLoading) {
    return (
      <SkeletonGroup>
        <SkeletonCard />
        <SkeletonCard />
      </SkeletonGroup>
    );
  }

  return <EmptyState icon={Newspaper} title={t('news.emptyTitle')} message={t('news.emptyMessage')} />;
}
