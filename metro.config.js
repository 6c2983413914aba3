const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const apiUrl = process.env.VANWARD_API_URL ?? '';
const defaultConfig = getDefaultConfig(__dirname);

/** Matches everything under a top-level directory of the project. */
const matchDirectory = name => {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w]/g, '\\$&')}`);
};

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the address, so a new one must invalidate the cache.
  cacheVersion: `api=${apiUrl}`,
  resolver: { blockList: [matchDirectory('server')] },
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev && !apiUrl.startsWith('https://')) {
        throw new Error(
          `A release bundle needs an https:// address in VANWARD_API_URL, not "${apiUrl}"`,
        );
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
});
