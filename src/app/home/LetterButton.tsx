import emailIcon from "@iconify-icons/mdi/email-outline";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/Icon";
import { Touchable } from "@/src/components/Touchable";
import { useAppSelector } from "@/src/hooks/store";
import { useColors } from "@/src/hooks/useColors";
import { selectHasUnreadLetter } from "@/src/store/letters/selectors";
import { selectCatName } from "@/src/store/selectors/common";
import { RADIUS } from "@/src/ui/styles/layout";

export function LetterButton(): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const catName = useAppSelector(selectCatName);
  const isUnread = useAppSelector(selectHasUnreadLetter);

  return (
    <Touchable
      label={`${isUnread ? "New letter" : "Letter"} from ${catName}`}
      onPress={() => navigation.navigate("Letter")}
      style={[
        styles.button,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      <Icon icon={emailIcon} size={22} />
      {isUnread && (
        <View
          style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.surface }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  dot: {
    position: "absolute",
    top: -2,
    right: -2,
    width: 15,
    height: 15,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
