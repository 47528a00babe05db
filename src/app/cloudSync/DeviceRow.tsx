import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { ListRow } from "@/src/components/ListRow";
import { formatSyncTime } from "@/src/components/sync/syncStatusText";
import { Text } from "@/src/components/Text";
import { Touchable } from "@/src/components/Touchable";
import { useAppSelector } from "@/src/hooks/store";
import { selectFormatters, selectNow } from "@/src/store/selectors/common";
import type { LinkedDevice } from "@/src/store/slices/syncStatusSlice";
import { unlinkOtherDevice } from "@/src/store/sync/manageGroup";

import { ConfirmationDialog } from "./ConfirmationDialog";
import { DEVICE_KINDS } from "./deviceKinds";

export function DeviceRow({ device }: { device: LinkedDevice }): ReactNode {
  const formatters = useAppSelector(selectFormatters);
  const now = useAppSelector(selectNow);
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, title, noun } = DEVICE_KINDS[device.kind];
  const linkedText = `Linked ${formatters.formatDate(device.linkedAt)}`;

  if (device.current)
    return <ListRow icon={icon} title={`This ${noun}`} description={linkedText} />;

  const description =
    device.lastSyncedAt === null
      ? linkedText
      : `Synced ${formatSyncTime(device.lastSyncedAt, now, formatters)}`;
  const unlinkButton = (
    <Touchable
      label={`Unlink ${noun}, ${description}`}
      onPress={() => setIsConfirming(true)}
      style={styles.unlinkButton}
    >
      <Text variant="smallBold" color="primary">
        Unlink
      </Text>
    </Touchable>
  );

  return (
    <>
      <ListRow icon={icon} title={title} description={description} trailing={unlinkButton} />
      {isConfirming && (
        <ConfirmationDialog
          title={`Unlink that ${noun}?`}
          message="It stops syncing and keeps what it already has. You can link it again with a new code."
          confirmLabel={`Unlink ${noun}`}
          request={unlinkOtherDevice(device.id)}
          successMessage={`${title} unlinked`}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unlinkButton: { alignItems: "flex-end", justifyContent: "center", marginVertical: -4 },
});
