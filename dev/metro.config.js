const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source is outside this workspace; without this, edits to it are not reloaded.
config.watchFolders = [path.dirname(__dirname)];
// Playwright writes here, and each write would trigger a refresh.
config.resolver.blockList.push(/[\\/](screenshots|test-results)[\\/].*/);

module.exports = config;
