const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Returns a pattern for every file under `directoryName` in the project's root. */
function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The app imports nothing from these directories, so Metro need not crawl or watch them.
  resolver: { blockList: ['server', 'build'].map(createDirectoryPattern) },
});
