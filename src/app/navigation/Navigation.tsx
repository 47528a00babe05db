import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { type ReactNode, useMemo, useState } from "react";
import { useTheme } from "react-native-paper";

import { SessionEffects } from "@/src/app/session/SessionEffects";
import type { AppTheme } from "@/src/ui/styles/themes";

import { RootNavigator } from "./RootNavigator";
import type { RootStackParamList } from "./routes";
import { useLinkNavigation } from "./useLinkNavigation";

const DOCUMENT_TITLE = { formatter: () => "Purrtide" };

function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
}

export function Navigation(): ReactNode {
  const appTheme = useTheme<AppTheme>();
  const theme = useMemo(() => createNavigationTheme(appTheme), [appTheme]);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useLinkNavigation(isReady ? navigationRef : null);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
      <SessionEffects navigation={isReady ? navigationRef : null} />
    </NavigationContainer>
  );
}
