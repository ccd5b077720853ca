import { fireEvent, within } from '@testing-library/react-native';

import { fitCamera, getCameraBounds } from 'helpers/mapCamera';
import { SCREENS } from 'navigation/screenNames';

import { flushUpdates, getScreen, pressElement, renderApp, selectTab } from './renderApp';

const MAP_SIZE = { width: 390, height: 760 };

export async function layOutMap() {
  fireEvent(getScreen().getByTestId('site-map'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  await flushUpdates();
}

export async function openMap() {
  await selectTab(SCREENS.map);
  await layOutMap();
}

export async function renderMap(options) {
  const app = await renderApp(options);
  await openMap();

  return app;
}

export function getCamera() {
  const { lat, lng, zoom } = fitCamera(getScreen().getByTestId('map-view').props.bounds, MAP_SIZE);

  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)), zoom: Number(zoom.toFixed(1)) };
}

/** Ends a drag or a pinch at `camera`, which is `{ lat, lng, zoom }`. */
export async function moveMap(camera) {
  fireEvent(getScreen().getByTestId('map-view'), 'move', getCameraBounds(camera, MAP_SIZE));
  await flushUpdates();
}

export function queryMarker(label) {
  return getScreen().queryByTestId(`marker:${label}`);
}

/** Returns the name of a marker's image file, without its extension. */
export function getMarkerImageName(label) {
  return queryMarker(label).props.image.testUri.match(/([\w-]+)\.png$/)[1];
}

export function listPinLabels() {
  const markers = getScreen().queryAllByTestId(/^marker:(?!Your |Selected: )/);

  return markers.map(marker => marker.props.label).sort();
}

export function pressMarker(label) {
  return pressElement(queryMarker(label));
}

export function toggleType(name) {
  return pressElement(getScreen().getByRole('checkbox', { name }));
}

export function getPreview() {
  return within(getScreen().getByTestId('site-preview'));
}
