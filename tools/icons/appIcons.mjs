import sharp from 'sharp';

import { writeProjectFile } from '../output.mjs';
import { createLogoSvg, ICON_BACKGROUND_COLOR, PALETTES } from './logo.mjs';

const IOS_CATALOG_DIRECTORY = 'ios/Spinney/Images.xcassets';
const IOS_ICON = { sizePx: 1024, logoFraction: 0.8 };
const IOS_LAUNCH_LOGO = { sizePx: 160 * 3, logoFraction: 1 };

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_SIZE_DP = 48;
// A launcher's mask keeps at least the central 66 dp of an adaptive icon.
const ADAPTIVE_ICON_SIZE_DP = 108;
const ADAPTIVE_LOGO_SIZE_DP = 56;
// Android 12's splash screen draws its icon at 288 dp.
const ANDROID_LAUNCH_LOGO = { sizePx: 288 * ANDROID_SCALE_BY_DENSITY.xxhdpi, logoFraction: 160 / 288 };

function renderLogo(options, palette) {
  return sharp(Buffer.from(createLogoSvg({ ...options, palette })));
}

// App Store Connect rejects a default icon that has an alpha channel.
function renderOpaqueIcon(sizePx) {
  return renderLogo({ ...IOS_ICON, sizePx }, PALETTES.onDark).flatten({ background: ICON_BACKGROUND_COLOR });
}

async function writeImages(directory, imageByPath) {
  for (const [relativePath, image] of Object.entries(imageByPath)) {
    await writeProjectFile(`${directory}/${relativePath}`, await image.png().toBuffer());
  }
}

export async function writeIosImages() {
  await writeImages(IOS_CATALOG_DIRECTORY, {
    'AppIcon.appiconset/AppIcon.png': renderOpaqueIcon(IOS_ICON.sizePx),
    'AppIcon.appiconset/AppIcon-dark.png': renderLogo(IOS_ICON, PALETTES.onDark),
    'LaunchLogo.imageset/LaunchLogo@3x.png': renderLogo(IOS_LAUNCH_LOGO, PALETTES.onLight),
    'LaunchLogo.imageset/LaunchLogo-dark@3x.png': renderLogo(IOS_LAUNCH_LOGO, PALETTES.onDark)
  });
}

export async function writeAndroidImages() {
  await writeImages(ANDROID_RESOURCE_DIRECTORY, {
    'drawable-xxhdpi/launch_logo.png': renderLogo(ANDROID_LAUNCH_LOGO, PALETTES.onLight),
    'drawable-night-xxhdpi/launch_logo.png': renderLogo(ANDROID_LAUNCH_LOGO, PALETTES.onDark)
  });

  for (const [density, scale] of Object.entries(ANDROID_SCALE_BY_DENSITY)) {
    const foreground = {
      sizePx: ADAPTIVE_ICON_SIZE_DP * scale,
      logoFraction: ADAPTIVE_LOGO_SIZE_DP / ADAPTIVE_ICON_SIZE_DP
    };

    await writeImages(`${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`, {
      'ic_launcher.png': renderOpaqueIcon(LEGACY_ICON_SIZE_DP * scale),
      'ic_launcher_foreground.png': renderLogo(foreground, PALETTES.onDark)
    });
  }
}
