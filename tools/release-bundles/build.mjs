// Bundles and compiles index.js as the native release builds do, without either SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { findViolations, formatMegabytes } from './checks.mjs';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'reports/release-bundles';

// The native projects package these directories without Metro.
const FONT_DIRECTORY = 'app/assets/fonts';
const TILE_DIRECTORY = 'app/assets/tiles';

const HERMESC_DIRECTORY_BY_HOST = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY_BY_HOST[process.platform]}/hermesc`;
// Both native projects write a source map, which moves the debug information out of the bytecode.
const HERMESC_OPTIONS = ['-O', '-w', '-emit-binary', '-output-source-map'];

function getDirectoryBytes(directory) {
  return readdirSync(directory, { recursive: true })
    .map(relativePath => statSync(path.join(directory, relativePath)))
    .filter(stats => stats.isFile())
    .reduce((totalBytes, stats) => totalBytes + stats.size, 0);
}

function readModulePaths(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

  return sources.map(source => path.relative(process.cwd(), source).replaceAll(path.sep, '/'));
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, platform, 'index.hbc');
  const assetDirectory = path.join(OUTPUT_DIRECTORY, platform, 'assets');
  const bundleOptions = [
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetDirectory}`
  ];

  mkdirSync(assetDirectory, { recursive: true });
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...bundleOptions]);
  execFileSync(HERMESC_PATH, [...HERMESC_OPTIONS, '-out', bytecodePath, bundlePath]);

  return {
    modulePaths: readModulePaths(sourceMapPath),
    bytecodeBytes: statSync(bytecodePath).size,
    imageBytes: getDirectoryBytes(assetDirectory)
  };
}

process.chdir(path.resolve(import.meta.dirname, '../..'));
rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

const fontBytes = getDirectoryBytes(FONT_DIRECTORY);
const tileBytes = getDirectoryBytes(TILE_DIRECTORY);

for (const platform of PLATFORMS) {
  const { modulePaths, bytecodeBytes, imageBytes } = buildBundle(platform);
  const assetBytes = imageBytes + fontBytes + tileBytes;

  console.log(
    `${platform}: ${modulePaths.length} modules, bytecode ${formatMegabytes(bytecodeBytes)}, ` +
      `assets ${formatMegabytes(assetBytes)} (images ${formatMegabytes(imageBytes)}, ` +
      `fonts ${formatMegabytes(fontBytes)}, tiles ${formatMegabytes(tileBytes)})`
  );

  for (const violation of findViolations({ modulePaths, bytecodeBytes, assetBytes })) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
