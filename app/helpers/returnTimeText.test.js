import { getPlanningAdvice, getWalkingAdvice } from 'helpers/returnTimeText';

import { buildDailyHours, buildForest, buildNotice, buildTrail } from '../../test/factories';
import { buildRoute, parsePath } from '../../test/simulateWalk';

const TRAIL = buildTrail({ id: 'beck-loop', durationMin: 105 });

const buildOpenForest = (opens, closes, overrides) =>
  buildForest({ openingHours: buildDailyHours(opens, closes), ...overrides });

// A Tuesday, when UK time equals UTC.
const getWinterInstant = time => new Date(`2027-01-12T${time}:00Z`);

describe('getWalkingAdvice', () => {
  it('rounds the time back up to five minutes', () => {
    expect(getWalkingAdvice(buildForest(), TRAIL, 46, getWinterInstant('14:30')).title).toBe('Back by about 15:20');
  });

  it.each([
    ['sunset when the forest closes after it', '18:00', 'Sunset is at 16:13.'],
    ['closing when it is before sunset', '15:00', 'Closing time is 15:00.']
  ])('compares with %s', (_, closes, expectedMessage) => {
    expect(getWalkingAdvice(buildOpenForest('08:00', closes), TRAIL, 30, getWinterInstant('12:00')).message).toBe(
      expectedMessage
    );
  });

  it('warns when the visitor will be back after sunset', () => {
    expect(getWalkingAdvice(buildOpenForest('dawn', 'dusk'), TRAIL, 60, getWinterInstant('15:30'))).toEqual({
      title: 'Back by about 16:30, after sunset',
      message: 'Sunset is at 16:13.',
      isWarning: true
    });
  });

  it('names closing time too when both deadlines will be missed', () => {
    const { message } = getWalkingAdvice(buildOpenForest('08:00', '17:00'), TRAIL, 60, getWinterInstant('16:30'));

    expect(message).toBe('Sunset was at 16:13. Closing time is 17:00.');
  });

  it('does not treat midnight as the closing time of a forest that never closes', () => {
    const { message } = getWalkingAdvice(buildOpenForest('00:00', '24:00'), TRAIL, 60, getWinterInstant('23:30'));

    expect(message).toBe('Sunset was at 16:13.');
  });

  it('uses British Summer Time in summer', () => {
    const { title } = getWalkingAdvice(buildOpenForest('08:00', '18:00'), TRAIL, 60, new Date('2027-07-01T16:30:00Z'));

    expect(title).toBe('Back by about 18:30, after closing');
  });
});

describe('getPlanningAdvice', () => {
  const forest = buildOpenForest('10:00', '16:00');

  it('gives the latest start while the walk fits', () => {
    expect(getPlanningAdvice(forest, TRAIL, getWinterInstant('14:15'))).toEqual({
      title: 'Back by about 16:00 if you start now',
      message: 'Closing time is 16:00. Start by 14:15.',
      isWarning: false
    });
  });

  it('warns and offers tomorrow once the latest start has passed', () => {
    expect(getPlanningAdvice(forest, TRAIL, getWinterInstant('14:16'))).toEqual({
      title: 'Not enough time before closing',
      message: 'Closing time is 16:00. Tomorrow, start by 14:15.',
      isWarning: true
    });
  });

  it('gives the earliest start before the forest opens', () => {
    expect(getPlanningAdvice(forest, TRAIL, getWinterInstant('07:00')).title).toBe('You can start from 10:00');
  });

  it('skips the days of a closure', () => {
    const closures = [{ title: 'Rally', startsAt: '2027-01-13T00:00:00Z', endsAt: '2027-01-15T00:00:00Z' }];

    const { message } = getPlanningAdvice({ ...forest, closures }, TRAIL, getWinterInstant('15:00'));

    expect(message).toBe('Closing time is 16:00. On Friday, start by 14:15.');
  });

  it('offers no start for a walk that is longer than any day', () => {
    expect(getPlanningAdvice(forest, buildTrail({ durationMin: 420 }), getWinterInstant('10:00')).message).toBe(
      'Closing time is 16:00.'
    );
  });

  it('plans by daylight alone when no hours are listed', () => {
    expect(getPlanningAdvice(buildForest(), buildTrail({ durationMin: 60 }), getWinterInstant('12:00')).message).toBe(
      'Sunset is at 16:13. Start by 15:10.'
    );
  });
});

describe('a closure that has not started', () => {
  function getAdviceWithNotice(noticeFields, time) {
    const forest = buildOpenForest('10:00', '16:00', { notices: [buildNotice(noticeFields)] });

    return getPlanningAdvice(forest, TRAIL, getWinterInstant(time));
  }

  it('is the deadline when it closes the trail during the walk', () => {
    expect(getAdviceWithNotice({ trailId: 'beck-loop', startsAt: '2027-01-12T13:00:00Z' }, '12:00')).toEqual({
      title: 'Not enough time before closing',
      message: 'Closing time is 13:00.',
      isWarning: true
    });
  });

  it('moves the next start past the days on which it closes the trail', () => {
    const noticeFields = { trailId: 'beck-loop', startsAt: '2027-01-13T00:00:00Z', endsAt: '2027-01-15T00:00:00Z' };

    expect(getAdviceWithNotice(noticeFields, '15:00').message).toBe(
      'Closing time is 16:00. On Friday, start by 14:15.'
    );
  });

  it('is ignored when it is on another trail', () => {
    const { title } = getAdviceWithNotice({ trailId: 'summit-path', startsAt: '2027-01-12T13:00:00Z' }, '12:00');

    expect(title).toBe('Back by about 13:45 if you start now');
  });

  it('applies to a forest without listed hours', () => {
    const forest = buildForest({ closures: [{ title: 'Storm', startsAt: '2027-01-12T13:00:00Z', endsAt: null }] });

    expect(getPlanningAdvice(forest, TRAIL, getWinterInstant('12:00')).title).toBe('Not enough time before closing');
  });
});

it('does not promise a return from a trail that ends away from its start', () => {
  const trail = buildTrail({ route: buildRoute(parsePath('0,0 0,2000')) });

  expect(getWalkingAdvice(buildForest(), trail, 30, getWinterInstant('15:00'))).toMatchObject({
    title: 'At the end by about 15:30',
    message: "Sunset is at 16:13. This trail doesn't end where it starts, so allow time to get back."
  });
});
