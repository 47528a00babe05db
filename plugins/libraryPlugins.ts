import type { ExpoConfig } from "expo/config";

import { WIDGET_NAME } from "../src/constants/links";
import { MINUTE_MS } from "../src/constants/time";
import { DARK_COLORS, LIGHT_COLORS } from "../src/ui/styles/colors";

const WIDGET_LABEL = "Three breaths";
const WIDGET_DESCRIPTION = "Start three breaths with your cat, and see when the next call comes.";
const FONTS_DIRECTORY = "./node_modules/@expo-google-fonts";

export const LIBRARY_PLUGINS: NonNullable<ExpoConfig["plugins"]> = [
  [
    "expo-splash-screen",
    {
      image: "./assets/images/icons/splash.png",
      imageWidth: 280,
      backgroundColor: LIGHT_COLORS.background,
      dark: { image: "./assets/images/icons/splash.png", backgroundColor: DARK_COLORS.background },
    },
  ],
  [
    "expo-build-properties",
    {
      android: {
        // Health Connect's minimum.
        minSdkVersion: 26,
        // Notifee ships its core library in this directory. The path is relative to android/app.
        extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"],
        enableMinifyInReleaseBuilds: true,
        enableShrinkResourcesInReleaseBuilds: true,
      },
      // An app built with Xcode 27 crashes at launch unless it uses the scene life cycle.
      ios: { enableSceneSupport: true },
    },
  ],
  [
    "expo-audio",
    { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
  ],
  "expo-background-task",
  ["expo-secure-store", { faceIDPermission: false }],
  [
    "@kingstinct/react-native-healthkit",
    {
      background: false,
      // App Store validation requires this key although the app requests no read access.
      NSHealthShareUsageDescription: "Purrtide never reads your health data.",
      NSHealthUpdateUsageDescription: "Purrtide saves your breathing time as mindful minutes.",
    },
  ],
  "react-native-health-connect",
  [
    "expo-widgets",
    {
      bundleIdentifier: "app.purrtide.widgets",
      groupIdentifier: "group.app.purrtide",
      widgets: [
        {
          name: WIDGET_NAME,
          displayName: WIDGET_LABEL,
          description: WIDGET_DESCRIPTION,
          ios: {
            contentMarginsDisabled: true,
            supportedFamilies: [
              "systemSmall",
              "systemMedium",
              "accessoryCircular",
              "accessoryRectangular",
            ],
          },
        },
      ],
    },
  ],
  [
    "react-native-android-widget",
    {
      fonts: [
        `${FONTS_DIRECTORY}/fraunces/600SemiBold/Fraunces_600SemiBold.ttf`,
        `${FONTS_DIRECTORY}/nunito/500Medium/Nunito_500Medium.ttf`,
        `${FONTS_DIRECTORY}/nunito/700Bold/Nunito_700Bold.ttf`,
      ],
      widgets: [
        {
          name: WIDGET_NAME,
          label: WIDGET_LABEL,
          description: WIDGET_DESCRIPTION,
          previewImage: "./assets/images/widgets/android-preview.png",
          minWidth: "110dp",
          minHeight: "110dp",
          targetCellWidth: 4,
          targetCellHeight: 2,
          resizeMode: "horizontal|vertical",
          // Android's minimum period.
          updatePeriodMillis: 30 * MINUTE_MS,
        },
      ],
    },
  ],
];
