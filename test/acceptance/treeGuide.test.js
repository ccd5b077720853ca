import { getScreen, pressButton, pressElement, renderApp } from '../renderApp';
import { enterText, logSighting, openTree, openTreesSection } from '../treeSteps';

const YEW_ANSWERS = ['Needles or tiny scales', 'Flat needles', 'Soft or rounded', 'In flat rows', 'Flaky or scaly'];

async function answerKey(labels) {
  await openTreesSection('Identify');
  for (const label of labels) {
    await pressButton(label);
  }
}

beforeEach(() => renderApp({ isConnected: false }));

describe('the identifier, offline', () => {
  it('shows the results at three candidates (acceptance check 7)', async () => {
    await answerKey(YEW_ANSWERS);

    expect(getScreen().getByText('3 trees left')).toBeOnTheScreen();
    expect(getScreen().getByText('Yew')).toBeOnTheScreen();
  });

  it('restores the previous count on Back (acceptance check 7)', async () => {
    await answerKey([...YEW_ANSWERS, 'Back']);

    expect(getScreen().getByText('4 trees left')).toBeOnTheScreen();
  });

  it('shows the hazard of a result', async () => {
    await answerKey(YEW_ANSWERS);

    expect(getScreen().getByText(/^Very poisonous/)).toBeOnTheScreen();
  });

  it('shows the feature that separates the results', async () => {
    await answerKey(YEW_ANSWERS);

    expect(getScreen().getAllByText(/^(Red berries|Long cones|Cones as small as marbles)$/)).toHaveLength(3);
  });

  it('keeps the count after "Not sure"', async () => {
    await answerKey(['Needles or tiny scales', 'Not sure']);

    expect(getScreen().getByText('14 trees left')).toBeOnTheScreen();
  });

  it('shows the no-match state when an answer leaves no candidate', async () => {
    await answerKey(['Broad, flat leaves', 'Rows of leaflets', 'Spikes or points']);

    expect(getScreen().getByText('No match — go back a step')).toBeOnTheScreen();
  });

  it('identifies a bare ash from its buds', async () => {
    await answerKey(['No leaves on the tree', 'In pairs', 'Sooty black']);

    expect(getScreen().getByText('Ash')).toBeOnTheScreen();
  });

  it('returns to all 60 trees on "Start again"', async () => {
    await answerKey([...YEW_ANSWERS, 'Start again']);

    expect(getScreen().getByText('60 trees left')).toBeOnTheScreen();
  });

  it('keeps its answers during a visit to All trees', async () => {
    await answerKey(['Needles or tiny scales']);

    await openTreesSection('All trees');
    await openTreesSection('Identify');

    expect(getScreen().getByText('14 trees left')).toBeOnTheScreen();
  });
});

describe('All trees', () => {
  it('marks a logged species as found', async () => {
    await logSighting('Aspen');

    await openTreesSection('All trees');

    expect(getScreen().getByRole('button', { name: /Found/ })).toHaveTextContent(/Aspen/);
  });

  it('says so when a search matches no tree', async () => {
    await openTreesSection('All trees');

    await enterText('Search trees', 'banana');

    expect(getScreen().getByText('No tree with that name')).toBeOnTheScreen();
  });
});

describe('Tree detail', () => {
  it('opens the selected illustration in the viewer', async () => {
    await openTree('Beech');

    await pressElement(getScreen().getByRole('tab', { name: 'Bark' }));
    await pressButton('Look closer');

    expect(getScreen().getByRole('img', { name: 'Beech: Bark' })).toBeOnTheScreen();
  });

  it('opens a similar species', async () => {
    await openTree('Beech');

    await pressElement(getScreen().getByText('Hornbeam'));

    expect(getScreen().getByRole('heading', { name: 'Hornbeam' })).toBeOnTheScreen();
  });
});
