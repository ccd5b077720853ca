const { format } = require('node:util');

require('@shopify/flash-list/jestSetup');

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// TZDate extends Date, and Jest's fake Date cannot be extended, so it must load before a test fakes the clock.
require('@date-fns/tz');

require('locales').initializeLocales();

// React reports many faults only through the console. A test that expects a message mocks that method itself.
const consoleMessages = [];

beforeEach(() => {
  for (const methodName of ['error', 'warn']) {
    jest.spyOn(console, methodName).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  const unexpectedMessages = consoleMessages.splice(0);

  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
