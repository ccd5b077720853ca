import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

import { darkTheme, lightTheme } from 'config/theme';

import packageManifest from '../../package.json';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const USER_DATABASE_RULES = {
  include: [
    { domain: 'database', path: 'AsyncStorage' },
    { domain: 'database', path: 'AsyncStorage-wal' }
  ]
};

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission'
});

function readXml(filePath) {
  const shouldValidate = true;

  return parser.parse(readFileSync(filePath, 'utf8'), shouldValidate);
}

function readResource(relativePath) {
  return readXml(path.join(RESOURCE_DIRECTORY, relativePath));
}

function getMergedPermissions() {
  const libraryManifestPaths = Object.keys(packageManifest.dependencies)
    .map(packageName => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(manifestPath));
  const declarations = [MANIFEST_PATH, ...libraryManifestPaths].flatMap(
    manifestPath => readXml(manifestPath).manifest['uses-permission'] ?? []
  );

  const removedNames = declarations.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const keptNames = declarations.map(({ name }) => name).filter(name => !removedNames.includes(name));

  return [...new Set(keptNames)].sort();
}

describe('Android manifest', () => {
  const { application } = readXml(MANIFEST_PATH).manifest;

  it("keeps only the permissions in use after merging the npm libraries' manifests", () => {
    expect(getMergedPermissions()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.READ_CALENDAR',
      'android.permission.VIBRATE',
      'android.permission.WRITE_CALENDAR'
    ]);
  });

  it('leaves cleartext traffic to the build type', () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  });

  it('takes the Google Maps key from the build', () => {
    expect(application['meta-data']).toEqual({ name: 'com.google.android.geo.API_KEY', value: '${googleMapsApiKey}' });
  });

  it('keeps the activity when the colour scheme changes', () => {
    expect(application.activity.configChanges.split('|')).toContain('uiMode');
  });

  it('enables backup with rules for every Android version', () => {
    expect(application).toMatchObject({
      allowBackup: 'true',
      fullBackupContent: '@xml/backup_rules',
      dataExtractionRules: '@xml/data_extraction_rules'
    });
  });
});

describe('Android resources', () => {
  it('backs up only the user database on Android 11 and earlier', () => {
    expect(readResource('xml/backup_rules.xml')['full-backup-content']).toEqual(USER_DATABASE_RULES);
  });

  it('backs up and transfers only the user database on Android 12 and later', () => {
    expect(readResource('xml/data_extraction_rules.xml')['data-extraction-rules']).toEqual({
      'cloud-backup': USER_DATABASE_RULES,
      'device-transfer': USER_DATABASE_RULES
    });
  });

  it.each([
    ['values', lightTheme],
    ['values-night', darkTheme]
  ])("uses the theme's colours in %s", (directory, { colors }) => {
    const { resources } = readResource(`${directory}/colors.xml`);
    const colorByName = Object.fromEntries(resources.color.map(color => [color.name, color['#text']]));

    expect(colorByName).toMatchObject({ app_background: colors.background, app_primary: colors.primary });
  });
});
