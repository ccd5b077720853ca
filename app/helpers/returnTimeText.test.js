import { getPlanningAdvice, getWalkingAdvice } from 'helpers/returnTimeText';

import { buildDailyHours, buildForest } from '../../test/factories';

const buildOpenForest = (opens, closes, overrides) =>
  buildForest({ openingHours: buildDailyHours(opens, closes), ...overrides });

// A Tuesday, when UK time equals UTC.
const getWinterInstant = time => new Date(`2027-01-12T${time}:00Z`);

describe('getWalkingAdvice', () => {
  it('rounds the time back up to five minutes', () => {
    expect(getWalkingAdvice(buildForest(), 46, getWinterInstant('14:30')).title).toBe('Back by about 15:20');
  });

  it.each([
    ['sunset when the forest closes after it', '18:00', 'Sunset is at 16:13.'],
    ['closing when it is before sunset', '15:00', 'The forest closes at 15:00.']
  ])('compares with %s', (_, closes, expectedMessage) => {
    expect(getWalkingAdvice(buildOpenForest('08:00', closes), 30, getWinterInstant('12:00')).message).toBe(
      expectedMessage
    );
  });

  it('warns when the visitor will be back after sunset', () => {
    expect(getWalkingAdvice(buildOpenForest('dawn', 'dusk'), 60, getWinterInstant('15:30'))).toEqual({
      title: 'Back by about 16:30, after sunset',
      message: 'Sunset is at 16:13.',
      isWarning: true
    });
  });

  it('names closing time too when both deadlines will be missed', () => {
    const { message } = getWalkingAdvice(buildOpenForest('08:00', '17:00'), 60, getWinterInstant('16:30'));

    expect(message).toBe('Sunset was at 16:13. The forest closes at 17:00.');
  });

  it('does not treat midnight as the closing time of a forest that never closes', () => {
    const { message } = getWalkingAdvice(buildOpenForest('00:00', '24:00'), 60, getWinterInstant('23:30'));

    expect(message).toBe('Sunset was at 16:13.');
  });

  it('uses British Summer Time in summer', () => {
    const { title } = getWalkingAdvice(buildOpenForest('08:00', '18:00'), 60, new Date('2027-07-01T16:30:00Z'));

    expect(title).toBe('Back by about 18:30, after closing');
  });
});

describe('getPlanningAdvice', () => {
  const forest = buildOpenForest('10:00', '16:00');

  it('gives the latest start while the walk fits', () => {
    expect(getPlanningAdvice(forest, 105, getWinterInstant('14:15'))).toEqual({
      title: 'Back by about 16:00 if you start now',
      message: 'The forest closes at 16:00. Start by 14:15.',
      isWarning: false
    });
  });

  it('warns and offers tomorrow once the latest start has passed', () => {
    expect(getPlanningAdvice(forest, 105, getWinterInstant('14:16'))).toEqual({
      title: 'Not enough time before closing',
      message: 'The forest closes at 16:00. Tomorrow, start by 14:15.',
      isWarning: true
    });
  });

  it('gives the earliest start before the forest opens', () => {
    expect(getPlanningAdvice(forest, 105, getWinterInstant('07:00')).title).toBe('You can start from 10:00');
  });

  it('skips the days of a closure', () => {
    const closures = [{ title: 'Rally', startsAt: '2027-01-13T00:00:00Z', endsAt: '2027-01-15T00:00:00Z' }];

    const { message } = getPlanningAdvice({ ...forest, closures }, 105, getWinterInstant('15:00'));

    expect(message).toBe('The forest closes at 16:00. On Friday, start by 14:15.');
  });

  it('offers no start for a walk that is longer than any day', () => {
    expect(getPlanningAdvice(forest, 420, getWinterInstant('10:00')).message).toBe('The forest closes at 16:00.');
  });

  it('plans by daylight alone when no hours are listed', () => {
    expect(getPlanningAdvice(buildForest(), 60, getWinterInstant('12:00')).message).toBe(
      'Sunset is at 16:13. Start by 15:10.'
    );
  });
});
