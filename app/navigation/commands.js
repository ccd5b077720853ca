import { getPushedScreenOptions } from 'navigation/options';
import { BOTTOM_TABS_ID, getTabId } from 'navigation/tabs';

/** Returns the navigation commands of the screen with `componentId`. */
export function createScreenCommands(navigation, componentId) {
  let isPushing = false;

  /** `title` replaces the default title of a screen that has a top bar. */
  async function pushScreen(screenName, passProps, { title } = {}) {
    // A double tap would otherwise push the screen twice.
    if (isPushing) {
      return;
    }

    isPushing = true;
    try {
      const options = getPushedScreenOptions(screenName, title);
      await navigation.push(componentId, { component: { name: screenName, passProps, options } });
    } finally {
      isPushing = false;
    }
  }

  /** Selects the tab whose first screen is `screenName`. */
  function selectTab(screenName) {
    navigation.mergeOptions(BOTTOM_TABS_ID, { bottomTabs: { currentTabId: getTabId(screenName) } });
  }

  return {
    pushScreen,
    selectTab,
    popScreen: () => navigation.pop(componentId),
    popToRoot: () => navigation.popToRoot(componentId),
    mergeOptions: options => navigation.mergeOptions(componentId, options)
  };
}
