import type { ConfigPlugin } from "expo/config-plugins";

import { withSwiftSources } from "./nativeSources";

/** Adds the intents to the app target, because Xcode extracts no intent metadata from a pod. */
const withAppIntents: ConfigPlugin = (config) =>
  withSwiftSources(config, {
    fileNames: ["FocusFilterIntent.swift", "SessionIntents.swift"],
    insertions: [
      {
        tag: "purrtide-focus-filter",
        anchor: /let delegate = ReactNativeDelegate\(\)/,
        newSrc: "    registerFocusFilter()",
      },
    ],
  });

export default withAppIntents;
