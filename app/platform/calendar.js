import CalendarEvents from 'react-native-calendar-events';

async function requestPermission() {
  const status = await CalendarEvents.requestPermissions();

  return status === 'authorized' ? 'granted' : 'denied';
}

async function listCalendars() {
  const calendars = await CalendarEvents.findCalendars();

  // Android omits isPrimary when the provider's column is null.
  return calendars.map(({ id, title, isPrimary = false, allowsModifications }) => ({
    id,
    title,
    isPrimary,
    isWritable: allowsModifications
  }));
}

async function saveEvent({ calendarId, title, startsAt, endsAt, location, notes, url }) {
  // Android has no url field, and the iOS module corrupts a url by escaping its "%" and "#".
  const notesWithUrl = [notes, url].filter(Boolean).join('\n\n');

  await CalendarEvents.saveEvent(title, {
    calendarId,
    // Android parses only the toISOString() format, milliseconds included.
    startDate: new Date(startsAt).toISOString(),
    endDate: new Date(endsAt).toISOString(),
    location: location ?? '',
    // iOS reads notes and Android reads description.
    notes: notesWithUrl,
    description: notesWithUrl
  });
}

export const calendar = { requestPermission, listCalendars, saveEvent };
