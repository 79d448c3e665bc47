const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is outside this workspace; without this, edits to it are not reloaded.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
