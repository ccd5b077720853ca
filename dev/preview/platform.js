import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';

import { BYTES_PER_MB } from 'config/constants';

import { version } from '../../app.json';
import { createFakeCalendar } from '../platform/calendar';
import { createFakeDialogs } from '../platform/dialogs';
import { createFakeFileSystem } from '../platform/fileSystem';
import { createUriResolver, loadPersistentFiles } from '../platform/fileSystemBrowser';
import { createFakeFileTransfer } from '../platform/fileTransfer';
import { createFakeImage } from '../platform/image';
import { createFakeMapComponents } from '../platform/mapView';
import { createFakeNetwork } from '../platform/network';
import { PreviewDatePicker } from './datePicker';
import { createPreviewLocation } from './location';
import { createPreviewNavigation } from './navigation';

const DEFAULT_FREE_MB = 8000;

function createBrowserNetwork() {
  const network = createFakeNetwork(navigator.onLine);
  window.addEventListener('online', () => network.setIsConnected(true));
  window.addEventListener('offline', () => network.setIsConnected(false));

  return network;
}

/** Each option is a query parameter of the preview. docs/testing.md lists their values. */
export async function createPreviewPlatform({ apiUrl, location = null, freeMb = DEFAULT_FREE_MB, map }) {
  const dialogs = createFakeDialogs();
  const fileSystem = createFakeFileSystem({ files: await loadPersistentFiles(), freeBytes: freeMb * BYTES_PER_MB });
  const resolveUri = createUriResolver(fileSystem);

  return {
    config: { apiUrl, appVersion: version, isMapAvailable: map !== 'unavailable' },
    navigation: createPreviewNavigation(),
    userStorage: createAsyncStorage('user'),
    cacheStorage: createAsyncStorage('cache'),
    network: createBrowserNetwork(),
    location: await createPreviewLocation(location),
    fileSystem,
    fileTransfer: createFakeFileTransfer({ fileSystem }),
    tileSource: { directory: '/tiles' },
    calendar: createFakeCalendar(),
    dialogs,
    sharing: { shareText: async ({ message }) => dialogs.showAlert('A phone opens its share sheet', message) },
    links: {
      openUrl: async url => dialogs.showAlert('A phone opens this outside the app', url),
      openSettings: async () => dialogs.showAlert('A phone opens its settings')
    },
    vibration: { vibrate: noop },
    keepAwake: { activate: noop, deactivate: noop },
    components: {
      Image: createFakeImage(resolveUri),
      DatePicker: PreviewDatePicker,
      ...createFakeMapComponents(resolveUri)
    }
  };
}
