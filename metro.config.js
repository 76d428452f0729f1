const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

// Tests and Vite create short-lived directories in these. Without Watchman, Metro crashes if one is removed while it
// starts to watch it.
const UNWATCHED_DIRECTORIES = [
  'benchmarks',
  'coverage',
  'dist',
  'e2e',
  'node_modules/.vite',
  'node_modules/.vite-temp',
  'screenshots',
  'server',
];

function createDirectoryPattern(directory) {
  const segments = path.join(__dirname, directory).split(path.sep);
  const escapedSegments = segments.map((segment) => segment.replace(/\W/g, '\\$&'));

  return new RegExp(`^${escapedSegments.join('[/\\\\]')}([/\\\\]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(createDirectoryPattern) },
});
