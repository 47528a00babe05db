import { createLazyScreen } from "./createLazyScreen";

function importBreathingScreens(): Promise<typeof import("./breathingScreens")> {
  return import("./breathingScreens");
}

/** Each screen that cannot be the first one, in the order in which they are preloaded. */
export const LAZY_SCREENS = {
  Session: createLazyScreen(async () => ({
    default: (await importBreathingScreens()).SessionScreen,
  })),
  Calls: createLazyScreen(() => import("@/src/app/calls/CallsScreen")),
  Journey: createLazyScreen(() => import("@/src/app/journey/JourneyScreen")),
  Me: createLazyScreen(() => import("@/src/app/me/MeScreen")),
  WindDown: createLazyScreen(async () => ({
    default: (await importBreathingScreens()).WindDownScreen,
  })),
  Letter: createLazyScreen(() => import("@/src/app/letter/LetterScreen")),
  Letters: createLazyScreen(() => import("@/src/app/letter/LettersScreen")),
  Breathing: createLazyScreen(async () => ({
    default: (await importBreathingScreens()).BreathingScreen,
  })),
  PatternEditor: createLazyScreen(() => import("@/src/app/patternEditor/PatternEditorScreen")),
  Customize: createLazyScreen(() => import("@/src/app/customize/CustomizeScreen")),
  Paywall: createLazyScreen(() => import("@/src/app/paywall/PaywallScreen")),
  Terms: createLazyScreen(() => import("@/src/app/paywall/TermsScreen")),
  CloudSync: createLazyScreen(() => import("@/src/app/cloudSync/CloudSyncScreen")),
  LinkDevice: createLazyScreen(() => import("@/src/app/cloudSync/LinkDeviceScreen")),
  Help: createLazyScreen(() => import("@/src/app/help/HelpScreen")),
  Privacy: createLazyScreen(() => import("@/src/app/help/PrivacyScreen")),
};
