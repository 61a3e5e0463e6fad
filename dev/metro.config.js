const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const devRoot = path.dirname(require.resolve('./package.json'));
const config = getDefaultConfig(devRoot);

config.watchFolders = [path.dirname(devRoot)];
// In a browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
