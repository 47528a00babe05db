const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro inlines this value but leaves it out of its cache key.
config.cacheVersion = `api-url:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
