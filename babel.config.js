module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    production: {
      // Rewrites Paper imports to single modules, so that unused components are not bundled.
      plugins: ["react-native-paper/babel"],
    },
    test: {
      // Jest runs CommonJS, where `import()` is unavailable.
      plugins: ["@babel/plugin-transform-dynamic-import"],
    },
  },
};
