const { readFileSync } = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const express = require('express');

const appConfig = require('../../metro.config');

function resolveRequest(context, moduleName, platform) {
  const rendererModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;

  return context.resolveRequest({ ...context, preferNativePlatform: false }, rendererModuleName, platform);
}

function sendPage(request, response) {
  const html = readFileSync(path.join(__dirname, 'index.html'), 'utf8');

  response.send(html.replace('API_URL', process.env.API_URL));
}

function enhanceMiddleware(metroMiddleware) {
  return express()
    .get('/', sendPage)
    .use('/tiles', express.static(path.join(appConfig.projectRoot, 'app/assets/tiles')))
    .use('/leaflet', express.static(path.dirname(require.resolve('leaflet'))))
    .use(metroMiddleware);
}

module.exports = mergeConfig(appConfig, {
  resolver: { platforms: ['web'], resolverMainFields: ['browser', 'module', 'main'], resolveRequest },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: { enhanceMiddleware }
});
