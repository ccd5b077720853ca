const DEFAULT_CALENDARS = [
  { id: '1', title: 'Holidays', isPrimary: false, isWritable: false },
  { id: '2', title: 'Personal', isPrimary: true, isWritable: true }
];

export function createFakeCalendar({ permission = 'granted', calendars = DEFAULT_CALENDARS } = {}) {
  const savedEvents = [];

  // Without `calendarId`, Android writes to calendar 1, which is often read-only.
  async function saveEvent({ calendarId = '1', ...event }) {
    if (!calendars.some(calendar => calendar.id === calendarId && calendar.isWritable)) {
      throw new Error(`calendarId "${calendarId}" is not writable`);
    }

    savedEvents.push({ calendarId, ...event });
  }

  return { requestPermission: async () => permission, listCalendars: async () => calendars, saveEvent, savedEvents };
}
