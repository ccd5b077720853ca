import { copyFileAssets, MainBundlePath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

const PACKAGED_DIRECTORY_NAME = 'tiles';

/**
 * Returns the `directory` of the bundled tiles. Android keeps them inside the APK, where they have no path, so there
 * `directory` is null and `copyTo(path)` extracts them.
 */
export function createTileSource() {
  if (Platform.OS === 'android') {
    return { directory: null, copyTo: path => copyFileAssets(PACKAGED_DIRECTORY_NAME, path) };
  }

  return { directory: `${MainBundlePath}/${PACKAGED_DIRECTORY_NAME}` };
}
