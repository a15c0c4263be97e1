const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs in the browser as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
