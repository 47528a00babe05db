import type { ConfigPlugin } from "expo/config-plugins";

import { withKotlinSources } from "./nativeSources";

/** Passes each of MainActivity's intents through android/LaunchIntent.kt. */
const withAndroidLaunchIntent: ConfigPlugin = (config) =>
  withKotlinSources(config, {
    fileNames: ["LaunchIntent.kt"],
    insertions: [
      {
        tag: "purrtide-launch-intent",
        anchor: /super\.onCreate\(null\)/,
        newSrc: "    resolveLaunchLink(intent, isRestored = savedInstanceState != null)",
      },
      {
        tag: "purrtide-new-intent",
        anchor: /override fun onCreate\(/,
        newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    resolveLaunchLink(intent, isRestored = false)
    super.onNewIntent(intent)
  }`,
      },
    ],
  });

export default withAndroidLaunchIntent;
