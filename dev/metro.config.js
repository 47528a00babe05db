const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.cacheVersion = require("../metro.config").cacheVersion;
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
