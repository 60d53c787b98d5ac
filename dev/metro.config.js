const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const FONT_WEIGHTS = [400, 500, 600, 700];

const STATIC_FILES = {
  '/': { type: 'text/html', filePath: path.join(__dirname, 'index.html') },
  '/phone.css': { type: 'text/css', filePath: path.join(__dirname, 'phone/phone.css') },
  '/controls.css': { type: 'text/css', filePath: path.join(__dirname, 'controls/controls.css') },
  ...Object.fromEntries(
    FONT_WEIGHTS.map(weight => [
      `/roboto-${weight}.woff2`,
      {
        type: 'font/woff2',
        filePath: require.resolve(`@fontsource/roboto/files/roboto-latin-${weight}-normal.woff2`),
      },
    ]),
  ),
};

const serveStaticFiles = middleware => (request, response, next) => {
  const file = STATIC_FILES[request.url.split('?')[0]];
  if (!file) {
    return middleware(request, response, next);
  }
  response.setHeader('Content-Type', file.type);
  response.end(fs.readFileSync(file.filePath));
};

module.exports = mergeConfig(getDefaultConfig(path.join(__dirname, '..')), {
  resolver: {
    // Playwright creates and removes directories in build/ while Metro is watching.
    blockList: new RegExp(`^${path.join(__dirname, '../build').replace(/\W/g, '\\$&')}\\b`),
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    useWatchman: false,
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  server: { enhanceMiddleware: serveStaticFiles },
});
