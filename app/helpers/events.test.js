import { getEventPeriod, groupEventsByDate } from 'helpers/events';

import { buildEvent } from '../../test/factories';

describe('getEventPeriod', () => {
  it('uses the UK date for today', () => {
    expect(getEventPeriod('today', new Date('2027-06-30T23:30Z'))).toEqual({
      from: '2027-06-30T23:00:00.000Z',
      to: '2027-07-01T23:00:00.000Z'
    });
  });

  it('is today alone for the weekend on a Sunday', () => {
    expect(getEventPeriod('weekend', new Date('2027-01-10T12:00Z'))).toEqual({
      from: '2027-01-10T00:00:00.000Z',
      to: '2027-01-11T00:00:00.000Z'
    });
  });

  it('ends the weekend at UK midnight when the clocks change', () => {
    expect(getEventPeriod('weekend', new Date('2027-03-27T12:00Z')).to).toBe('2027-03-28T23:00:00.000Z');
  });

  it('includes the whole of the thirtieth day from today', () => {
    expect(getEventPeriod('next30Days', new Date('2027-01-01T12:00Z')).to).toBe('2027-02-01T00:00:00.000Z');
  });
});

describe('groupEventsByDate', () => {
  function getHeadingDates(startTimes) {
    const items = groupEventsByDate(
      startTimes.map(startsAt => buildEvent({ startsAt })),
      new Date('2027-07-01T12:00Z')
    );

    return items.filter(item => item.type === 'date').map(item => item.date);
  }

  it('starts a group at each UK date', () => {
    expect(getHeadingDates(['2027-07-02T09:00Z', '2027-07-02T22:30Z', '2027-07-02T23:30Z'])).toEqual([
      '2027-07-02',
      '2027-07-03'
    ]);
  });

  it('lists an event in progress under today', () => {
    expect(getHeadingDates(['2027-06-20T09:00Z'])).toEqual(['2027-07-01']);
  });
});
