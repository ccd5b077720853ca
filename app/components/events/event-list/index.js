import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CardList from 'components/common/card-list';
import NeedsConnectionCallout from 'components/common/needs-connection-callout';
import SkeletonList from 'components/common/skeleton-list';
import Text from 'components/common/text';
import EventRow from 'components/events/event-row';
import { getForestDistanceKm } from 'helpers/distance';
import { groupEventsByDate } from 'helpers/events';
import { formatEventDate } from 'helpers/eventText';
import { joinDetails } from 'helpers/format';
import { useForests } from 'hooks/useForests';
import { useFormatDistance } from 'hooks/useFormatDistance';
import { usePosition } from 'hooks/usePosition';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

function NextPageStatus({ isOffline }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  return (
    <View style={styles.footer}>
      {isOffline ? <NeedsConnectionCallout message={t('events.moreNeedConnection')} /> : <SkeletonList rowCount={1} />}
    </View>
  );
}

/** The events of `eventList`, from useEvents, under a heading for each date. */
export default function EventList({ eventList, now, header, emptyState }) {
  const styles = useStyles(createStyles);
  const { forests } = useForests();
  const { position } = usePosition();
  const formatDistance = useFormatDistance();

  function renderItem({ item: { type, date, event } }) {
    if (type === 'date') {
      return (
        <Text variant="section" role="heading" aria-level={2} style={styles.dateHeading}>
          {formatEventDate(date, now)}
        </Text>
      );
    }

    const forest = forests.find(({ id }) => id === event.forestId);
    const distance = position && forest && formatDistance(getForestDistanceKm(position, forest));

    return <EventRow event={event} subtitle={joinDetails([event.forestName, distance])} />;
  }

  return (
    <CardList
      data={groupEventsByDate(eventList.events, now)}
      getItemType={item => item.type}
      ListEmptyComponent={emptyState}
      ListFooterComponent={eventList.hasNextPage ? <NextPageStatus isOffline={eventList.isOffline} /> : null}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderItem={renderItem}
      testID="event-list"
      onEndReached={eventList.loadNextPage}
      onRefresh={eventList.refetch}
    />
  );
}
