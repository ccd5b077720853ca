import { configureStore } from '@reduxjs/toolkit';
import { version as getUuidVersion } from 'uuid';

import sightings, { addSighting, selectSightings, updateSighting } from 'store/sightings';

const FIELDS = { treeId: 'yew', forestId: null, seenAt: '2027-01-05T10:00:00.000Z', note: '' };

function createStoreWith(...overridesList) {
  const store = configureStore({ reducer: { sightings } });
  overridesList.forEach(overrides => store.dispatch(addSighting({ ...FIELDS, ...overrides })));

  return store;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('gives a new sighting a version 4 UUID', () => {
  const [sighting] = selectSightings(createStoreWith({}).getState());

  expect(getUuidVersion(sighting.id)).toBe(4);
});

it('changes updatedAt but not createdAt on an update', () => {
  const store = createStoreWith({});
  const [{ id }] = selectSightings(store.getState());

  jest.setSystemTime(new Date('2027-01-10T09:00:00Z'));
  store.dispatch(updateSighting({ ...FIELDS, id }));

  expect(selectSightings(store.getState())).toMatchObject([
    { createdAt: '2027-01-09T12:00:00.000Z', updatedAt: '2027-01-10T09:00:00.000Z' }
  ]);
});

it('ignores an update for an unknown id', () => {
  const store = createStoreWith();

  store.dispatch(updateSighting({ ...FIELDS, id: 'unknown' }));

  expect(selectSightings(store.getState())).toEqual([]);
});

it('sorts sightings by seenAt, newest first', () => {
  const store = createStoreWith(
    { treeId: 'ash', seenAt: '2027-01-02T10:00:00.000Z' },
    { treeId: 'box', seenAt: '2027-01-03T10:00:00.000Z' },
    { treeId: 'yew', seenAt: '2027-01-01T10:00:00.000Z' }
  );

  expect(selectSightings(store.getState()).map(sighting => sighting.treeId)).toEqual(['box', 'ash', 'yew']);
});
