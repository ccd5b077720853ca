import { createForestSource, createListSource, mergeEventSources } from 'helpers/savedEvents';

import { buildEvent, buildForest } from '../../test/factories';

const OLDER_TIME = '2027-01-02T12:00:00.000Z';
const NEWER_TIME = '2027-01-09T12:00:00.000Z';
const LIMIT = 2;

function buildForestSource(events, savedAt, isWithdrawn = false) {
  return createForestSource({ forest: buildForest({ events }), savedAt, isWithdrawn });
}

function getMergedIds(sources) {
  return mergeEventSources(sources).map(event => event.id);
}

it('takes the newest copy of an event', () => {
  const sources = [
    buildForestSource([buildEvent({ cancelled: true })], NEWER_TIME),
    createListSource([buildEvent()], OLDER_TIME, LIMIT)
  ];

  expect(mergeEventSources(sources)).toMatchObject([{ cancelled: true, savedAt: NEWER_TIME }]);
});

it('drops an event that a newer complete list omits', () => {
  const sources = [buildForestSource([buildEvent()], OLDER_TIME), createListSource([], NEWER_TIME, LIMIT)];

  expect(getMergedIds(sources)).toEqual([]);
});

it('keeps an event that starts after the end of a newer truncated list', () => {
  const sources = [
    buildForestSource([buildEvent({ id: 'february', startsAt: '2027-02-01T10:00:00Z' })], OLDER_TIME),
    createListSource([buildEvent({ id: 'first' }), buildEvent({ id: 'second' })], NEWER_TIME, LIMIT)
  ];

  expect(getMergedIds(sources)).toEqual(['first', 'second', 'february']);
});

describe('with a newer record of a forest that has no events', () => {
  function mergeWithOlderEvent(eventFields) {
    return getMergedIds([
      createListSource([buildEvent(eventFields)], OLDER_TIME, LIMIT),
      buildForestSource([], NEWER_TIME)
    ]);
  }

  it('drops an event of that forest', () => {
    expect(mergeWithOlderEvent({ forestId: 'whinlatter' })).toEqual([]);
  });

  it('keeps an event of another forest', () => {
    expect(mergeWithOlderEvent({ forestId: 'kielder' })).toEqual(['den-building']);
  });

  it('keeps an event beyond the 60 days of the record', () => {
    expect(mergeWithOlderEvent({ startsAt: '2027-06-01T10:00:00Z' })).toEqual(['den-building']);
  });
});

it('drops the events of a withdrawn forest', () => {
  expect(getMergedIds([buildForestSource([buildEvent()], NEWER_TIME, true)])).toEqual([]);
});
