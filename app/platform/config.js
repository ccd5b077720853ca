import { Platform } from 'react-native';
import Config from 'react-native-config';

import appManifest from '../../app.json';

export function readConfig() {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set. Copy .env.sample to .env and rebuild the app.');
  }

  return {
    apiUrl: Config.API_URL,
    appVersion: appManifest.version,
    // Google's map view crashes without an API key, even when it draws only local tiles. MapKit needs no key.
    isMapAvailable: Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY)
  };
}
