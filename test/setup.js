require('@shopify/flash-list/jestSetup');

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// TZDate extends Date, and Jest's fake Date cannot be extended, so it must load before a test fakes the clock.
require('@date-fns/tz');

require('locales').initializeLocales();
