import { fireEvent } from '@testing-library/react-native';
import { Button } from 'react-native';

import { MINUTE_MS } from 'config/constants';

import { buildForest, buildForestAt } from '../factories';
import { advanceTime, getScreen, pressButton, pressElement, renderApp } from '../renderApp';
import { enterText, openSightingForm } from '../treeSteps';

const FORESTS = [buildForest(), buildForestAt('Kielder', { lat: 55.23, lng: -2.58 })];
const PENRITH = { lat: 54.664, lng: -2.752 };

async function renderForm(options) {
  const app = await renderApp({ forests: FORESTS, ...options });
  await openSightingForm('Yew');

  return app;
}

async function saveAndGetSightings(app) {
  await pressButton('Save');

  return Object.values(app.services.store.getState().sightings.byId);
}

async function selectOption(fieldName, optionName) {
  await pressButton(fieldName);
  await pressElement(getScreen().getByRole('radio', { name: optionName }));
}

async function selectDate(isoTimestamp) {
  await pressButton(/^Date:/);
  fireEvent(getScreen().getByTestId('date-picker'), 'change', new Date(isoTimestamp));
}

// The navigation mock draws the top bar's back button as an untitled Button.
function pressTopBarBackButton() {
  return pressElement(getScreen().UNSAFE_getByType(Button));
}

describe('the note', () => {
  it('stops at 280 characters (acceptance check 8)', async () => {
    await renderForm();

    await enterText('Note', 'a'.repeat(281));

    expect(getScreen().getByLabelText('Note')).toHaveDisplayValue('a'.repeat(280));
  });

  it('counts an emoji as one character', async () => {
    await renderForm();

    await enterText('Note', '👍🏽');

    expect(getScreen().getByText('1/280')).toBeOnTheScreen();
  });
});

describe('the forest', () => {
  it('is the nearest saved forest after an offline launch', async () => {
    const app = await renderApp({ forests: FORESTS });
    await app.setIsConnected(false);
    await app.restart();

    await openSightingForm('Yew');

    expect(await saveAndGetSightings(app)).toMatchObject([{ forestId: 'whinlatter' }]);
  });

  it('is empty when the nearest forest is 31 km away', async () => {
    const app = await renderForm({ position: PENRITH });

    expect(await saveAndGetSightings(app)).toMatchObject([{ forestId: null }]);
  });

  it('is empty when only a last known position is near a forest', async () => {
    const app = await renderApp({ forests: FORESTS });
    await app.setPosition(null);
    await advanceTime(5 * MINUTE_MS);

    await openSightingForm('Yew');

    expect(await saveAndGetSightings(app)).toMatchObject([{ forestId: null }]);
  });

  it('is the distant nearest forest when its suggestion is pressed', async () => {
    const app = await renderForm({ position: PENRITH });

    await pressButton(/^Nearest: Whinlatter/);

    expect(await saveAndGetSightings(app)).toMatchObject([{ forestId: 'whinlatter' }]);
  });

  it('can be chosen without location permission', async () => {
    const app = await renderForm({ permission: 'denied' });

    await selectOption(/^Forest/, 'Kielder');

    expect(await saveAndGetSightings(app)).toMatchObject([{ forestId: 'kielder' }]);
  });

  it('can be cleared', async () => {
    const app = await renderForm();

    await selectOption(/^Forest/, 'No forest');

    expect(await saveAndGetSightings(app)).toMatchObject([{ forestId: null }]);
  });
});

describe('the date', () => {
  it('can be in the past', async () => {
    const app = await renderForm();

    await selectDate('2026-10-03T12:00:00Z');

    expect(await saveAndGetSightings(app)).toMatchObject([{ seenAt: '2026-10-03T12:00:00.000Z' }]);
  });

  it('keeps an inline picker open after a change', async () => {
    await renderForm();

    await selectDate('2026-10-03T12:00:00Z');

    expect(getScreen().getByTestId('date-picker')).toBeOnTheScreen();
  });

  it('is limited to the current time', async () => {
    const app = await renderForm({ now: '2027-01-12T12:00:00Z' });

    await selectDate('2027-01-12T18:00:00Z');

    expect(await saveAndGetSightings(app)).toMatchObject([{ seenAt: expect.stringMatching(/^2027-01-12T12:00/) }]);
  });
});

describe('Back', () => {
  it('keeps a typed note on "Keep editing"', async () => {
    const app = await renderForm();
    await enterText('Note', 'By the gate');

    await pressTopBarBackButton();
    await app.pressAlertButton('Keep editing');

    expect(getScreen().getByLabelText('Note')).toHaveDisplayValue('By the gate');
  });

  it('leaves the form on "Discard"', async () => {
    const app = await renderForm();
    await enterText('Note', 'By the gate');

    await pressTopBarBackButton();
    await app.pressAlertButton('Discard');

    expect(getScreen().getByText('I found this')).toBeOnTheScreen();
  });

  it('leaves an unchanged form without a question', async () => {
    await renderForm();

    await pressTopBarBackButton();

    expect(getScreen().getByText('I found this')).toBeOnTheScreen();
  });
});

it('saves a corrected species', async () => {
  const app = await renderForm();

  await selectOption(/^Tree: Yew/, 'Alder');

  expect(await saveAndGetSightings(app)).toMatchObject([{ treeId: 'alder' }]);
});
