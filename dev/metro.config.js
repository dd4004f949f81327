const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = require('../metro.config.js').resolver.blockList;
// SQLite, ONNX Runtime and PDFium run as WebAssembly in a browser.
config.resolver.assetExts.push('onnx', 'wasm');
// The camera stand-in draws its pages from the sample library.
config.resolver.assetExts.push('txt');

module.exports = config;
