require('tsx/cjs');
const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { handlePdfRequest } = require('./server/pdf-endpoint');

const appRoot = join(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [appRoot];
config.server.enhanceMiddleware = metroMiddleware => (request, response, next) =>
    handlePdfRequest(request, response, () => metroMiddleware(request, response, next));

module.exports = withNativeWind(config, {
    input: join(appRoot, 'app/global.css'),
    configPath: join(appRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
