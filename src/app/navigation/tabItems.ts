import bellIcon from "@iconify-icons/mdi/bell";
import homeIcon from "@iconify-icons/mdi/home-variant";
import pawIcon from "@iconify-icons/mdi/paw";
import wavesIcon from "@iconify-icons/mdi/waves";
import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";

import type { IconSource } from "@/src/components/Icon";

import type { TabParamList } from "./routes";

export interface TabItem {
  name: string;
  icon: IconSource;
  isSelected: boolean;
  onPress: () => void;
}

const TAB_ICONS: Record<keyof TabParamList, IconSource> = {
  Home: homeIcon,
  Calls: bellIcon,
  Journey: wavesIcon,
  Me: pawIcon,
};

export function getTabItems({ state, navigation }: BottomTabBarProps): TabItem[] {
  return state.routes.map(({ name }, index) => ({
    name,
    icon: TAB_ICONS[name as keyof TabParamList],
    isSelected: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
}
