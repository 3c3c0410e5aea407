const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// Other tools create and delete directories here, and Metro's watcher exits
// when one vanishes before it is watched.
const generatedDirectories = /[/\\](\.dev|test-results)([/\\]|$)/;

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [defaultConfig.resolver.blockList, generatedDirectories],
  },
});
