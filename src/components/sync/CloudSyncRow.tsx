import cloudOutlineIcon from "@iconify-icons/mdi/cloud-outline";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow } from "@/src/components/ListRow";
import { SwitchIndicator } from "@/src/components/SwitchRow";
import { Touchable } from "@/src/components/Touchable";
import { useAppDispatch, useAppSelector } from "@/src/hooks/store";
import { useServices } from "@/src/hooks/useServices";
import { syncSwitched } from "@/src/store/slices/syncSlice";
import { selectMembership } from "@/src/store/sync/selectors";
import { SMALL_GAP } from "@/src/ui/styles/layout";

import { selectSyncStatusText } from "./syncStatusText";

/** The row opens Cloud sync. So does its switch, until the user has read there what is copied. */
export function CloudSyncRow(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isConfigured } = useServices().api;
  const isOn = useAppSelector((state) => selectMembership(state)?.isOn);
  const statusText = useAppSelector(selectSyncStatusText);

  function openCloudSync(): void {
    navigation.navigate("CloudSync");
  }

  function handleSwitchPress(): void {
    if (isOn === undefined) openCloudSync();
    else dispatch(syncSwitched({ isOn: !isOn }));
  }

  return (
    <View style={styles.row}>
      <ListRow
        icon={cloudOutlineIcon}
        title="Cloud sync"
        description={isConfigured ? statusText : "Not available in this version"}
        onPress={openCloudSync}
      />
      {isConfigured && (
        <Touchable
          label="Cloud sync"
          role="switch"
          aria-checked={isOn === true}
          onPress={handleSwitchPress}
          style={styles.switch}
        >
          <SwitchIndicator isOn={isOn === true} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SMALL_GAP },
  switch: { justifyContent: "center" },
});
