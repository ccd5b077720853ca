import { fireEvent } from '@testing-library/react-native';

import { SCREENS } from 'navigation/screenNames';

import { getScreen, pressButton, renderApp, selectTab } from '../renderApp';

export const openForest = () => pressButton(/^Whinlatter/);
export const openFavourites = () => selectTab(SCREENS.favourites);

/** Downloads Whinlatter from Forest detail, then relaunches the app on Nearby. */
export async function renderWithDownload(options) {
  const app = await renderApp(options);
  await openForest();
  await pressButton(/^Download for offline/);
  await app.restart();

  return app;
}

/** Relaunches without a connection and without the content cache, so that only a download can supply a forest. */
export async function restartOffline(app, restartOptions) {
  const { cacheStorage } = app.platform;

  await app.setIsConnected(false);
  await Promise.all((await cacheStorage.getAllKeys()).map(cacheStorage.removeItem));
  await app.restart(restartOptions);
}

export async function openFavouriteForest() {
  await openFavourites();
  await openForest();
}

export async function openTrail(name) {
  await pressButton(new RegExp(`^${name}`));
  fireEvent(getScreen().getByTestId('trail-map'), 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } });
}

export function queryDownloadedImage(file) {
  return getScreen().queryByTestId(new RegExp(`^image:file://.*${file.sha256}`), { includeHiddenElements: true });
}

export function listDownloadDirectories({ platform: { fileSystem } }) {
  return fileSystem.listDirectory(`${fileSystem.documentDirectory}/downloads`);
}
