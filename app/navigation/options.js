import i18next from 'i18next';

import { darkTheme, lightTheme } from 'config/theme';
import { SCREENS } from 'navigation/screenNames';
import { isTabScreen } from 'navigation/tabs';

// A pushed screen that is not listed here has no top bar and draws its own back button.
const TOP_BAR_TITLE_KEYS = {
  [SCREENS.accommodation]: 'screenTitles.accommodation',
  [SCREENS.credits]: 'screenTitles.credits',
  [SCREENS.currentLocation]: 'screenTitles.currentLocation',
  [SCREENS.events]: 'screenTitles.events',
  [SCREENS.gallery]: 'screenTitles.gallery',
  [SCREENS.news]: 'screenTitles.news',
  [SCREENS.settings]: 'screenTitles.settings',
  [SCREENS.sightingForm]: 'screenTitles.sightingForm'
};

function getDynamicColor(colorName) {
  return { light: lightTheme.colors[colorName], dark: darkTheme.colors[colorName] };
}

export function getDefaultOptions() {
  const { fonts, typography } = lightTheme;

  return {
    layout: {
      orientation: ['portrait'],
      backgroundColor: getDynamicColor('background'),
      componentBackgroundColor: getDynamicColor('background')
    },
    // Both colours are transparent. Android derives the colour of the status bar's icons from their RGB values.
    statusBar: { drawBehind: true, backgroundColor: { light: '#FFFFFF00', dark: '#00000000' } },
    navigationBar: { backgroundColor: getDynamicColor('surface') },
    topBar: {
      background: { color: getDynamicColor('surface') },
      backButton: { color: getDynamicColor('text'), displayMode: 'minimal' },
      title: {
        alignment: 'center',
        color: getDynamicColor('text'),
        fontFamily: fonts.semiBold,
        fontSize: typography.row.fontSize
      },
      elevation: 0,
      noBorder: true
    },
    bottomTabs: {
      backgroundColor: getDynamicColor('surface'),
      drawBehind: false,
      tabsAttachMode: 'onSwitchToTab',
      titleDisplayMode: 'alwaysShow'
    },
    bottomTab: {
      fontFamily: fonts.medium,
      iconColor: getDynamicColor('textSecondary'),
      textColor: getDynamicColor('textSecondary'),
      selectedIconColor: getDynamicColor('primary'),
      selectedTextColor: getDynamicColor('primary')
    }
  };
}

export function getPushedScreenOptions(screenName, title) {
  const titleKey = TOP_BAR_TITLE_KEYS[screenName];

  return {
    bottomTabs: { visible: false },
    topBar: titleKey ? { visible: true, title: { text: title ?? i18next.t(titleKey) } } : { visible: false }
  };
}

export function needsBackButton(screenName) {
  return !isTabScreen(screenName) && !TOP_BAR_TITLE_KEYS[screenName];
}
