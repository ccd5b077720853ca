const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeStringRegexp = require('escape-string-regexp');

const UNBUNDLED_DIRECTORIES = ['server', 'reports'];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: UNBUNDLED_DIRECTORIES.map(
      directory => new RegExp(`^${escapeStringRegexp(path.join(__dirname, directory, path.sep))}`)
    )
  }
});
