import cellphoneLockIcon from "@iconify-icons/mdi/cellphone-lock";
import cloudUploadOutlineIcon from "@iconify-icons/mdi/cloud-upload-outline";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ListCard } from "@/src/components/Card";
import { ListRow } from "@/src/components/ListRow";

import { SyncIllustration } from "./SyncIllustration";

/** States what sync copies, for a user who has not turned it on. */
export function SyncScopeCard(): ReactNode {
  return (
    <ListCard>
      <View style={styles.illustration}>
        <SyncIllustration />
      </View>
      <ListRow
        icon={cloudUploadOutlineIcon}
        title="Copied to Purrtide's server"
        description="Your cat's name and look, your sessions and how they felt, your patterns and your letters."
      />
      <ListRow
        icon={cellphoneLockIcon}
        title="Stays on this device"
        description="Calls and their settings, health data and purchases."
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  illustration: { paddingVertical: 18 },
});
