import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import BottomTray from 'components/common/bottom-tray';
import Button from 'components/common/button';
import { useAddToCalendar } from 'hooks/useAddToCalendar';
import { useOpenUrl } from 'hooks/useOpenUrl';

export default function EventActions({ event, address }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { status, addToCalendar } = useAddToCalendar(event, [event.forestName, address].filter(Boolean).join(', '));
  const isSaved = status === 'saved';

  return (
    <BottomTray>
      <Button
        icon={isSaved ? CalendarCheck : CalendarPlus}
        label={t(isSaved ? 'calendar.added' : 'calendar.add')}
        variant={event.bookingUrl ? 'secondary' : 'primary'}
        disabled={status !== 'idle'}
        isBusy={status === 'saving'}
        onPress={addToCalendar}
      />
      {event.bookingUrl && (
        <Button icon={ExternalLink} label={t('events.book')} onPress={() => openUrl(event.bookingUrl)} />
      )}
    </BottomTray>
  );
}
