import { createLazyScreen } from "./createLazyScreen";

/** Each screen that cannot be the first one, in the order in which they are preloaded. */
export const LAZY_SCREENS = {
  Session: createLazyScreen(() => import("@/src/app/session/SessionScreen")),
  Calls: createLazyScreen(() => import("@/src/app/calls/CallsScreen")),
  Journey: createLazyScreen(() => import("@/src/app/journey/JourneyScreen")),
  Me: createLazyScreen(() => import("@/src/app/me/MeScreen")),
  WindDown: createLazyScreen(() => import("@/src/app/windDown/WindDownScreen")),
  Letter: createLazyScreen(() => import("@/src/app/letter/LetterScreen")),
  Letters: createLazyScreen(() => import("@/src/app/letter/LettersScreen")),
  Breathing: createLazyScreen(() => import("@/src/app/breathing/BreathingScreen")),
  PatternEditor: createLazyScreen(() => import("@/src/app/patternEditor/PatternEditorScreen")),
  Customize: createLazyScreen(() => import("@/src/app/customize/CustomizeScreen")),
  Paywall: createLazyScreen(() => import("@/src/app/paywall/PaywallScreen")),
  Terms: createLazyScreen(() => import("@/src/app/paywall/TermsScreen")),
  CloudSync: createLazyScreen(() => import("@/src/app/cloudSync/CloudSyncScreen")),
  LinkDevice: createLazyScreen(() => import("@/src/app/cloudSync/LinkDeviceScreen")),
  Help: createLazyScreen(() => import("@/src/app/help/HelpScreen")),
  Privacy: createLazyScreen(() => import("@/src/app/help/PrivacyScreen")),
};
