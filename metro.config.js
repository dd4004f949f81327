const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Watching build output slows Metro down and can exhaust the system's file watchers.
const outputDirectoryPatterns = ['server/target', 'output'].map(
  (directory) => new RegExp(`^${RegExp.escape(path.join(__dirname, directory, path.sep))}`),
);
config.resolver.blockList = [config.resolver.blockList, outputDirectoryPatterns].flat();
config.resolver.assetExts.push('onnx');

module.exports = config;
