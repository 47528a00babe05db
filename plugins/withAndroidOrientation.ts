import type { ConfigPlugin } from "expo/config-plugins";

import { withKotlinSources } from "./nativeSources";

/** Locks phones to portrait at runtime, because the manifest's attribute would lock tablets too. */
const withAndroidOrientation: ConfigPlugin = (config) =>
  withKotlinSources(config, {
    fileNames: ["Orientation.kt"],
    insertions: [
      {
        tag: "purrtide-launch-orientation",
        anchor: /super\.onCreate\(null\)/,
        newSrc: "    updateRequestedOrientation(this)",
      },
      {
        // A foldable changes its display without recreating the activity.
        tag: "purrtide-changed-orientation",
        anchor: /override fun onCreate\(/,
        newSrc: `  override fun onConfigurationChanged(newConfig: android.content.res.Configuration) {
    super.onConfigurationChanged(newConfig)
    updateRequestedOrientation(this)
  }`,
      },
    ],
  });

export default withAndroidOrientation;
