import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { HomeScreen } from "@/src/app/home/HomeScreen";
import { useIsWideLayout } from "@/src/hooks/useIsWideLayout";

import { BottomTabBar } from "./BottomTabBar";
import { LAZY_SCREENS } from "./lazyScreens";
import { NavigationRail } from "./NavigationRail";
import type { TabParamList } from "./routes";
import { renderTabScreen } from "./screenLayouts";
import { getTabItems } from "./tabItems";

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const isWide = useIsWideLayout();
  const TabBar = isWide ? NavigationRail : BottomTabBar;

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
      screenLayout={renderTabScreen}
      tabBar={(props) => <TabBar items={getTabItems(props)} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Calls" component={LAZY_SCREENS.Calls} />
      <Tabs.Screen name="Journey" component={LAZY_SCREENS.Journey} />
      <Tabs.Screen name="Me" component={LAZY_SCREENS.Me} />
    </Tabs.Navigator>
  );
}
