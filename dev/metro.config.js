const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// Metro resolves the other workspaces on demand, but reloads only edits under watchFolders.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
