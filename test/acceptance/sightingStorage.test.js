import { MINUTE_MS } from 'config/constants';

import { advanceTime, getScreen, renderApp } from '../renderApp';
import { logSighting, openTreesSection } from '../treeSteps';

const STORAGE_KEY = 'persist:sightings';

// The store logs each storage failure.
beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

/** Stores a yew, then restarts with `beforeRead` ahead of each read of the sightings, and logs a holly. */
async function logSightingDuringRead(beforeRead) {
  const app = await renderApp();
  await logSighting('Yew');
  await advanceTime(MINUTE_MS);

  const { getItem } = app.platform.userStorage;
  const readSpy = jest.spyOn(app.platform.userStorage, 'getItem').mockImplementation(async key => {
    if (key === STORAGE_KEY) {
      await beforeRead();
    }

    return getItem(key);
  });
  await app.restart();
  await logSighting('Holly');
  await advanceTime(MINUTE_MS);

  readSpy.mockRestore();
  await advanceTime(MINUTE_MS);

  return app;
}

it.each([
  ['takes 30 s', () => new Promise(resolve => setTimeout(resolve, 30_000))],
  ['throws for a minute', () => Promise.reject(new Error('The database is locked'))]
])('keeps the stored and the new sighting when the storage read %s', async (_, beforeRead) => {
  const app = await logSightingDuringRead(beforeRead);

  await app.restart();
  await openTreesSection('My trees');

  expect(getScreen().getByText('2 of 60 species found')).toBeOnTheScreen();
});

it('keeps a copy of invalid JSON when a new sighting is saved', async () => {
  const truncatedJson = '{"byId":"{\\"first\\":{\\"treeId\\":\\"yew\\"';
  const app = await renderApp();
  const { userStorage } = app.platform;
  await userStorage.setItem(STORAGE_KEY, truncatedJson);

  await app.restart();
  await logSighting('Holly');
  await advanceTime(MINUTE_MS);

  const keys = await userStorage.getAllKeys();
  expect(await Promise.all(keys.map(userStorage.getItem))).toContain(truncatedJson);
});

it('omits a stored sighting of a species that is not bundled', async () => {
  const byId = { first: { id: 'first', treeId: 'baobab', forestId: null, seenAt: '2027-01-01T10:00:00Z', note: '' } };
  const app = await renderApp();
  await app.platform.userStorage.setItem(STORAGE_KEY, JSON.stringify({ byId: JSON.stringify(byId) }));

  await app.restart();
  await logSighting('Holly');

  expect(getScreen().getByText('1 of 60 species found')).toBeOnTheScreen();
});
