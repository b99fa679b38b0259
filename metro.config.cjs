const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, and Metro's cache key ignores the environment.
  cacheVersion: `API_URL=${process.env.API_URL ?? ''}`,
});
