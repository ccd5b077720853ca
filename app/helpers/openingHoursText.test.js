import { getOpeningStatus, getWeeklyHours } from 'helpers/openingHours';
import { formatDayHours, formatStatusLine } from 'helpers/openingHoursText';

import { buildDailyHours, buildForest, buildNotice } from '../../test/factories';

describe('formatStatusLine', () => {
  it.each([
    ['10:00', '16:00', '12:00', { label: 'Open until 16:00', detail: null }],
    ['10:00', '16:00', '15:20', { label: 'Closes soon', detail: '16:00' }],
    ['10:00', '16:00', '08:00', { label: 'Closed', detail: 'Opens 10:00' }],
    ['10:00', '16:00', '17:00', { label: 'Closed', detail: 'Opens tomorrow 10:00' }],
    ['10:00', '24:00', '12:00', { label: 'Open until midnight', detail: null }],
    ['00:00', '24:00', '23:30', { label: 'Open 24 hours', detail: null }]
  ])('describes %s to %s at %s', (opens, closes, time, expectedLine) => {
    const now = new Date(`2027-01-12T${time}Z`);
    const status = getOpeningStatus(buildForest({ openingHours: buildDailyHours(opens, closes) }), now);

    expect(formatStatusLine(status, now)).toEqual(expectedLine);
  });
});

describe('formatDayHours', () => {
  function formatToday(forestFields) {
    return formatDayHours(getWeeklyHours(buildForest(forestFields), new Date('2027-01-12T12:00Z'))[0]);
  }

  it('reads "Closed" for a closed rule', () => {
    expect(formatToday({ openingHours: buildDailyHours(null, null, { closed: true }) })).toBe('Closed');
  });

  it('reads "Hours not listed" without a rule', () => {
    expect(formatToday({ openingHours: [] })).toBe('Hours not listed');
  });

  it('omits the hours of a closure', () => {
    const closure = buildNotice({ startsAt: '2027-01-12T11:00Z', endsAt: '2027-01-12T13:00Z' });

    expect(formatToday({ openingHours: buildDailyHours('10:00', '16:00'), closures: [closure] })).toBe(
      '10:00–11:00, 13:00–16:00'
    );
  });
});
