module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    production: {
      // Rewrites Paper imports to single modules, so that unused components are not bundled.
      plugins: ["react-native-paper/babel"],
    },
  },
};
