import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Navigation } from 'react-native-navigation';

import { calendar } from './calendar';
import { readConfig } from './config';
import { DatePicker } from './datePicker';
import { fileSystem } from './fileSystem';
import { fileTransfer } from './fileTransfer';
import { Image } from './image';
import { location } from './location';
import { MapMarker, MapOverlay, MapTiles, MapView } from './mapView';
import { createNetwork } from './network';
import { cacheStorage, userStorage } from './storage';
import { dialogs, links, sharing, vibration } from './system';
import { createTileSource } from './tileSource';

/**
 * Returns everything that exists only on a phone, in the shape that startApp expects.
 */
export function createNativePlatform() {
  return {
    config: readConfig(),
    navigation: Navigation,
    userStorage,
    cacheStorage,
    network: createNetwork(),
    location,
    fileSystem,
    fileTransfer,
    tileSource: createTileSource(),
    calendar,
    dialogs,
    sharing,
    links,
    vibration,
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    components: { Image, DatePicker, MapView, MapTiles, MapOverlay, MapMarker }
  };
}
