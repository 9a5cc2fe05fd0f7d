const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [
    path.resolve(__dirname, '../node_modules'),
    path.resolve(__dirname, '../exercise-core'),
  ],
  // Babel inlines this variable, so a cached transform is valid for one value only.
  cacheVersion: `api-url:${process.env.MENDWAY_API_URL}`,
});
