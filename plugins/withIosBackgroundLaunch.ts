import type { ConfigPlugin } from "expo/config-plugins";

import { withSwiftSources } from "./nativeSources";

/** Calls ios/BackgroundLaunch.swift at the end of the app's launch. */
const withIosBackgroundLaunch: ConfigPlugin = (config) =>
  withSwiftSources(config, {
    fileNames: ["BackgroundLaunch.swift"],
    insertions: [
      {
        tag: "purrtide-background-launch",
        anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
        newSrc: "    startJavaScriptUnlessSceneConnects(factory: factory)",
      },
    ],
  });

export default withIosBackgroundLaunch;
