const { readFileSync } = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');

const appConfig = require('../../metro.config');

function resolveRequest(context, moduleName, platform) {
  const rendererModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;

  return context.resolveRequest({ ...context, preferNativePlatform: false }, rendererModuleName, platform);
}

function enhanceMiddleware(metroMiddleware) {
  return function handleRequest(request, response, next) {
    if (new URL(request.url, 'http://localhost').pathname !== '/') {
      return metroMiddleware(request, response, next);
    }

    const html = readFileSync(path.join(__dirname, 'index.html'), 'utf8');

    return response.setHeader('Content-Type', 'text/html').end(html.replace('API_URL', process.env.API_URL));
  };
}

module.exports = mergeConfig(appConfig, {
  resolver: { platforms: ['web'], resolverMainFields: ['browser', 'module', 'main'], resolveRequest },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: { enhanceMiddleware }
});
