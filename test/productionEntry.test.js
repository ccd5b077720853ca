import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { ApplicationMock, mockNativeComponents } from 'react-native-navigation/Mock';

import { buildForestAt, WHINLATTER_CAR_PARK } from './factories';
import { flushUpdates } from './renderApp';

const NATIVE_COORDINATES = { latitude: WHINLATTER_CAR_PARK.lat, longitude: WHINLATTER_CAR_PARK.lng, accuracy: 5 };
const EVENT_EMITTER = { addListener() {}, removeListeners() {} };

// Only the native half of each library is replaced, so the libraries' JavaScript and the adapters run unchanged.
Object.assign(NativeModules, {
  ReactNativeBlobUtil: {
    ...EVENT_EMITTER,
    fetchBlob() {},
    fetchBlobForm() {},
    getConstants: () => ({ DocumentDir: '/documents' })
  },
  ReactNativeFs: { getConstants: () => ({ DocumentDirectoryPath: '/documents' }), exists: async () => false },
  ReactNativeKCKeepAwake: {},
  RNAsyncStorage: {
    getKeys: async () => [],
    getValues: async () => [],
    setValues: async () => [],
    legacy_multiGet: async () => [],
    legacy_multiSet: async () => {}
  },
  RNCConfigModule: { getConfig: () => ({ config: { API_URL: 'https://api.example.org' } }) },
  RNCNetInfo: { ...EVENT_EMITTER, configure() {}, getCurrentState: async () => ({ isConnected: true }) },
  RNFusedLocation: {
    ...EVENT_EMITTER,
    requestAuthorization: async () => 'granted',
    getCurrentPosition: (options, onSuccess) => onSuccess({ coords: NATIVE_COORDINATES, timestamp: Date.now() })
  },
  RNMapsAirModule: {}
});

it('starts index.js and lists the nearest forest from API_URL', async () => {
  const forest = buildForestAt('Whinlatter', WHINLATTER_CAR_PARK);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest
    .spyOn(global, 'fetch')
    .mockImplementation(async ({ url }) => Response.json(url === 'https://api.example.org/forests' ? [forest] : []));
  mockNativeComponents();

  render(<ApplicationMock entryPoint={() => require('../index')} />);
  await flushUpdates();

  expect(await screen.findByText('Whinlatter')).toBeOnTheScreen();
});
