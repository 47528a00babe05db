import pencilIcon from "@iconify-icons/mdi/pencil-outline";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CatAvatar } from "@/src/components/CatAvatar";
import { IconButton } from "@/src/components/IconButton";
import { Text } from "@/src/components/Text";
import { useAppSelector } from "@/src/hooks/store";
import { useHasLargeText } from "@/src/hooks/useHasLargeText";
import { selectCatName, selectFormatters, selectNow } from "@/src/store/selectors/common";
import type { RootState } from "@/src/store/types";
import { GAP } from "@/src/ui/styles/layout";

import { RenameDialog } from "./RenameDialog";

/** A longer name does not fit on one line of a phone in the title style. */
const MAX_TITLE_NAME_LENGTH = 10;

/** "January" in the current year, and otherwise "January 2026". */
function selectAdoptionMonth(state: RootState): string {
  const now = new Date(selectNow(state));
  const createdAt = new Date(state.cat?.createdAt ?? now);
  const month = selectFormatters(state).formatMonth(createdAt);
  const year = createdAt.getFullYear();
  return year === now.getFullYear() ? month : `${month} ${year}`;
}

export function CatProfile(): ReactNode {
  const name = useAppSelector(selectCatName);
  const adoptionMonth = useAppSelector(selectAdoptionMonth);
  const hasLargeText = useHasLargeText();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <View style={styles.profile}>
      {!hasLargeText && <CatAvatar />}
      <View style={styles.texts}>
        <Text role="heading" variant={name.length > MAX_TITLE_NAME_LENGTH ? "heading" : "title"}>
          {name}
        </Text>
        <Text variant="small" color="onSurfaceVariant">
          With you since {adoptionMonth}
        </Text>
      </View>
      <IconButton
        label={`Rename ${name}`}
        icon={pencilIcon}
        background="surfaceVariant"
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && <RenameDialog currentName={name} onClose={() => setIsRenaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: "row", alignItems: "center", gap: GAP },
  texts: { flex: 1, marginLeft: 2 },
});
