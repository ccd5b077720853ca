import fc from 'fast-check';

import { getOpeningStatus } from 'helpers/openingHours';

import { buildDailyHours, buildForest, buildNotice, buildOpeningRule } from '../../test/factories';

const DAYTIME_HOURS = buildDailyHours('10:00', '16:00');
const ALL_DAY_HOURS = buildDailyHours('00:00', '24:00');

function getStatus(openingHours, now, closures = []) {
  return getOpeningStatus(buildForest({ openingHours, closures }), new Date(now));
}

describe('with hours of 10:00 to 16:00', () => {
  it.each([
    ['09:59', 'closed'],
    ['10:00', 'open'],
    ['14:59', 'open'],
    ['15:00', 'closesSoon'],
    ['15:59', 'closesSoon'],
    ['16:00', 'closed']
  ])('at %s the state is %s', (time, expectedState) => {
    expect(getStatus(DAYTIME_HOURS, `2027-01-12T${time}Z`).state).toBe(expectedState);
  });

  // jest.config.js sets the device's time zone to America/New_York.
  it('uses British Summer Time on a device in New York', () => {
    expect(getStatus(DAYTIME_HOURS, '2027-07-01T14:20Z').state).toBe('closesSoon');
  });

  it('gives the next opening across a clock change', () => {
    expect(getStatus(DAYTIME_HOURS, '2027-03-27T18:00Z').opensAt).toEqual(new Date('2027-03-28T09:00Z'));
  });
});

it("applies Thursday's rule at 23:30 UTC on a Wednesday in summer", () => {
  const thursdayRule = buildOpeningRule({ dayOfWeek: 4, opens: '00:00', closes: '12:00' });

  expect(getStatus([thursdayRule], '2027-06-30T23:30Z').state).toBe('open');
});

it('has no closing time at 23:30 when every day is 00:00 to 24:00', () => {
  expect(getStatus(ALL_DAY_HOURS, '2027-01-12T23:30Z')).toMatchObject({ state: 'open', closesAt: null });
});

it('closes soon at 23:30 when the next day opens after midnight', () => {
  expect(getStatus(buildDailyHours('08:00', '24:00'), '2027-01-12T23:30Z').state).toBe('closesSoon');
});

it('closes at sunset for "dusk"', () => {
  const london = buildForest({ lat: 51.5074, lng: -0.1278, openingHours: buildDailyHours('dawn', 'dusk') });

  expect(getOpeningStatus(london, new Date('2027-06-21T12:00Z')).closesAt).toEqual(new Date('2027-06-21T20:21Z'));
});

it('is closed when dusk comes before the opening time', () => {
  expect(getStatus(buildDailyHours('17:00', 'dusk'), '2027-01-12T17:30Z').state).toBe('closed');
});

it('is not listed without a rule', () => {
  expect(getStatus([], '2027-01-12T12:00Z').state).toBe('notListed');
});

describe('with a closure notice', () => {
  const closure = buildNotice({ startsAt: '2027-01-12T13:00Z', endsAt: '2027-01-14T11:00Z' });

  it('closes when the closure starts', () => {
    expect(getStatus(DAYTIME_HOURS, '2027-01-12T11:00Z', [closure]).closesAt).toEqual(new Date('2027-01-12T13:00Z'));
  });

  it('opens when the closure ends', () => {
    expect(getStatus(DAYTIME_HOURS, '2027-01-12T14:00Z', [closure]).opensAt).toEqual(new Date('2027-01-14T11:00Z'));
  });

  it('has no next opening when the closure has no end', () => {
    expect(getStatus(DAYTIME_HOURS, '2027-01-12T14:00Z', [buildNotice()]).opensAt).toBeNull();
  });

  it('is closed at every instant of the closure, whatever the hours', () => {
    const instants = fc.integer({ min: Date.parse(closure.startsAt), max: Date.parse(closure.endsAt) - 1 });
    const hours = fc.constantFrom([], DAYTIME_HOURS, ALL_DAY_HOURS, buildDailyHours('dawn', 'dusk'));

    fc.assert(
      fc.property(hours, instants, (openingHours, now) => {
        expect(getStatus(openingHours, now, [closure]).state).toBe('closed');
      }),
      { seed: 1 }
    );
  });
});
