import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { getRoomTextColor } from "@/src/components/artwork/roomImages";
import { Text } from "@/src/components/Text";
import { useAppSelector } from "@/src/hooks/store";
import { getGreeting } from "@/src/lib/greeting";
import { selectCatName, selectNow } from "@/src/store/selectors/common";

interface GreetingProps {
  isNight: boolean;
  isLarge?: boolean;
}

export function Greeting({ isNight, isLarge = false }: GreetingProps): ReactNode {
  const { title, message } = useAppSelector(
    (state) => getGreeting(selectNow(state), selectCatName(state)),
    shallowEqual,
  );
  const colorStyle = { color: getRoomTextColor(isNight) };

  return (
    <View style={styles.greeting}>
      <Text
        role="heading"
        variant="title"
        style={[colorStyle, isLarge ? styles.largeTitle : styles.title]}
      >
        {title}
      </Text>
      <Text variant={isLarge ? "body" : "small"} style={colorStyle}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { flexShrink: 1 },
  title: { fontSize: 26, lineHeight: 32 },
  largeTitle: { fontSize: 36, lineHeight: 44 },
});
