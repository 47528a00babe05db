import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { useState } from "react";
import { Provider } from "react-redux";

import { startSession } from "@/src/store/session/startSession";
import { createTestStore, flushPromises, type TestStoreOptions } from "@/test/createTestStore";
import { createFakeLinks } from "@/test/fakes/fakeLinks";

import type { RootStackParamList, TabParamList } from "../routes";
import { useLinkNavigation } from "../useLinkNavigation";

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();
const navigation = createNavigationContainerRef<RootStackParamList>();

function EmptyScreen() {
  return null;
}

function Tabs() {
  return (
    <Tab.Navigator tabBar={EmptyScreen} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={EmptyScreen} />
      <Tab.Screen name="Me" component={EmptyScreen} />
    </Tab.Navigator>
  );
}

function TestNavigation() {
  const [isReady, setIsReady] = useState(false);
  useLinkNavigation(isReady ? navigation : null);
  return (
    <NavigationContainer ref={navigation} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Help" component={EmptyScreen} />
        <Stack.Screen name="Privacy" component={EmptyScreen} />
        <Stack.Screen name="Session" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

async function renderNavigation(options: TestStoreOptions = {}) {
  const { store, services } = await createTestStore(options);
  render(
    <Provider store={store}>
      <TestNavigation />
    </Provider>,
  );
  await act(flushPromises);
  const openLink = (url: string) => act(async () => services.links.openLink(url));
  return { store, openLink };
}

describe("useLinkNavigation", () => {
  it("opens Home for an unknown link", async () => {
    const { openLink } = await renderNavigation();
    act(() => navigation.navigate("Tabs", { screen: "Me" }));
    act(() => navigation.navigate("Help"));

    await openLink("purrtide://unknown");

    expect(navigation.getCurrentRoute()?.name).toBe("Home");
  });

  it("stays on a running session for an unknown link", async () => {
    const { store, openLink } = await renderNavigation();
    await act(async () => store.dispatch(startSession({ kind: "threeBreaths", source: "home" })));
    act(() => navigation.navigate("Session"));

    await openLink("purrtide://unknown");

    expect(navigation.getCurrentRoute()?.name).toBe("Session");
  });

  it("opens the privacy statement on a cold start before onboarding", async () => {
    const links = createFakeLinks("purrtide://privacy");

    await renderNavigation({ state: {}, services: { links } });

    expect(navigation.getCurrentRoute()?.name).toBe("Privacy");
  });
});
