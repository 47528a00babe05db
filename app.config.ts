// Lets this file import the TypeScript plugins and constants below.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { LIBRARY_PLUGINS } from "./plugins/libraryPlugins";
import { ANDROID_PERMISSIONS, BLOCKED_ANDROID_PERMISSIONS } from "./plugins/permissions";
import { LINK_SCHEME } from "./src/constants/links";
import { LIGHT_COLORS } from "./src/ui/styles/colors";

const APPLICATION_ID = "app.purrtide";

export default {
  name: "Purrtide",
  slug: "purrtide",
  description: "A cat who calls you to take three gentle breaths.",
  version,
  scheme: LINK_SCHEME,
  icon: "./assets/images/icons/icon.png",
  userInterfaceStyle: "automatic",
  primaryColor: LIGHT_COLORS.primary,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    appStoreUrl: process.env.APP_STORE_URL,
    buildNumber: "1",
    supportsTablet: true,
    requireFullScreen: false,
    // For iPhones. Expo lists all four orientations for iPads under a key of their own.
    infoPlist: { UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"] },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          // The Focus log in the app's own defaults, and the widget's data in the App Group's.
          NSPrivacyAccessedAPITypeReasons: ["CA92.1", "1C8F.1"],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    playStoreUrl: process.env.PLAY_STORE_URL,
    versionCode: 1,
    // Automatic backup would upload the history, which stays on the device unless sync is on.
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: "./assets/images/icons/adaptive-background.png",
      foregroundImage: "./assets/images/icons/adaptive-foreground.png",
      monochromeImage: "./assets/images/icons/adaptive-monochrome.png",
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  web: { output: "single", favicon: "./assets/images/icons/favicon.png" },
  plugins: [
    ...LIBRARY_PLUGINS,
    "./plugins/withAndroidAppLoader.ts",
    "./plugins/withAndroidLaunchIntent.ts",
    "./plugins/withAndroidOrientation.ts",
    "./plugins/withAndroidShortcuts.ts",
    "./plugins/withAppIntents.ts",
    "./plugins/withAsyncStorageSize.ts",
    "./plugins/withCallResources.ts",
    "./plugins/withIosBackgroundLaunch.ts",
    "./plugins/withIosWeakFrameworks.ts",
  ],
} satisfies ExpoConfig;
