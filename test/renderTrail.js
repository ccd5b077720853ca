import { fireEvent } from '@testing-library/react-native';

import { buildForest, buildTrail } from './factories';
import { getScreen, pressButton, renderApp } from './renderApp';
import { buildPosition, buildRoute, parsePath } from './simulateWalk';

/** The fields of a 2 km square loop that takes 40 minutes. */
export const LOOP_FIELDS = {
  route: buildRoute(parsePath('0,0 0,500 500,500 500,0 0,0')),
  lengthKm: 2,
  durationMin: 40
};

/** Gives the visible trail map, if any, a view of 400×400. */
export function layOutTrailMap() {
  for (const map of getScreen().queryAllByTestId('trail-map')) {
    fireEvent(map, 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } });
  }
}

/** Starts the app and opens Trail detail. `trail` and `forest` are field overrides; the rest is for renderApp. */
export async function renderTrail({ trail, forest, position = buildPosition([0, 0]), ...options } = {}) {
  const app = await renderApp({
    forests: [buildForest({ trails: [buildTrail(trail)], ...forest })],
    position,
    ...options
  });

  // A search finds the forest with or without a position.
  fireEvent.changeText(getScreen().getByRole('searchbox'), 'Whinlatter');
  await pressButton(/^Whinlatter/);
  await pressButton(/^Beck Loop/);
  layOutTrailMap();

  return app;
}
