import i18next from 'i18next';

import { SCREENS } from 'navigation/screenNames';

export const BOTTOM_TABS_ID = 'BottomTabs';

const TABS = [
  { screenName: SCREENS.nearby, labelKey: 'tabs.nearby', icon: require('assets/icons/tab-nearby.png') },
  { screenName: SCREENS.map, labelKey: 'tabs.map', icon: require('assets/icons/tab-map.png') },
  { screenName: SCREENS.events, labelKey: 'tabs.events', icon: require('assets/icons/tab-events.png') },
  { screenName: SCREENS.trees, labelKey: 'tabs.trees', icon: require('assets/icons/tab-trees.png') },
  { screenName: SCREENS.favourites, labelKey: 'tabs.favourites', icon: require('assets/icons/tab-favourites.png') }
];

/** Returns the layout id of the tab whose first screen is `screenName`. */
export function getTabId(screenName) {
  return `${screenName}.Tab`;
}

export function isTabScreen(screenName) {
  return TABS.some(tab => tab.screenName === screenName);
}

function getTabLayout({ screenName, labelKey, icon }, tabIndex) {
  const rootScreen = {
    name: screenName,
    passProps: { isDeferred: tabIndex > 0 },
    options: { topBar: { visible: false } }
  };

  return {
    stack: {
      id: getTabId(screenName),
      children: [{ component: rootScreen }],
      options: { bottomTab: { text: i18next.t(labelKey), icon, testID: getTabId(screenName) } }
    }
  };
}

export function getRootLayout() {
  // Android does not read this option from the default options.
  const options = { hardwareBackButton: { bottomTabsOnPress: 'first' } };

  return { root: { bottomTabs: { id: BOTTOM_TABS_ID, children: TABS.map(getTabLayout), options } } };
}
