import { useTranslation } from 'react-i18next';

import Section from 'components/common/section';
import Text from 'components/common/text';
import EventRow from 'components/events/event-row';
import { getUpcomingEvents } from 'helpers/events';
import { useNavigation } from 'hooks/useNavigation';
import { SCREENS } from 'navigation/screenNames';

const VISIBLE_EVENT_COUNT = 5;

export default function EventsSection({ forest, isOffline, now }) {
  const { t } = useTranslation();
  const { pushScreen } = useNavigation();
  const events = getUpcomingEvents(forest.events, now).slice(0, VISIBLE_EVENT_COUNT);

  return (
    <Section
      title={t('forestDetail.eventsTitle')}
      actionLabel={t('forestDetail.allEvents')}
      onActionPress={() => pushScreen(SCREENS.events, { forestId: forest.id })}
    >
      {events.map(event => (
        <EventRow key={event.id} event={event} />
      ))}
      {events.length === 0 && (
        <Text variant="secondary">{t(isOffline ? 'forestDetail.noSavedEvents' : 'forestDetail.noEvents')}</Text>
      )}
    </Section>
  );
}
