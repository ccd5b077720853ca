import { openForest } from '../downloads/steps';
import { buildDailyHours, buildForest } from '../factories';
import { getScreen, renderApp } from '../renderApp';

const FOREST = buildForest({ openingHours: buildDailyHours('10:00', '16:00') });

/** Opens a forest, receives `changes` two weeks later through the forest list alone, then opens it offline. */
async function openOfflineAfterListChange(changes) {
  const app = await renderApp({ forests: [FOREST] });
  await openForest();

  app.api.content.forests = [{ ...FOREST, ...changes }];
  await app.restart({ now: '2027-01-26T12:00:00Z' });
  await app.setIsConnected(false);
  await openForest();
}

it('shows a closure from a forest list that is newer than the saved record', async () => {
  await openOfflineAfterListChange({
    closures: [{ title: 'Storm damage', startsAt: '2027-01-20T00:00:00Z', endsAt: null }]
  });

  expect(getScreen().getByText('Storm damage')).toBeOnTheScreen();
  expect(getScreen().queryByText('Open now')).toBeNull();
});

it('shows the hours from a forest list that is newer than the saved record', async () => {
  await openOfflineAfterListChange({ openingHours: buildDailyHours('09:00', '18:30') });

  expect(getScreen().getByText(/09:00–18:30/)).toBeOnTheScreen();
});
