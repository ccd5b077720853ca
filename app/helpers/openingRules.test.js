import { findOpeningRule } from 'helpers/openingRules';

import { buildDailyHours } from '../../test/factories';

const WINTER_HOURS = buildDailyHours('09:00', '15:00', {
  validFrom: '2026-11-01',
  validTo: '2027-02-28',
  repeatsYearly: true
});

describe('a yearly rule for 1 November to 28 February', () => {
  it.each(['2028-01-15', '2028-02-29', '2030-11-01'])('applies on %s', date => {
    expect(findOpeningRule(WINTER_HOURS, date).closes).toBe('15:00');
  });

  it.each(['2028-03-01', '2028-10-31'])('does not apply on %s', date => {
    expect(findOpeningRule(WINTER_HOURS, date)).toBeNull();
  });
});

it('applies the matching rule with the shortest date range', () => {
  expect(findOpeningRule([...buildDailyHours('08:00', '20:00'), ...WINTER_HOURS], '2027-01-15').closes).toBe('15:00');
});

it('does not repeat a one-off rule in a later year', () => {
  const openingHours = buildDailyHours('10:00', '12:00', { validFrom: '2027-12-24', validTo: '2027-12-24' });

  expect(findOpeningRule(openingHours, '2028-12-24')).toBeNull();
});
