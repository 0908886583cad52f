const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('es-toolkit/string');

const EXCLUDED_DIRECTORIES = ['server', 'build', 'dev/dist'];

const defaultConfig = getDefaultConfig(__dirname);

// The patterns are anchored, because packages have directories with the same names.
const excludedPatterns = EXCLUDED_DIRECTORIES.map(
  directory => new RegExp(`^${escapeRegExp(path.join(__dirname, directory))}([/\\\\]|$)`),
);

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: [defaultConfig.resolver.blockList, excludedPatterns].flat() },
});
