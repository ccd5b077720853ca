import * as fs from '@dr.pogodin/react-native-fs';

import { describeOnBoth } from '../../test/native/operatingSystems';
import { fileSystem } from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn()
}));

describeOnBoth('fileSystem', () => {
  it('reports the free space of internal storage', async () => {
    fs.getFSInfo.mockResolvedValue({ totalSpace: 900, freeSpace: 70, freeSpaceEx: 500 });

    expect(await fileSystem.getFreeBytes()).toBe(70);
  });

  it('reports the size of a file', async () => {
    fs.stat.mockResolvedValue({ size: 8192 });

    expect(await fileSystem.getFileSize('/documents/map.png')).toBe(8192);
  });

  it('converts directory entries to plain records', async () => {
    fs.readDir.mockResolvedValue([
      { name: 'whinlatter', size: 64, isDirectory: () => true },
      { name: 'map.png', size: 8192, isDirectory: () => false }
    ]);

    expect(await fileSystem.listDirectory('/documents')).toEqual([
      { name: 'whinlatter', isDirectory: true, sizeBytes: 64 },
      { name: 'map.png', isDirectory: false, sizeBytes: 8192 }
    ]);
  });

  it('excludes a directory from backup on request', async () => {
    await fileSystem.makeDirectory('/documents/downloads', { isExcludedFromBackup: true });

    expect(fs.mkdir).toHaveBeenCalledWith('/documents/downloads', { NSURLIsExcludedFromBackupKey: true });
  });

  it('leaves the backup flag of an existing directory unchanged by default', async () => {
    await fileSystem.makeDirectory('/documents/downloads');

    expect(fs.mkdir).toHaveBeenCalledWith('/documents/downloads', {});
  });

  it('removes an existing path', async () => {
    fs.exists.mockResolvedValue(true);

    await fileSystem.remove('/documents/map.png');

    expect(fs.unlink).toHaveBeenCalledWith('/documents/map.png');
  });

  it('ignores the removal of a missing path', async () => {
    fs.exists.mockResolvedValue(false);

    await fileSystem.remove('/documents/map.png');

    expect(fs.unlink).not.toHaveBeenCalled();
  });

  it('hashes a file with SHA-256', async () => {
    await fileSystem.hashFile('/documents/map.png');

    expect(fs.hash).toHaveBeenCalledWith('/documents/map.png', 'sha256');
  });
});
