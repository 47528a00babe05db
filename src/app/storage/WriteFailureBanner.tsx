import alertIcon from "@iconify-icons/mdi/alert-circle-outline";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Notice } from "@/src/components/Notice";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { flushStorage } from "@/src/store/persistence/thunks";
import { COLUMN_MAX_WIDTH, SMALL_GAP } from "@/src/ui/styles/layout";

/** Takes its own space below the screens, so that it covers no control. */
export function WriteFailureBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector((state) => state.storage.hasWriteFailed);
  const insets = useSafeAreaInsets();
  if (!hasWriteFailed) return null;

  return (
    <View style={[styles.banner, { marginBottom: insets.bottom }]}>
      <Notice
        tone="error"
        icon={alertIcon}
        title="Not saved yet"
        message="This device may be full. Free some space before you close Purrtide."
        action={{ label: "Retry", onPress: () => dispatch(flushStorage()) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignSelf: "center", width: "100%", maxWidth: COLUMN_MAX_WIDTH, padding: SMALL_GAP },
});
