const path = require("node:path");

const { getConfig } = require("expo/config");

const { exp } = getConfig(path.resolve(__dirname, ".."), { skipPlugins: true });
const { name, slug, scheme, version, userInterfaceStyle } = exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  // Expo CLI opens the installed development build by these ids.
  ios: { bundleIdentifier: exp.ios.bundleIdentifier },
  android: { package: exp.android.package },
  web: { output: "single" },
};
