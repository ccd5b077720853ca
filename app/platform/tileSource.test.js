import { copyFileAssets } from '@dr.pogodin/react-native-fs';

import { describeOn } from '../../test/native/operatingSystems';
import { createTileSource } from './tileSource';

jest.mock('@dr.pogodin/react-native-fs', () => ({ MainBundlePath: '/Spinney.app', copyFileAssets: jest.fn() }));

describeOn('ios', 'createTileSource', () => {
  it('returns the directory in the main bundle', () => {
    expect(createTileSource().directory).toBe('/Spinney.app/tiles');
  });
});

describeOn('android', 'createTileSource', () => {
  it('has no directory', () => {
    expect(createTileSource().directory).toBeNull();
  });

  it('copies the tiles out of the assets', () => {
    createTileSource().copyTo('/documents/tiles');

    expect(copyFileAssets).toHaveBeenCalledWith('tiles', '/documents/tiles');
  });
});
