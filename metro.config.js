const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro inlines this value but leaves it out of its cache key.
config.cacheVersion = `api-url:${process.env.EXPO_PUBLIC_API_URL}`;

// A module is evaluated on first use, so start-up skips what the first screen does not need.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
