// A time zone other than the UK's exposes code that uses the device's local time.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@dr.pogodin',
  '@reduxjs/toolkit',
  '@sayem314',
  '@shopify/flash-list',
  'cheap-ruler',
  'd3-[^/]*',
  'geodesy',
  'immer',
  'kdbush',
  'lucide-react-native',
  'memoize-one',
  'react-error-boundary',
  'react-redux',
  'suncalc',
  'supercluster',
  'uuid'
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  // The first test of a file includes Babel's transform of React Native when the cache is empty.
  testTimeout: 120000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`]
};
