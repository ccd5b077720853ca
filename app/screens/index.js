import { useSyncExternalStore } from 'react';

import ScreenProviders from 'components/screen-providers';
import { SCREENS } from 'navigation/screenNames';

// A screen's module is evaluated when the screen first renders, which keeps it out of the launch.
const SCREEN_LOADERS = {
  [SCREENS.accommodation]: () => require('screens/accommodation'),
  [SCREENS.credits]: () => require('screens/credits'),
  [SCREENS.currentLocation]: () => require('screens/currentLocation'),
  [SCREENS.eventDetail]: () => require('screens/eventDetail'),
  [SCREENS.events]: () => require('screens/events'),
  [SCREENS.favourites]: () => require('screens/favourites'),
  [SCREENS.forestDetail]: () => require('screens/forestDetail'),
  [SCREENS.gallery]: () => require('screens/gallery'),
  [SCREENS.map]: () => require('screens/map'),
  [SCREENS.nearby]: () => require('screens/nearby'),
  [SCREENS.news]: () => require('screens/news'),
  [SCREENS.settings]: () => require('screens/settings'),
  [SCREENS.sightingForm]: () => require('screens/sightingForm'),
  [SCREENS.trailDetail]: () => require('screens/trailDetail'),
  [SCREENS.trailMap]: () => require('screens/trailMap'),
  [SCREENS.treeDetail]: () => require('screens/treeDetail'),
  [SCREENS.treeImage]: () => require('screens/treeImage'),
  [SCREENS.trees]: () => require('screens/trees')
};

function createScreenRoot(loadScreen, services) {
  const { screenTracker } = services;

  function LazyScreen(props) {
    const { default: Screen } = loadScreen();

    return <Screen {...props} />;
  }

  /** With `isDeferred`, the screen's code and data load when it first appears. */
  return function ScreenRoot({ componentId, isDeferred = false, ...screenProps }) {
    const shouldRender = useSyncExternalStore(
      screenTracker.subscribe,
      () => !isDeferred || screenTracker.hasAppeared(componentId)
    );

    return (
      <ScreenProviders services={services} componentId={componentId}>
        {shouldRender && <LazyScreen {...screenProps} />}
      </ScreenProviders>
    );
  };
}

export function registerAppScreens(services) {
  for (const [screenName, loadScreen] of Object.entries(SCREEN_LOADERS)) {
    services.platform.navigation.registerComponent(screenName, () => createScreenRoot(loadScreen, services));
  }
}
