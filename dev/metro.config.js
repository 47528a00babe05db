const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const rootConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
config.cacheVersion = rootConfig.cacheVersion;
config.transformer.getTransformOptions = rootConfig.transformer.getTransformOptions;
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
