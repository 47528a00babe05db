import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { OnboardingScreen } from "@/src/app/onboarding/OnboardingScreen";
import { useAppSelector } from "@/src/hooks/store";
import { selectIsOnboarded } from "@/src/store/selectors/common";
import { WIND_DOWN_COLORS } from "@/src/ui/styles/colors";

import { LAZY_SCREENS } from "./lazyScreens";
import type { RootStackParamList } from "./routes";
import { renderStackScreen } from "./screenLayouts";
import { TabNavigator } from "./TabNavigator";
import { useScreenPreloading } from "./useScreenPreloading";

const Stack = createNativeStackNavigator<RootStackParamList>();

const DARK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: "fade",
  gestureEnabled: false,
  contentStyle: { backgroundColor: WIND_DOWN_COLORS.background },
};

export function RootNavigator(): ReactNode {
  const isOnboarded = useAppSelector(selectIsOnboarded);
  useScreenPreloading();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderStackScreen}>
      {isOnboarded ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: "fade" }} />
          <Stack.Group screenOptions={DARK_SCREEN_OPTIONS}>
            <Stack.Screen name="Session" component={LAZY_SCREENS.Session} />
            <Stack.Screen name="WindDown" component={LAZY_SCREENS.WindDown} />
          </Stack.Group>
          <Stack.Screen name="Letter" component={LAZY_SCREENS.Letter} />
          <Stack.Screen name="Letters" component={LAZY_SCREENS.Letters} />
          <Stack.Screen name="Breathing" component={LAZY_SCREENS.Breathing} />
          <Stack.Screen name="PatternEditor" component={LAZY_SCREENS.PatternEditor} />
          <Stack.Screen name="Customize" component={LAZY_SCREENS.Customize} />
          <Stack.Screen
            name="Paywall"
            component={LAZY_SCREENS.Paywall}
            options={{ animation: "slide_from_bottom" }}
          />
          <Stack.Screen name="Terms" component={LAZY_SCREENS.Terms} />
          <Stack.Screen name="CloudSync" component={LAZY_SCREENS.CloudSync} />
          <Stack.Screen name="Help" component={LAZY_SCREENS.Help} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Group navigationKey={isOnboarded ? "onboarded" : "onboarding"}>
        <Stack.Screen name="LinkDevice" component={LAZY_SCREENS.LinkDevice} />
        <Stack.Screen name="Privacy" component={LAZY_SCREENS.Privacy} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
