import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OfflineBanner from 'components/common/offline-banner';
import Screen from 'components/common/screen';
import ScreenHeader from 'components/common/screen-header';
import EventFilters from 'components/events/event-filters';
import EventList from 'components/events/event-list';
import NoEvents from 'components/events/no-events';
import { useEvents } from 'hooks/useEvents';
import { useNow } from 'hooks/useNow';
import { usePosition } from 'hooks/usePosition';

const NO_FILTERS = { dateRange: null, forestId: null, category: null, isNearMe: false };

/** With `forestId` this is a pushed screen under a top bar. Without it, it is the Events tab. */
export default function EventsScreen({ forestId = null }) {
  const { t } = useTranslation();
  const now = useNow();
  const [filters, setFilters] = useState({ ...NO_FILTERS, forestId });
  const { position } = usePosition();
  const eventList = useEvents({ ...filters, origin: filters.isNearMe ? position : null }, now);

  const header = (
    <>
      {forestId === null && <ScreenHeader title={t('screenTitles.events')} />}
      <EventFilters filters={filters} onChange={changes => setFilters(current => ({ ...current, ...changes }))} />
    </>
  );
  const emptyState = (
    <NoEvents
      eventList={eventList}
      hasFilters={Object.values(filters).some(Boolean)}
      onClearFilters={() => setFilters(NO_FILTERS)}
    />
  );

  return (
    <Screen>
      <OfflineBanner isOffline={eventList.isOffline} savedAt={eventList.savedAt} />
      <EventList eventList={eventList} now={now} header={header} emptyState={emptyState} />
    </Screen>
  );
}
