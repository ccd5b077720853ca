import { applyForestSummary } from 'helpers/forestSummary';

import { buildForest, buildNotice } from '../../test/factories';

const CLOSURE = { title: 'Storm damage', startsAt: '2027-01-01T00:00:00.000Z', endsAt: null };

function getNotices(notice, closures) {
  return applyForestSummary(buildForest({ notices: [notice] }), { openingHours: [], closures }).notices;
}

it('keeps the body of a closure that the record already has', () => {
  expect(getNotices(buildNotice({ ...CLOSURE, body: 'Fallen trees.' }), [CLOSURE])).toMatchObject([
    { body: 'Fallen trees.' }
  ]);
});

it('drops a closure that has been lifted', () => {
  expect(getNotices(buildNotice(CLOSURE), [])).toEqual([]);
});

it('keeps the closure of a trail, which a summary never lists', () => {
  expect(getNotices(buildNotice({ trailId: 'beck-loop' }), [])).toMatchObject([{ trailId: 'beck-loop' }]);
});
