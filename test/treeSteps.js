import { fireEvent } from '@testing-library/react-native';

import { SCREENS } from 'navigation/screenNames';

import { flushUpdates, getScreen, pressButton, pressElement, selectTab } from './renderApp';

export async function openTreesSection(sectionLabel) {
  await selectTab(SCREENS.trees);
  await pressElement(getScreen().getByRole('tab', { name: sectionLabel }));
}

export async function enterText(fieldLabel, text) {
  fireEvent.changeText(getScreen().getByLabelText(fieldLabel), text);
  await flushUpdates();
}

export async function openTree(treeName) {
  await openTreesSection('All trees');
  await enterText('Search trees', treeName);
  await pressElement(getScreen().getByText(treeName));
}

export async function openSightingForm(treeName) {
  await openTree(treeName);
  await pressButton('I found this');
}

export async function logSighting(treeName, note = '') {
  await openSightingForm(treeName);
  await enterText('Note', note);
  await pressButton('Save');
}
