import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabParamList = {
  Home: undefined;
  Calls: undefined;
  Journey: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** The active session and what follows it: Feeling, or Wind down's "Good night". */
  Session: undefined;
  WindDown: undefined;
  /** Without `weekStart`, the latest letter. */
  Letter: { weekStart: string } | undefined;
  Letters: undefined;
  Breathing: undefined;
  /** Without `patternId`, a new pattern. */
  PatternEditor: { patternId: string } | undefined;
  Customize: undefined;
  Paywall: undefined;
  Terms: undefined;
  CloudSync: undefined;
  LinkDevice: undefined;
  Help: undefined;
  Privacy: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
