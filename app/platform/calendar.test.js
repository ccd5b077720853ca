import CalendarEvents from 'react-native-calendar-events';

import { describeOn, describeOnBoth } from '../../test/native/operatingSystems';
import { calendar } from './calendar';

jest.mock('react-native-calendar-events', () => ({
  requestPermissions: jest.fn(),
  findCalendars: jest.fn(),
  saveEvent: jest.fn()
}));

const EVENT = {
  calendarId: '3',
  title: 'Bat walk',
  startsAt: '2027-06-05T19:30:00Z',
  endsAt: '2027-06-05T21:00:00Z',
  location: 'Whinlatter',
  notes: 'Bring a torch.',
  url: 'https://example.org/bat%20walk#book'
};

async function getSavedDetails(overrides) {
  await calendar.saveEvent({ ...EVENT, ...overrides });
  const [, details] = CalendarEvents.saveEvent.mock.lastCall;

  return details;
}

describeOnBoth('calendar', () => {
  it.each([
    ['authorized', 'granted'],
    ['denied', 'denied']
  ])('converts the status %s to %s', async (status, expectedPermission) => {
    CalendarEvents.requestPermissions.mockResolvedValue(status);

    expect(await calendar.requestPermission()).toBe(expectedPermission);
  });

  it('reports a read-only calendar as not writable', async () => {
    CalendarEvents.findCalendars.mockResolvedValue([
      { id: '1', title: 'Holidays', isPrimary: true, allowsModifications: false }
    ]);

    expect(await calendar.listCalendars()).toEqual([
      { id: '1', title: 'Holidays', isPrimary: true, isWritable: false }
    ]);
  });

  it('saves the event in the chosen calendar', async () => {
    await calendar.saveEvent(EVENT);

    expect(CalendarEvents.saveEvent).toHaveBeenCalledWith('Bat walk', expect.objectContaining({ calendarId: '3' }));
  });

  it('formats the dates with milliseconds', async () => {
    expect(await getSavedDetails()).toMatchObject({
      startDate: '2027-06-05T19:30:00.000Z',
      endDate: '2027-06-05T21:00:00.000Z'
    });
  });

  it('converts null text to empty strings', async () => {
    const details = await getSavedDetails({ location: null, notes: null, url: null });

    expect(details).toMatchObject({ location: '', notes: '', description: '' });
  });
});

describeOn('ios', 'calendar', () => {
  it('appends the unchanged URL to notes', async () => {
    const { notes } = await getSavedDetails();

    expect(notes).toBe('Bring a torch.\n\nhttps://example.org/bat%20walk#book');
  });
});

describeOn('android', 'calendar', () => {
  it('writes the notes and URL to description', async () => {
    const { description } = await getSavedDetails();

    expect(description).toBe('Bring a torch.\n\nhttps://example.org/bat%20walk#book');
  });

  it('reads a missing isPrimary as false', async () => {
    CalendarEvents.findCalendars.mockResolvedValue([{ id: '2', title: 'Family', allowsModifications: true }]);

    expect(await calendar.listCalendars()).toMatchObject([{ isPrimary: false }]);
  });
});
