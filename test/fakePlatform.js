import { View } from 'react-native';
import { Navigation } from 'react-native-navigation';

import { createFakeCalendar } from '../dev/platform/calendar';
import { createFakeDialogs } from '../dev/platform/dialogs';
import { createFakeFileSystem } from '../dev/platform/fileSystem';
import { createFakeFileTransfer } from '../dev/platform/fileTransfer';
import { createFakeImage } from '../dev/platform/image';
import { createFakeLocation } from '../dev/platform/location';
import { createFakeNetwork } from '../dev/platform/network';
import { createFakeStorage } from '../dev/platform/storage';
import { WHINLATTER_CAR_PARK } from './factories';
import { API_URL } from './fakeApi';
import { FAKE_MAP_COMPONENTS } from './fakeMap';
import { createFakeTileSource } from './fakeTileSource';

/** A test selects a date with `fireEvent(picker, 'change', date)`. */
function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

/** `overrides` replace whole members of the platform object. */
export function createFakePlatform({ position = WHINLATTER_CAR_PARK, permission, isConnected, overrides = {} } = {}) {
  const fileSystem = overrides.fileSystem ?? createFakeFileSystem();

  return {
    config: { apiUrl: API_URL, appVersion: '1.0.0', isMapAvailable: true },
    navigation: Navigation,
    userStorage: createFakeStorage(),
    cacheStorage: createFakeStorage(),
    network: createFakeNetwork(isConnected),
    location: createFakeLocation({ position, permission }),
    fileSystem,
    fileTransfer: createFakeFileTransfer({ fileSystem }),
    tileSource: createFakeTileSource(fileSystem),
    calendar: createFakeCalendar(),
    dialogs: createFakeDialogs(),
    sharing: { shareText: jest.fn().mockResolvedValue() },
    links: { openUrl: jest.fn().mockResolvedValue(), openSettings: jest.fn().mockResolvedValue() },
    vibration: { vibrate: jest.fn() },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    components: { Image: createFakeImage(), DatePicker: FakeDatePicker, ...FAKE_MAP_COMPONENTS },
    ...overrides
  };
}
