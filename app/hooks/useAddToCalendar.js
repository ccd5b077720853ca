import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from 'hooks/useDialogs';
import { usePlatform } from 'hooks/usePlatform';

function selectWritableCalendar(calendars) {
  const writableCalendars = calendars.filter(calendar => calendar.isWritable);

  return writableCalendars.find(calendar => calendar.isPrimary) ?? writableCalendars[0];
}

/** `status` is 'idle', 'saving' or 'saved'. `location` is the text for the calendar entry's location field. */
export function useAddToCalendar(event, location) {
  const { calendar } = usePlatform();
  const { showMessage, showSettingsPrompt } = useDialogs();
  const { t } = useTranslation();
  const [status, setStatus] = useState('idle');

  /** Resolves to false after telling the visitor why the event cannot be saved. */
  async function saveEvent() {
    if ((await calendar.requestPermission()) !== 'granted') {
      showSettingsPrompt(t('calendar.deniedTitle'), t('calendar.deniedMessage'));
      return false;
    }

    const targetCalendar = selectWritableCalendar(await calendar.listCalendars());
    if (!targetCalendar) {
      showMessage(t('calendar.readOnlyTitle'), t('calendar.readOnlyMessage'));
      return false;
    }

    const { title, startsAt, endsAt, description: notes, bookingUrl: url } = event;
    await calendar.saveEvent({ calendarId: targetCalendar.id, title, startsAt, endsAt, location, notes, url });

    return true;
  }

  async function addToCalendar() {
    setStatus('saving');
    try {
      setStatus((await saveEvent()) ? 'saved' : 'idle');
    } catch {
      setStatus('idle');
      showMessage(t('calendar.failedTitle'), t('calendar.failedMessage'));
    }
  }

  return { status, addToCalendar };
}
