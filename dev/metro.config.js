// dev/ is an Expo project of its own, and the app that it bundles is in the parent directory.
const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];

module.exports = config;
