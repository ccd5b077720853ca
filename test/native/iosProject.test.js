import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';

import appManifest from '../../app.json';

const { objects } = xcode.project('ios/Spinney.xcodeproj/project.pbxproj').parseSync().hash.project;
const infoPlist = readPlist('Info.plist');
const fontFileNames = readdirSync('app/assets/fonts').filter(fileName => fileName.endsWith('.ttf'));

function readPlist(fileName) {
  return plist.parse(readFileSync(`ios/Spinney/${fileName}`, 'utf8'));
}

// The parser stores each object's comment as a sibling string.
function getObjects(sectionName) {
  return Object.values(objects[sectionName]).filter(value => typeof value === 'object');
}

function getBuildPhasePaths(sectionName) {
  const [buildPhase] = getObjects(sectionName);

  return buildPhase.files.map(({ value: buildFileId }) => {
    const fileReference = objects.PBXFileReference[objects.PBXBuildFile[buildFileId].fileRef];

    return path.posix.join('ios', fileReference.path.replaceAll('"', ''));
  });
}

function getBuildSettingValues(settingName) {
  return getObjects('XCBuildConfiguration').flatMap(({ buildSettings }) => buildSettings[settingName] ?? []);
}

describe('Xcode project', () => {
  it('compiles the app and scene delegates', () => {
    expect(getBuildPhasePaths('PBXSourcesBuildPhase')).toEqual([
      'ios/Spinney/AppDelegate.swift',
      'ios/Spinney/SceneDelegate.swift'
    ]);
  });

  it.each([
    'app/assets/tiles',
    'ios/Spinney/PrivacyInfo.xcprivacy',
    ...fontFileNames.map(fileName => `app/assets/fonts/${fileName}`)
  ])('packages %s', resourcePath => {
    expect(getBuildPhasePaths('PBXResourcesBuildPhase')).toContain(resourcePath);
  });

  it('refers only to resources that exist', () => {
    const missingPaths = getBuildPhasePaths('PBXResourcesBuildPhase').filter(resourcePath => !existsSync(resourcePath));

    expect(missingPaths).toEqual([]);
  });

  it('uses one bundle identifier in Debug and Release', () => {
    expect(getBuildSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['uk.spinney.app', 'uk.spinney.app']);
  });

  it('has the version in app.json', () => {
    expect(getBuildSettingValues('MARKETING_VERSION')).toEqual([appManifest.version, appManifest.version]);
  });
});

describe('Podfile', () => {
  it('builds React Native from source, as react-native-navigation does', () => {
    expect(readFileSync('ios/Podfile', 'utf8')).toContain("ENV['RCT_USE_PREBUILT_RNCORE'] ||= '0'");
  });
});

describe('Info.plist', () => {
  it('registers every font', () => {
    expect(infoPlist.UIAppFonts).toEqual(fontFileNames);
  });

  it('explains the calendar and foreground location permissions and no others', () => {
    const explainedKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription') && infoPlist[key]);

    expect(explainedKeys).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSLocationWhenInUseUsageDescription'
    ]);
  });

  it('has no App Transport Security exception', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  it("includes AsyncStorage's default store in backups", () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('lets react-native-navigation control the status bar', () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });
});

describe('privacy manifest', () => {
  it('declares why the app reads the free disk space', () => {
    expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['85F4.1', 'E174.1']
    });
  });
});
