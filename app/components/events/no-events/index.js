import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useTranslation } from 'react-i18next';

import Button from 'components/common/button';
import EmptyState from 'components/common/empty-state';
import NeedsConnection from 'components/common/needs-connection';
import SkeletonList from 'components/common/skeleton-list';

/** Explains why `eventList`, from useEvents, has no events. */
export default function NoEvents({ eventList, hasFilters, onClearFilters }) {
  const { t } = useTranslation();

  if (eventList.isLoading) {
    return <SkeletonList rowCount={5} />;
  }
  if (eventList.isOffline && !eventList.hasSavedEvents) {
    return (
      <NeedsConnection
        message={t('events.needsConnectionMessage')}
        isRetrying={eventList.isFetching}
        onRetry={eventList.refetch}
      />
    );
  }
  if (!hasFilters) {
    return <EmptyState icon={CalendarDays} title={t('events.emptyTitle')} message={t('events.emptyMessage')} />;
  }

  return (
    <EmptyState
      icon={CalendarSearch}
      title={t('events.noMatchTitle')}
      message={t(eventList.isOffline ? 'events.noSavedMatchMessage' : 'events.noMatchMessage')}
    >
      <Button label={t('events.clearFilters')} variant="secondary" onPress={onClearFilters} />
    </EmptyState>
  );
}
