import { SCREENS } from 'navigation/screenNames';

import { createFakeCalendar } from '../../dev/platform/calendar';
import { buildEvent, buildForest } from '../factories';
import { advanceTime, getScreen, pressButton, renderApp, selectTab } from '../renderApp';

async function renderEventDetail(eventFields, calendarOptions) {
  const app = await renderApp({
    forests: [buildForest()],
    events: [buildEvent(eventFields)],
    platform: { calendar: createFakeCalendar(calendarOptions) }
  });
  await selectTab(SCREENS.events);
  await pressButton(/Den building/);

  return app;
}

describe('Add to calendar', () => {
  it('saves the event in the primary writable calendar', async () => {
    const { platform } = await renderEventDetail();

    await pressButton('Add to calendar');

    expect(platform.calendar.savedEvents).toMatchObject([
      { calendarId: '2', title: 'Den building', startsAt: '2027-01-16T10:00:00.000Z' }
    ]);
  });

  it('cannot be pressed again after saving', async () => {
    await renderEventDetail();

    await pressButton('Add to calendar');

    expect(getScreen().getByRole('button', { name: 'Added to calendar' })).toBeDisabled();
  });

  it('offers the settings when permission is refused', async () => {
    const app = await renderEventDetail({}, { permission: 'denied' });

    await pressButton('Add to calendar');
    await app.pressAlertButton('Open settings');

    expect(app.platform.links.openSettings).toHaveBeenCalledTimes(1);
  });

  it('says how to continue when no calendar is writable', async () => {
    const { platform } = await renderEventDetail({}, { calendars: [{ id: '1', isWritable: false }] });

    await pressButton('Add to calendar');

    expect(platform.dialogs.getAlert().message).toBe(
      'Add a calendar or an account in your calendar app, then try again.'
    );
  });
});

it('shows a cancellation that is published while Event detail is in the background', async () => {
  const app = await renderEventDetail();
  await app.setAppState('background');
  app.api.content.forests = [buildForest({ events: [buildEvent({ cancelled: true })] })];
  await advanceTime(120_000);

  await app.setAppState('active');

  expect(getScreen().getByText('This event is not going ahead.')).toBeOnTheScreen();
});

it('opens the booking page outside the app', async () => {
  const { platform } = await renderEventDetail({ bookingUrl: 'https://example.org/book' });

  await pressButton('Open booking page');

  expect(platform.links.openUrl).toHaveBeenCalledWith('https://example.org/book');
});
