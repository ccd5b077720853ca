import { buildForest } from '../factories';
import { getScreen, pressButton, renderApp } from '../renderApp';
import { enterText, logSighting } from '../treeSteps';

let app;

beforeEach(async () => {
  app = await renderApp({ forests: [buildForest()] });
});

it('lists a sighting with a 280-character note (acceptance check 8)', async () => {
  await logSighting('Yew', 'a'.repeat(280));

  expect(getScreen().getByText('a'.repeat(280))).toBeOnTheScreen();
});

it('returns to the empty state when the last sighting is deleted (acceptance check 8)', async () => {
  await logSighting('Yew');

  await pressButton('Delete Yew sighting');
  await app.pressAlertButton('Delete');

  expect(getScreen().getByText('No trees logged yet — try the identifier')).toBeOnTheScreen();
});

it('keeps a sighting when its deletion is cancelled', async () => {
  await logSighting('Yew', 'By the church');

  await pressButton('Delete Yew sighting');
  await app.pressAlertButton('Cancel');

  expect(getScreen().getByText('By the church')).toBeOnTheScreen();
});

it('replaces the note of an edited sighting', async () => {
  await logSighting('Yew', 'By the church');

  await pressButton('Edit Yew sighting');
  await enterText('Note', 'By the gate');
  await pressButton('Save');

  expect(getScreen().getByText(/^By the/)).toHaveTextContent('By the gate');
});

it('counts distinct species', async () => {
  await logSighting('Yew');
  await logSighting('Holly');
  await logSighting('Yew');

  expect(getScreen().getByText('2 of 60 species found')).toBeOnTheScreen();
});

it('announces the badge that a sighting earns', async () => {
  await logSighting('Yew');

  expect(getScreen().getByText('Badge earned: First find')).toBeOnTheScreen();
});

it('suggests a species that has not been found', async () => {
  await logSighting('English oak');

  expect(getScreen().getByRole('button', { name: /find this one next/ })).toHaveTextContent(/Silver birch/);
});

it('shares the list without its notes', async () => {
  await logSighting('Yew', 'Outside our house');

  await pressButton('Share');

  expect(app.platform.sharing.shareText).toHaveBeenCalledWith({
    title: 'My trees',
    message: 'I have found 1 of the 60 trees in Spinney!\n\nYew · Whinlatter · 12 January 2027'
  });
});
