import { useSyncExternalStore } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import ScreenError from 'components/screen-error';
import ScreenProviders from 'components/screen-providers';
import { needsBackButton } from 'navigation/options';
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

function createScreenRoot(screenName, services) {
  const { screenTracker } = services;

  function LazyScreen(props) {
    const { default: Screen } = SCREEN_LOADERS[screenName]();

    return <Screen {...props} />;
  }

  function renderError({ resetErrorBoundary }) {
    return <ScreenError hasBackButton={needsBackButton(screenName)} resetErrorBoundary={resetErrorBoundary} />;
  }

  /** With `isDeferred`, the screen's code and data load when it first appears. */
  return function ScreenRoot({ componentId, isDeferred = false, ...screenProps }) {
    const shouldRender = useSyncExternalStore(
      screenTracker.subscribe,
      () => !isDeferred || screenTracker.hasAppeared(componentId)
    );

    return (
      <ScreenProviders services={services} componentId={componentId}>
        <ErrorBoundary fallbackRender={renderError}>{shouldRender && <LazyScreen {...screenProps} />}</ErrorBoundary>
      </ScreenProviders>
    );
  };
}

export function registerAppScreens(services) {
  for (const screenName of Object.keys(SCREEN_LOADERS)) {
    services.platform.navigation.registerComponent(screenName, () => createScreenRoot(screenName, services));
  }
}
